import Check from "lucide-react-native/icons/check";
import { View } from "react-native";

import { createStyles } from "../../../theme/createStyles";
import { Icon } from "../../../ui/Icon";

/** Square, so that it is not mistaken for the circle that completes a task. */
export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selectedMark]}>
      {isSelected && <Icon icon={Check} size={14} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  mark: {
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.muted,
    borderRadius: radius.tag,
  },
  selectedMark: { borderColor: colors.accent, backgroundColor: colors.primary },
}));
