import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** One line of a list of what an action includes or, with `isExcluded`, leaves out. */
export function SummaryLine({ text, isExcluded }: { text: string; isExcluded?: boolean }) {
  return (
    <View style={styles.line}>
      <Icon icon={isExcluded ? X : Check} size={20} color={isExcluded ? "muted" : "success"} />
      <Text color="secondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
