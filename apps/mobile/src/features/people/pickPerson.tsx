import type { ReactNode } from "react";

import type { Person } from "../../api/types";
import type { Client } from "../../client/createClient";
import { useClient } from "../../client/hooks/useClient";
import { usePeople } from "../../client/hooks/useSession";
import { ListSkeleton } from "../../ui/ListSkeleton";
import { LoadState } from "../../ui/LoadState";
import { OptionList, type Option } from "../../ui/overlays/OptionList";
import { presentOverlay } from "../../ui/overlays/overlayStore";
import { MAX_UNSEARCHABLE_COUNT, MultiPicker } from "../../ui/overlays/pickOption";
import { SheetBody } from "../../ui/overlays/SheetBody";
import { toPersonOptions } from "./personOptions";

interface PeopleSource {
  title: string;
  sessionId: string;
  /** Defaults to an option for everyone with access. */
  toOptions?: (people: Person[], currentUserId: string) => Option<string>[];
}

interface PeopleLoaderProps extends PeopleSource {
  renderOptions: (options: Option<string>[]) => ReactNode;
}

function PeopleLoader({
  title,
  sessionId,
  toOptions = toPersonOptions,
  renderOptions,
}: PeopleLoaderProps) {
  const { userId } = useClient();
  const query = usePeople(sessionId);
  if (query.data) return renderOptions(toOptions(query.data, userId));
  return (
    <SheetBody title={title}>
      <LoadState query={query} skeleton={<ListSkeleton rowCount={3} avatarSize={28} />} />
    </SheetBody>
  );
}

function hasManyPeople(client: Client, sessionId: string): boolean {
  return (client.sessions.getSession(sessionId)?.peopleCount ?? 0) > MAX_UNSEARCHABLE_COUNT;
}

interface PersonPicker extends PeopleSource {
  selected?: string | null;
  /** Listed after the people, such as "Unassigned" with a null value. */
  extraOptions?: readonly Option<string | null>[];
}

/** `pickOption` for a session's people. The sheet loads them, so it can open before they have. */
export function pickPerson(
  client: Client,
  { selected, extraOptions = [], ...source }: PersonPicker,
): Promise<string | null | undefined> {
  const isSearchable = hasManyPeople(client, source.sessionId);
  return presentOverlay<string | null>(
    { label: source.title, isFullHeight: isSearchable },
    (close) => (
      <PeopleLoader
        {...source}
        renderOptions={(options) => (
          <OptionList<string | null>
            title={source.title}
            role="radio"
            options={[...options, ...extraOptions]}
            isSearchable={isSearchable}
            selectedValues={selected === undefined ? [] : [selected]}
            onPress={close}
          />
        )}
      />
    ),
  );
}

/** `pickOptions` for a session's people. */
export function pickPeople(
  client: Client,
  { selected, ...source }: PeopleSource & { selected: readonly string[] },
): Promise<string[] | undefined> {
  const isSearchable = hasManyPeople(client, source.sessionId);
  return presentOverlay<string[]>({ label: source.title, isFullHeight: isSearchable }, (close) => (
    <PeopleLoader
      {...source}
      renderOptions={(options) => (
        <MultiPicker
          title={source.title}
          options={options}
          isSearchable={isSearchable}
          selected={selected}
          onConfirm={close}
        />
      )}
    />
  ));
}
