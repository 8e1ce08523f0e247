import { createStyles } from "../../theme/createStyles";
import { COMPACT_FONT_SCALE } from "../../theme/tokens";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { useBottomInset } from "../../ui/useBottomInset";

/** Bottom padding that lets content scroll clear of the button. */
export const TODAY_BUTTON_CLEARANCE = 68;

/** Floats opposite the FloatingButton. */
export function TodayButton({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <Touchable
      role="button"
      onPress={() => onPress()}
      style={[styles.button, { marginBottom: bottomInset }]}
    >
      <Text weight="semibold" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        Today
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, shadows, spacing }) => ({
  button: {
    position: "absolute",
    left: spacing.gutter,
    bottom: spacing.gutter + 2,
    paddingHorizontal: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
