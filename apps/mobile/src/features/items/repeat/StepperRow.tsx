import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet } from "react-native";

import { playHaptic } from "../../../platform/haptics";
import { FieldRow } from "../../../ui/FieldRow";
import { IconButton } from "../../../ui/IconButton";
import { Text } from "../../../ui/Text";

interface StepperRowProps {
  label: string;
  /** From 1 to `max`. */
  value: number;
  valueText: string;
  max: number;
  decrementLabel: string;
  incrementLabel: string;
  onChange: (value: number) => void;
}

export function StepperRow({ label, value, valueText, max, onChange, ...labels }: StepperRowProps) {
  function stepValue(step: number) {
    playHaptic("selection");
    onChange(value + step);
  }

  return (
    <FieldRow label={label}>
      <IconButton
        icon={Minus}
        variant="filled"
        label={labels.decrementLabel}
        isDisabled={value <= 1}
        onPress={() => stepValue(-1)}
      />
      <Text align="center" style={styles.value}>
        {valueText}
      </Text>
      <IconButton
        icon={Plus}
        variant="filled"
        label={labels.incrementLabel}
        isDisabled={value >= max}
        onPress={() => stepValue(1)}
      />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  // The minimum width keeps the minus button under the finger as the text changes.
  value: { minWidth: 76, flexShrink: 1 },
});
