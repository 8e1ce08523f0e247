import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";

import { createStyles } from "../theme/createStyles";
import { COMPACT_FONT_SCALE } from "../theme/tokens";
import { useScrollIntoView } from "./ChipRow";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface FilterChipProps {
  /** The filter's name, shown while it has no value. */
  label: string;
  /** The chosen value's text. With `onClear`, the chip shows as selected. */
  value?: string | null;
  icon?: LucideIcon;
  onPress: () => void;
  onClear?: () => void;
  isDisabled?: boolean;
}

export function FilterChip({ label, value, icon, onPress, onClear, isDisabled }: FilterChipProps) {
  const styles = useStyles();
  const isSelected = Boolean(value) && onClear !== undefined;
  const onLayout = useScrollIntoView(isSelected);
  const color = isSelected ? "accent" : "secondary";

  return (
    <View onLayout={onLayout} style={[styles.chip, isDisabled && styles.disabled]}>
      <View style={[styles.outline, isSelected && styles.selectedOutline]} />
      <Touchable
        role="button"
        aria-label={value ? `${label}: ${value}` : label}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[styles.content, isSelected && styles.selectedContent]}
      >
        {icon && <Icon icon={icon} size={14} color={color} />}
        <Text
          variant="secondary"
          weight={isSelected ? "semibold" : "medium"}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {value || label}
        </Text>
        {!isSelected && <Icon icon={ChevronDown} size={14} color={color} />}
      </Touchable>
      {isSelected && (
        <Touchable
          role="button"
          aria-label={`Clear ${label}`}
          disabled={isDisabled}
          onPress={() => onClear()}
          style={styles.clear}
        >
          <Icon icon={X} size={14} color="accent" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  chip: { flexDirection: "row", maxWidth: 240 },
  // The outline is 32 pt high inside the 44 pt touch targets.
  outline: {
    position: "absolute",
    top: 6,
    bottom: 6,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.full,
  },
  selectedOutline: { borderColor: colors.accent, backgroundColor: colors.selected },
  content: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: spacing.xs,
    padding: 10,
    paddingLeft: spacing.md,
  },
  selectedContent: { paddingRight: 0 },
  label: { flexShrink: 1 },
  clear: { alignItems: "flex-end", marginLeft: -14, paddingRight: 10 },
  disabled: { opacity: 0.5 },
}));
