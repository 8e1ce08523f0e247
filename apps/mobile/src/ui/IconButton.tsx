import type { LucideIcon } from "lucide-react-native";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { createStyles } from "../theme/createStyles";
import type { ColorRole } from "../theme/themes";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: LucideIcon;
  /** The name that screen readers announce. */
  label: string;
  onPress: () => void;
  /** "filled" and "primary" draw a circle behind the icon. */
  variant?: "plain" | "filled" | "primary";
  color?: ColorRole;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color = variant === "primary" ? "onPrimary" : "text",
  size = variant === "plain" ? 22 : 20,
  isDisabled = false,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      <View style={variant !== "plain" && [styles.circle, styles[variant]]}>
        <Icon icon={icon} size={size} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { alignItems: "center" },
  circle: {
    width: 36,
    height: 36,
    borderRadius: 18,
    alignItems: "center",
    justifyContent: "center",
  },
  filled: { backgroundColor: colors.fill },
  primary: { backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
}));
