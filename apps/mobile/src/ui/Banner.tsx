import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../theme/ThemeProvider";
import type { Tone } from "../theme/themes";
import { COMPACT_FONT_SCALE, radius, spacing } from "../theme/tokens";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  /** Draws a rounded notice that scrolls with the content, so its text scales without a cap. */
  isInline?: boolean;
}

/** A full-width strip for a lasting condition: offline, archived, read-only. */
export function Banner({ message, tone = "warning", icon: Glyph, action, isInline }: BannerProps) {
  const { text, background } = useTheme().tones[tone];
  const maxFontScale = isInline ? undefined : COMPACT_FONT_SCALE;
  return (
    <View style={[styles.banner, isInline && styles.inline, { backgroundColor: background }]}>
      {Glyph && <Glyph size={16} color={text} aria-hidden />}
      <Text
        role="status"
        aria-live="polite"
        variant="secondary"
        weight="semibold"
        maxFontSizeMultiplier={maxFontScale}
        style={[styles.message, action && styles.beforeAction, { color: text }]}
      >
        {message}
      </Text>
      {action && (
        <Touchable role="button" onPress={() => action.onPress()}>
          <Text
            variant="secondary"
            weight="bold"
            align="right"
            maxFontSizeMultiplier={maxFontScale}
            style={[styles.action, { color: text }]}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  inline: { paddingVertical: spacing.xs, borderRadius: radius.input },
  message: { flexShrink: 1, paddingVertical: 7 },
  beforeAction: { flexGrow: 1 },
  action: { textDecorationLine: "underline" },
});
