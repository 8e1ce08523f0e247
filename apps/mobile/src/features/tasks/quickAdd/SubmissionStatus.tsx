import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import { StyleSheet, View } from "react-native";

import { useIsOffline } from "../../../client/hooks/useClient";
import { formatNumber } from "../../../lib/text";
import { spacing } from "../../../theme/tokens";
import { Icon } from "../../../ui/Icon";
import { Text } from "../../../ui/Text";

interface SubmissionStatusProps {
  addedCount: number;
  pendingCount: number;
}

/** "2 added", which counts only what the server has confirmed. */
export function SubmissionStatus({ addedCount, pendingCount }: SubmissionStatusProps) {
  const isOffline = useIsOffline();
  const isPending = pendingCount > 0;
  const pendingText = isOffline
    ? `${formatNumber(pendingCount)} waiting to send`
    : `Adding ${formatNumber(pendingCount)}…`;
  return (
    <View aria-live="polite" style={styles.status}>
      {(isPending || addedCount > 0) && (
        <>
          <Icon
            icon={isPending ? Clock : Check}
            size={16}
            color={isPending ? "muted" : "success"}
          />
          <Text variant="secondary" color="muted" style={styles.text}>
            {isPending ? pendingText : `${formatNumber(addedCount)} added`}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 },
});
