import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";

import { deriveToneColors } from "../theme/contrast";
import { useTheme } from "../theme/ThemeProvider";
import type { Tone } from "../theme/themes";
import { radius, spacing } from "../theme/tokens";
import { Text } from "./Text";

interface TagProps {
  label: string;
  tone?: Tone;
  /** A user-chosen `#rrggbb` color. Overrides `tone`. */
  color?: string;
  icon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Tag({ label, tone = "neutral", color, icon: Glyph, accessibilityLabel }: TagProps) {
  const theme = useTheme();
  const { text, background } = color ? deriveToneColors(color, theme) : theme.tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: background }]}>
      {Glyph && <Glyph size={12} color={text} strokeWidth={2.4} aria-hidden />}
      <Text
        variant="caption"
        weight="semibold"
        numberOfLines={1}
        aria-label={accessibilityLabel}
        style={[styles.label, { color: text }]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radius.tag,
  },
  label: { flexShrink: 1 },
});
