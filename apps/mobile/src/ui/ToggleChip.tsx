import { View } from "react-native";

import { createStyles } from "../theme/createStyles";
import { COMPACT_FONT_SCALE } from "../theme/tokens";
import { useScrollIntoView } from "./ChipRow";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ToggleChipProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A filter that is on or off, for a row of `FilterChip`s. */
export function ToggleChip({ label, isOn, onChange }: ToggleChipProps) {
  const styles = useStyles();
  const onLayout = useScrollIntoView(isOn);
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onLayout={onLayout}
      onPress={() => onChange(!isOn)}
    >
      <View style={[styles.chip, isOn && styles.selectedChip]}>
        <Text
          variant="secondary"
          weight={isOn ? "semibold" : "medium"}
          color={isOn ? "accent" : "secondary"}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  chip: {
    minHeight: 32,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.full,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.selected },
}));
