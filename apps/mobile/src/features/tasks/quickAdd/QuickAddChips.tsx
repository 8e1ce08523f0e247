import Lock from "lucide-react-native/icons/lock";
import MessagesSquare from "lucide-react-native/icons/messages-square";

import { pickOption } from "../../../ui/overlays/pickOption";
import { PropertyChip, PropertyChipGroup } from "../../../ui/PropertyChip";
import { AssigneeChip, PriorityChip, SectionChip, StatusChip } from "../properties/PropertyChips";
import { canCreateTasks, toSessionOptions, useSessionNames } from "../taskSessions";
import { ScheduleChip } from "./ScheduleChip";
import type { QuickAddForm } from "./useQuickAddForm";

interface SessionChipProps {
  sessionId: string | undefined;
  onChange: (sessionId: string) => void;
}

function SessionChip({ sessionId, onChange }: SessionChipProps) {
  const sessionNames = useSessionNames(canCreateTasks);
  if (sessionId === undefined) {
    return <PropertyChip label="Session" value="Only you" icon={Lock} />;
  }

  async function pickSession() {
    const options = toSessionOptions(sessionNames);
    const pickedId = await pickOption({ title: "Session", options, selected: sessionId });
    if (pickedId !== undefined) onChange(pickedId);
  }

  return (
    <PropertyChip
      label="Session"
      value={sessionNames[sessionId]}
      icon={MessagesSquare}
      onPress={() => void pickSession()}
    />
  );
}

interface QuickAddChipsProps {
  form: QuickAddForm;
  hasSessionChip: boolean;
}

export function QuickAddChips({ form, hasSessionChip }: QuickAddChipsProps) {
  const { sessionId, properties, pickProperties, replacePhrases, cancelPhrases } = form;

  function changeAssignee(assigneeId: string | null) {
    if (assigneeId === null) cancelPhrases("assignee", { assigneeId });
    else replacePhrases("assignee", { assigneeId });
  }

  return (
    <PropertyChipGroup>
      {sessionId !== undefined && (
        <AssigneeChip
          sessionId={sessionId}
          value={properties.assigneeId}
          tone={properties.assigneeId === null ? undefined : "accent"}
          onChange={changeAssignee}
        />
      )}
      <ScheduleChip form={form} />
      <PriorityChip
        isCompact
        value={properties.priority}
        onChange={(priority) => pickProperties({ priority })}
      />
      {sessionId !== undefined && (
        <SectionChip
          isCompact
          sessionId={sessionId}
          value={properties.sectionId}
          onChange={(sectionId) => pickProperties({ sectionId })}
        />
      )}
      {properties.status !== "created" && (
        <StatusChip value={properties.status} onChange={(status) => pickProperties({ status })} />
      )}
      {hasSessionChip && <SessionChip sessionId={sessionId} onChange={form.changeSession} />}
    </PropertyChipGroup>
  );
}
