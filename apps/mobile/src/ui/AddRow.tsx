import type { LucideIcon } from "lucide-react-native";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { MIN_TOUCH_SIZE } from "../theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface AddRowProps {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The last row of an editable list. Its icon aligns with the checkboxes of the rows above. */
export function AddRow({ label, icon = Plus, onPress, style }: AddRowProps) {
  return (
    <Touchable accessibilityRole="button" onPress={() => onPress()} style={[styles.row, style]}>
      <View style={styles.icon}>
        <Icon icon={icon} size={icon === Plus ? 22 : 19} color="accent" />
      </View>
      <Text weight="medium" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "flex-start" },
  icon: { width: MIN_TOUCH_SIZE, alignItems: "center" },
});
