import ArrowRight from "lucide-react-native/icons/arrow-right";
import { StyleSheet, View } from "react-native";

import { useUser } from "../../../client/hooks/useUser";
import { pluralize } from "../../../lib/text";
import { spacing } from "../../../theme/tokens";
import { Icon } from "../../../ui/Icon";
import { ListRow } from "../../../ui/ListRow";
import { Text } from "../../../ui/Text";
import { useClient } from "../../../client/hooks/useClient";
import { formatNamesakeSuffix, type IdentifiedUser } from "../../people/identity";
import { OutsideTag } from "../../people/OutsideTag";
import { formatPersonName } from "../../people/personOptions";
import { SessionAvatar } from "../../people/SessionAvatar";
import { UserAvatar } from "../../people/UserAvatar";
import type { SessionHandover } from "./useHandover";

/** What the successor takes, such as "Ownership · 3 tasks · 1 approval". */
function describeWork(session: SessionHandover, reassignTasks: boolean): string {
  const { outcome, assignedTaskCount, approverTaskCount } = session;
  if (outcome === "deleted") return "With its messages, tasks and files";
  if (outcome === "moved") return "Only you can open it";
  const tasks = pluralize(assignedTaskCount, "task");
  const parts = [
    outcome === "transferred" && "Ownership",
    approverTaskCount > 0 && pluralize(approverTaskCount, "approval"),
    assignedTaskCount > 0 && (reassignTasks ? tasks : `${tasks} left unassigned`),
  ];
  return parts.filter(Boolean).join(" · ");
}

interface HandoverRowProps {
  session: SessionHandover;
  /** Undefined for a successor who cannot sign in. */
  successor: IdentifiedUser | undefined;
  namesakeIds: ReadonlySet<string>;
  reassignTasks: boolean;
  onPickSuccessor: () => void;
}

export function HandoverRow(props: HandoverRowProps) {
  const { session, successor, namesakeIds, reassignTasks, onPickSuccessor } = props;
  const { userId } = useClient();
  const user = useUser(session.successorId);
  const isHandedOver =
    session.outcome === "transferred" ||
    (session.outcome === "kept" && (reassignTasks || session.approverTaskCount > 0));

  return (
    <ListRow
      title={session.name}
      subtitle={describeWork(session, reassignTasks)}
      leading={<SessionAvatar session={{ ...session, directUserId: null }} size={40} />}
      hasChevron={isHandedOver}
      onPress={isHandedOver ? onPickSuccessor : undefined}
    >
      {isHandedOver && user && (
        <View style={styles.successor}>
          <Icon icon={ArrowRight} size={14} color="muted" />
          <UserAvatar userId={user.id} size={20} />
          <Text variant="secondary" weight="semibold" numberOfLines={2} style={styles.name}>
            {formatPersonName(user, userId) + formatNamesakeSuffix(successor ?? user, namesakeIds)}
          </Text>
        </View>
      )}
      {isHandedOver && successor?.isOutside && <OutsideTag />}
      {session.leavesAccount && (
        <Text variant="secondary" color="muted">
          No other member has access, so it moves to their account.
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  successor: { flexDirection: "row", alignItems: "center", gap: 6, marginTop: spacing.xs },
  name: { flexShrink: 1 },
});
