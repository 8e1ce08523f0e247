import { StyleSheet, View } from "react-native";

import { formatShortDate } from "../../../lib/dateFormat";
import { spacing } from "../../../theme/tokens";
import { Button } from "../../../ui/Button";
import { ListSkeleton } from "../../../ui/ListSkeleton";
import { Text } from "../../../ui/Text";

interface AgendaFooterProps {
  isLoading: boolean;
  /** The last day of an agenda that has loaded to its limit. */
  lastDay: Date | undefined;
  onShowLaterDays: () => void;
}

export function AgendaFooter({ isLoading, lastDay, onShowLaterDays }: AgendaFooterProps) {
  if (isLoading) return <ListSkeleton rowCount={2} />;
  if (!lastDay) return <View style={styles.footer} />;
  return (
    <View style={styles.footer}>
      <Text variant="secondary" color="muted" align="center">
        {`That's everything until ${formatShortDate(lastDay)}.`}
      </Text>
      <Button variant="plain" size="small" label="Show later days" onPress={onShowLaterDays} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: "center", paddingTop: spacing.xl, paddingHorizontal: spacing.gutter },
});
