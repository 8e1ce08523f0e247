import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { playHaptic } from "../platform/haptics";
import { spacing } from "../theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Draws `label` beside the circle, struck through when checked. */
  isLabelVisible?: boolean;
  isDisabled?: boolean;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  isLabelVisible,
  isDisabled,
  size = 22,
  style,
}: CheckboxProps) {
  function toggleChecked() {
    playHaptic("selection");
    onChange(!isChecked);
  }

  const uncheckedColor = isDisabled ? "borderStrong" : "muted";
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={toggleChecked}
      style={[styles.checkbox, style]}
    >
      <Icon
        icon={isChecked ? CircleCheck : Circle}
        size={size}
        color={isChecked ? "success" : uncheckedColor}
      />
      {isLabelVisible && (
        <Text
          color={isChecked ? "muted" : "text"}
          style={[styles.label, isChecked && styles.strikethrough]}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: "row", alignItems: "center", gap: 10 },
  label: { flex: 1, paddingVertical: spacing.xs },
  strikethrough: { textDecorationLine: "line-through" },
});
