/** The pickers of a task's properties. Each resolves to the value, or to undefined if dismissed. */
import Plus from "lucide-react-native/icons/plus";
import UserX from "lucide-react-native/icons/user-x";

import { LIMITS } from "../../../api/generated/limits";
import type { Client } from "../../../client/createClient";
import { createSection, renameSection } from "../../../client/mutations/sections";
import { ListSkeleton } from "../../../ui/ListSkeleton";
import { LoadState } from "../../../ui/LoadState";
import { OptionList } from "../../../ui/overlays/OptionList";
import { presentOverlay } from "../../../ui/overlays/overlayStore";
import { pickOption } from "../../../ui/overlays/pickOption";
import { SheetBody } from "../../../ui/overlays/SheetBody";
import { promptNewName } from "../../items/editing/promptName";
import { pickPerson } from "../../people/pickPerson";
import { PRIORITY_OPTIONS, STATUS_OPTIONS, type Priority, type TaskStatus } from "../taskLabels";
import { useSections } from "../useTaskContent";

const NEW_SECTION = "new";

export function pickStatus(selected?: TaskStatus): Promise<TaskStatus | undefined> {
  return pickOption({ title: "Status", options: STATUS_OPTIONS, selected });
}

export function pickPriority(selected?: Priority): Promise<Priority | undefined> {
  return pickOption({ title: "Priority", options: PRIORITY_OPTIONS, selected });
}

/** Null is "Unassigned". */
export function pickAssignee(
  client: Client,
  sessionId: string,
  selected?: string | null,
): Promise<string | null | undefined> {
  const extraOptions = [{ value: null, label: "Unassigned", icon: UserX }];
  return pickPerson(client, { title: "Assignee", sessionId, selected, extraOptions });
}

interface SectionListProps {
  sessionId: string;
  selected: string | null | undefined;
  onPress: (value: string | null) => void;
}

function SectionList({ sessionId, selected, onPress }: SectionListProps) {
  const { sections, query } = useSections(sessionId);
  if (!query.data) {
    return (
      <SheetBody title="Section">
        <LoadState query={query} skeleton={<ListSkeleton rowCount={3} avatarSize={0} />} />
      </SheetBody>
    );
  }
  return (
    <OptionList<string | null>
      title="Section"
      role="radio"
      options={[
        { value: null, label: "No section" },
        ...sections.map(({ id, name }) => ({ value: id, label: name })),
        { value: NEW_SECTION, label: "New section…", icon: Plus },
      ]}
      isSearchable={false}
      selectedValues={selected === undefined ? [] : [selected]}
      onPress={onPress}
    />
  );
}

/** Resolves to the new section's id. */
export function promptNewSection(client: Client, sessionId: string): Promise<string | undefined> {
  return promptNewName({
    title: "New section",
    confirmLabel: "Add",
    maxLength: LIMITS.sectionName,
    create: (id, name) => createSection(client, sessionId, { id, name }),
    update: (id, changes) => renameSection(client, id, changes),
  });
}

/** Null is "No section". The user can also create a section. */
export async function pickSection(
  client: Client,
  sessionId: string,
  selected?: string | null,
): Promise<string | null | undefined> {
  const value = await presentOverlay<string | null>({ label: "Section" }, (close) => (
    <SectionList sessionId={sessionId} selected={selected} onPress={close} />
  ));
  return value === NEW_SECTION ? promptNewSection(client, sessionId) : value;
}
