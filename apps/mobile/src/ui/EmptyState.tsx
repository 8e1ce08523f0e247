import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { Tone } from "../theme/themes";
import { spacing } from "../theme/tokens";
import { Button } from "./Button";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; icon?: LucideIcon; isLoading?: boolean };
  children?: ReactNode;
}

/** Centers itself in the available space, and scrolls when large text makes it taller than that. */
export function EmptyState({
  icon,
  tone = "accent",
  title,
  message,
  action,
  children,
}: EmptyStateProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <IconTile icon={icon} tone={tone} size={64} />
      <View style={styles.texts}>
        <Text role="heading" variant="header" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="muted" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
    paddingVertical: 40,
  },
  texts: { maxWidth: 300, gap: 6 },
});
