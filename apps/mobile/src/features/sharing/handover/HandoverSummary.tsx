import SquareCheck from "lucide-react-native/icons/square-check";
import UserRoundCheck from "lucide-react-native/icons/user-round-check";
import Users from "lucide-react-native/icons/users";
import { View } from "react-native";

import { useClient } from "../../../client/hooks/useClient";
import { useUser } from "../../../client/hooks/useUser";
import { formatNumber } from "../../../lib/text";
import { createStyles } from "../../../theme/createStyles";
import { FieldRow } from "../../../ui/FieldRow";
import { IconTile } from "../../../ui/IconTile";
import { pickOption } from "../../../ui/overlays/pickOption";
import { SwitchRow } from "../../../ui/SwitchRow";
import { Text } from "../../../ui/Text";
import { toPersonOptions } from "../../people/personOptions";
import { UserAvatar } from "../../people/UserAvatar";
import type { DeparturePreview, Handover } from "./useHandover";

const LABEL = "Hand over to";
const DEFAULT_OPTION = {
  value: null,
  label: "Suggested people",
  description: "Each session's owner, or a colleague who works in it",
  leading: <IconTile icon={Users} size={28} />,
};

function Figure({ count, singular }: { count: number; singular: string }) {
  const styles = useStyles();
  if (count === 0) return null;
  const label = count === 1 ? singular : `${singular}s`;
  return (
    <View accessible aria-label={`${formatNumber(count)} ${label}`} style={styles.figure}>
      <Text variant="title">{formatNumber(count)}</Text>
      <Text variant="secondary" color="muted">
        {label}
      </Text>
    </View>
  );
}

/** The totals of what passes on, and the choices that apply to every session. */
export function HandoverSummary({
  preview,
  handover,
}: {
  preview: DeparturePreview;
  handover: Handover;
}) {
  const styles = useStyles();
  const { userId } = useClient();
  const successor = useUser(handover.successorId);
  const sharedSessions = preview.sessions.filter(({ successorId }) => successorId !== null);
  if (sharedSessions.length === 0) return null;

  function describeAccess(candidateId: string): string | false {
    const count = preview.candidates.find(({ id }) => id === candidateId)?.sessionCount ?? 0;
    return count < sharedSessions.length && `In ${count} of ${sharedSessions.length} sessions`;
  }

  async function pickSuccessor() {
    const options = toPersonOptions(preview.candidates, userId).map((option) => ({
      ...option,
      description: [option.description, describeAccess(option.value)].filter(Boolean).join(" · "),
    }));
    const picked = await pickOption<string | null>({
      title: LABEL,
      options: [...options, DEFAULT_OPTION],
      selected: handover.successorId ?? null,
    });
    if (picked !== undefined) handover.chooseSuccessor(picked ?? undefined);
  }

  const ownedCount = sharedSessions.filter(({ outcome }) => outcome === "transferred").length;
  return (
    <>
      <View style={styles.figures}>
        <Figure count={ownedCount} singular="Owned session" />
        <Figure count={preview.assignedTaskCount} singular="Open task" />
        <Figure count={preview.approverTaskCount} singular="Approval" />
      </View>
      <FieldRow
        icon={UserRoundCheck}
        label={LABEL}
        value={successor?.displayName ?? DEFAULT_OPTION.label}
        valuePrefix={successor && <UserAvatar userId={successor.id} size={22} />}
        hasChevron
        onPress={() => void pickSuccessor()}
      />
      {preview.assignedTaskCount > 0 && (
        <SwitchRow
          icon={SquareCheck}
          label="Reassign open tasks"
          value={handover.reassignTasks}
          onChange={handover.setReassignTasks}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  figure: {
    flexGrow: 1,
    minWidth: 88,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
}));
