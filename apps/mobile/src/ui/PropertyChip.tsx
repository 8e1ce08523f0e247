import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../theme/ThemeProvider";
import type { Tone } from "../theme/themes";
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from "../theme/tokens";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface PropertyChipProps {
  /** The property's name. It is shown while there is no `value`, and always read out. */
  label: string;
  value?: string | null;
  icon?: LucideIcon;
  /** Drawn in place of `icon`, such as an Avatar or a Dot. */
  leading?: ReactNode;
  tone?: Tone;
  /** Shows only `icon` while there is no `value`. */
  isCompact?: boolean;
  /** Omit for a read-only chip. */
  onPress?: () => void;
}

/** One property of an item. Its accessible name is "Label: value". */
export function PropertyChip(props: PropertyChipProps) {
  const { label, value, icon: Glyph, leading, tone = "neutral", isCompact, onPress } = props;
  const { text, background } = useTheme().tones[tone];
  const accessibleName = value ? `${label}: ${value}` : label;
  const visibleText = value || (isCompact ? undefined : label);

  const chip = (
    <View style={[styles.chip, { backgroundColor: background }]}>
      {leading || (Glyph && <Glyph size={16} color={text} aria-hidden />)}
      {visibleText !== undefined && (
        <Text
          weight="medium"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={[styles.text, { color: text }]}
        >
          {visibleText}
        </Text>
      )}
    </View>
  );

  return onPress ? (
    <Touchable
      accessibilityRole="button"
      aria-label={accessibleName}
      onPress={() => onPress()}
      style={styles.target}
    >
      {chip}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibleName} style={styles.target}>
      {chip}
    </View>
  );
}

/** Lays out PropertyChips in rows that wrap. */
export function PropertyChipGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  target: { maxWidth: "100%", minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 10,
    borderRadius: radius.input,
  },
  text: { flexShrink: 1, fontSize: 14 },
});
