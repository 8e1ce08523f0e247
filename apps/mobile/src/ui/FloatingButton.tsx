import Plus from "lucide-react-native/icons/plus";

import { createStyles } from "../theme/createStyles";
import { COMPACT_FONT_SCALE } from "../theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useBottomInset } from "./useBottomInset";

/** Bottom padding that lets a list's last row scroll clear of the button and the home indicator. */
export const FLOATING_BUTTON_CLEARANCE = 116;

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
}

export function FloatingButton({
  label,
  onPress,
  accessibilityLabel = label,
}: FloatingButtonProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, { marginBottom: bottomInset }]}
    >
      <Icon icon={Plus} color="onPrimary" />
      <Text
        variant="row"
        weight="semibold"
        color="onPrimary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, shadows, spacing }) => ({
  button: {
    position: "absolute",
    right: spacing.gutter,
    bottom: spacing.gutter,
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xl,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
