import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import type { Tone } from "../theme/themes";
import { spacing } from "../theme/tokens";
import { Button } from "./Button";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

/** The width of the texts at a font scale of 1. */
const MAX_TEXT_WIDTH = 300;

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
  const { fontScale } = useWindowDimensions();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <IconTile icon={icon} tone={tone} size={64} />
      <View style={[styles.texts, { maxWidth: MAX_TEXT_WIDTH * fontScale }]}>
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
  texts: { width: "100%", gap: 6 },
});
