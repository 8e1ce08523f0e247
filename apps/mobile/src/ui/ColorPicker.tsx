import { StyleSheet, View } from "react-native";

import { ITEM_COLORS } from "../theme/palettes";
import { MIN_TOUCH_SIZE } from "../theme/tokens";
import { Dot } from "./Dot";
import { Touchable } from "./Touchable";

interface ColorPickerProps {
  /** A `#rrggbb` color. */
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps) {
  return (
    <View role="radiogroup" aria-label="Color" style={styles.picker}>
      {ITEM_COLORS.map((color) => {
        const isSelected = color.value === value.toLowerCase();
        return (
          <Touchable
            key={color.value}
            role="radio"
            aria-label={color.name}
            aria-checked={isSelected}
            onPress={() => onChange(color.value)}
            style={styles.swatch}
          >
            <View
              style={[
                styles.ring,
                isSelected && [styles.selectedRing, { borderColor: color.value }],
              ]}
            >
              <Dot color={color.value} size={22} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: "row", flexShrink: 1 },
  // Swatches narrow on small phones so that the row never wraps.
  swatch: { width: MIN_TOUCH_SIZE, minWidth: 30, flexShrink: 1, alignItems: "center" },
  ring: { padding: 2, borderRadius: 15 },
  selectedRing: { borderWidth: 2 },
});
