import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";

import { createStyles } from "../theme/createStyles";
import { useTheme } from "../theme/ThemeProvider";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const LABEL_COLORS = {
  primary: "onPrimary",
  secondary: "text",
  danger: "onPrimary",
  plain: "accent",
  plainDanger: "danger",
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: "regular" | "small";
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Overrides `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
  /** For a button in a bar, whose other texts have the same cap. */
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  maxFontSizeMultiplier,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], isDisabled && styles.disabled, style]}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[color]} />}
      {!isLoading && icon && <Icon icon={icon} size={18} color={color} />}
      <Text
        variant={size === "small" ? "body" : "row"}
        weight="semibold"
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  regular: { minHeight: 48, paddingHorizontal: spacing.xl },
  small: { paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderStrong },
  danger: { backgroundColor: colors.destructive },
  plain: { paddingHorizontal: spacing.md },
  plainDanger: { paddingHorizontal: spacing.md },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
