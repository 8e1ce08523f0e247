import Building2 from "lucide-react-native/icons/building-2";
import { StyleSheet, View } from "react-native";

import type { Session } from "../../api/types";
import { formatNumber } from "../../lib/text";
import { spacing } from "../../theme/tokens";
import { Dot } from "../../ui/Dot";
import { Icon } from "../../ui/Icon";
import { ProgressBar } from "../../ui/ProgressBar";
import { Text } from "../../ui/Text";
import { useIsLargeText } from "../../ui/useIsLargeText";
import { useIsNarrow } from "../../ui/useIsNarrow";
import { getStatusAppearance, SESSION_TYPES } from "../sessions/sessionFields";
import { useOtherAccountName } from "./useOtherAccountName";

/** The account's name and the labels share this limit. More would shrink each to one letter. */
const MAX_NAME_COUNT = 2;

/** The last line of a session's row: its type, status, account, labels and task progress. */
export function SessionDetails({ session }: { session: Session }) {
  const { type, status, archived, labels, taskCount, completedTaskCount } = session;
  const otherAccountName = useOtherAccountName(session.accountId);
  const isLargeText = useIsLargeText();
  const nameCount = useIsNarrow() ? 1 : MAX_NAME_COUNT;
  const labelCount = otherAccountName === undefined ? nameCount : nameCount - 1;
  const isOnHold = status === "on_hold" && !archived;
  const hiddenLabelCount = labels.length - labelCount;

  return (
    <View style={styles.line}>
      <View style={[styles.fields, isLargeText && styles.wrapping]}>
        <Text variant="caption" color="muted" style={styles.status}>
          {`${SESSION_TYPES[type].label} · `}
          <Text color={isOnHold ? "warning" : "muted"} weight={isOnHold ? "semibold" : "regular"}>
            {getStatusAppearance(status, archived).label}
          </Text>
        </Text>
        {otherAccountName !== undefined && (
          <View style={styles.label}>
            <Icon icon={Building2} size={12} color="muted" />
            <Text variant="caption" color="muted" numberOfLines={1} style={styles.labelName}>
              {otherAccountName}
            </Text>
          </View>
        )}
        {labels.slice(0, labelCount).map(({ id, name, color }) => (
          <View key={id} style={styles.label}>
            <Dot color={color} size={7} />
            <Text variant="caption" color="muted" numberOfLines={1} style={styles.labelName}>
              {name}
            </Text>
          </View>
        ))}
        {labelCount > 0 && hiddenLabelCount > 0 && (
          <Text variant="caption" color="muted">{`+${hiddenLabelCount}`}</Text>
        )}
      </View>
      {taskCount > 0 && (
        <View style={styles.progress}>
          <ProgressBar
            progress={completedTaskCount / taskCount}
            label={`${formatNumber(completedTaskCount)} of ${formatNumber(taskCount)} tasks completed`}
            style={styles.progressBar}
          />
          <Text variant="caption" color="muted" aria-hidden>
            {formatNumber(completedTaskCount)}/{formatNumber(taskCount)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  fields: { flex: 1, flexDirection: "row", columnGap: spacing.sm, overflow: "hidden" },
  wrapping: { flexWrap: "wrap" },
  status: { flexShrink: 0, maxWidth: "100%" },
  label: { flexDirection: "row", alignItems: "center", gap: spacing.xs, flexShrink: 1 },
  labelName: { flexShrink: 1 },
  progress: { flexDirection: "row", alignItems: "center", gap: 6 },
  progressBar: { width: 32 },
});
