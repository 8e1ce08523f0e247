import { StyleSheet } from "react-native";

import { useClient } from "../../client/hooks/useClient";
import { useSessionValue } from "../../client/hooks/useSession";
import { useUser } from "../../client/hooks/useUser";
import { isEmptyDirectSession } from "../../client/directSessions";
import { COMPACT_FONT_SCALE } from "../../theme/tokens";
import { ChipRow } from "../../ui/ChipRow";
import { FilterChip } from "../../ui/FilterChip";
import { pickOption } from "../../ui/overlays/pickOption";
import { SelectChip } from "../../ui/SelectChip";
import { Text } from "../../ui/Text";
import { pickPerson } from "../people/pickPerson";
import { SessionAvatar } from "../people/SessionAvatar";
import { PRIORITY_OPTIONS, STATUS_OPTIONS } from "../tasks/taskLabels";
import { pickDateRange } from "./pickDateRange";
import { pickSearchPerson } from "./pickSearchPerson";
import { KIND_OPTIONS, type SearchFilters } from "./searchFilters";

interface ChipProps {
  filters: SearchFilters;
  onChange: (changes: SearchFilters) => void;
}

function SessionChip({ filters, onChange }: ChipProps) {
  const { sessions } = useClient();
  const name = useSessionValue(filters.sessionId ?? "", (session) => session?.name);

  async function pickSession() {
    const options = Object.values(sessions.store.getState().sessions)
      .filter((session) => !isEmptyDirectSession(session))
      .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))
      .map((session) => ({
        value: session.id,
        label: session.name,
        description: session.archived ? "Archived" : undefined,
        leading: <SessionAvatar session={session} size={28} />,
      }));
    const sessionId = await pickOption({
      title: "Session",
      options,
      selected: filters.sessionId,
      emptyMessage: "You have no sessions yet.",
    });
    if (sessionId) onChange({ sessionId });
  }

  return (
    <FilterChip
      label="Session"
      value={filters.sessionId && (name ?? "Unavailable session")}
      onPress={() => void pickSession()}
      onClear={() => onChange({ sessionId: undefined })}
    />
  );
}

function PersonChip({ filters, onChange, sessionId }: ChipProps & { sessionId?: string }) {
  const client = useClient();
  const { personId: selected } = filters;
  const person = useUser(selected);

  async function choosePerson() {
    const personId = await (sessionId
      ? pickPerson(client, { title: "Person", sessionId, selected })
      : pickSearchPerson(selected));
    if (personId) onChange({ personId });
  }

  return (
    <FilterChip
      label="Person"
      value={selected && (person?.displayName ?? "Someone")}
      onPress={() => void choosePerson()}
      onClear={() => onChange({ personId: undefined })}
    />
  );
}

/** `sessionId` is set when the whole screen searches one session. */
export function SearchFilterBar({ sessionId, ...props }: ChipProps & { sessionId?: string }) {
  const { filters, onChange } = props;
  const isFull = useSessionValue(sessionId ?? "", (session) => session?.type !== "chat");
  const sessionName = useSessionValue(sessionId ?? "", (session) => session?.name);
  const isKindAvailable = {
    sessions: !sessionId,
    messages: true,
    tasks: isFull,
    events: isFull,
    checklists: true,
    files: true,
  };

  async function pickDates() {
    const dateRange = await pickDateRange(filters.dateRange);
    if (dateRange) onChange({ dateRange });
  }

  return (
    <ChipRow>
      {sessionName !== undefined && (
        <Text
          variant="secondary"
          weight="semibold"
          color="accent"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.scope}
        >
          {`In ${sessionName}`}
        </Text>
      )}
      <SelectChip
        label="Kind"
        options={KIND_OPTIONS.filter(({ value }) => isKindAvailable[value])}
        value={filters.kind}
        onChange={(kind) => onChange({ kind })}
        onClear={() => onChange({ kind: undefined })}
      />
      {!sessionId && <SessionChip {...props} />}
      <PersonChip {...props} sessionId={sessionId} />
      <FilterChip
        label="Date"
        value={filters.dateRange?.label}
        onPress={() => void pickDates()}
        onClear={() => onChange({ dateRange: undefined })}
      />
      {isFull && (filters.kind ?? "tasks") === "tasks" && (
        <>
          <SelectChip
            label="Task status"
            options={STATUS_OPTIONS}
            value={filters.status}
            onChange={(status) => onChange({ status })}
            onClear={() => onChange({ status: undefined })}
          />
          <SelectChip
            label="Priority"
            options={PRIORITY_OPTIONS}
            value={filters.priority}
            onChange={(priority) => onChange({ priority })}
            onClear={() => onChange({ priority: undefined })}
          />
        </>
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  scope: { maxWidth: 160 },
});
