import type { LucideIcon } from "lucide-react-native";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { playHaptic } from "../platform/haptics";
import { createStyles } from "../theme/createStyles";
import { COMPACT_FONT_SCALE } from "../theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  /** An `icon` replaces the label, which screen readers still announce. */
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Gives the segments equal widths across the parent. */
  isFullWidth?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isFullWidth = false,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();

  function selectValue(nextValue: Value) {
    if (nextValue === value) return;
    playHaptic("selection");
    onChange(nextValue);
  }

  return (
    <View role="tablist" aria-label={label} style={[styles.control, style]}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.icon && option.label}
            aria-selected={isSelected}
            onPress={() => selectValue(option.value)}
            style={isFullWidth ? styles.equalSegment : styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              {option.icon ? (
                <Icon icon={option.icon} size={18} color={isSelected ? "text" : "muted"} />
              ) : (
                <Text
                  variant="secondary"
                  weight="semibold"
                  color={isSelected ? "text" : "muted"}
                  numberOfLines={1}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, shadows, spacing }) => ({
  control: { flexDirection: "row", paddingHorizontal: 2 },
  // The track is 32 pt high inside the 44 pt touch targets.
  track: {
    position: "absolute",
    top: 6,
    bottom: 6,
    left: 0,
    right: 0,
    borderRadius: radius.button,
    backgroundColor: colors.fill,
  },
  segment: { flexGrow: 1 },
  equalSegment: { flex: 1 },
  thumb: {
    alignItems: "center",
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radius.input,
  },
  selectedThumb: { backgroundColor: colors.background, boxShadow: shadows.card },
}));
