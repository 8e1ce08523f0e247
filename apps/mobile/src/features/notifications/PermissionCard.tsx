import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { IconTile } from "../../ui/IconTile";
import { Text } from "../../ui/Text";

interface PermissionCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  acceptAccessibilityLabel: string;
  isPending?: boolean;
  onAccept: () => void;
  onDecline: () => void;
}

/** Explains a permission before the OS asks for it. */
export function PermissionCard(props: PermissionCardProps) {
  const { icon, title, message, acceptAccessibilityLabel, isPending, onAccept, onDecline } = props;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={icon} tone="accent" />
        <View style={styles.texts}>
          <Text weight="semibold">{title}</Text>
          <Text variant="secondary" color="muted">
            {message}
          </Text>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          size="small"
          label="Not now"
          onPress={onDecline}
          style={styles.button}
        />
        <Button
          size="small"
          label="Turn on"
          accessibilityLabel={acceptAccessibilityLabel}
          isLoading={isPending}
          onPress={onAccept}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm, gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
  buttons: { flexDirection: "row", gap: spacing.sm },
  button: { flex: 1 },
});
