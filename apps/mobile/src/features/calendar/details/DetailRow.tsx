import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, spacing } from "../../../theme/tokens";
import { Icon } from "../../../ui/Icon";
import { Touchable } from "../../../ui/Touchable";
import { useLineHeight } from "../../../ui/useLineHeight";

interface DetailRowProps {
  icon: LucideIcon;
  children: ReactNode;
  /** Replaces the text of a pressable row for screen readers. */
  accessibilityLabel?: string;
  onPress?: () => void;
}

/** One fact of an event, after its icon. */
export function DetailRow({ icon, children, accessibilityLabel, onPress }: DetailRowProps) {
  const lineHeight = useLineHeight("row");
  const content = (
    <>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon icon={icon} color="muted" />
      </View>
      <View style={styles.texts}>{children}</View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      feedback="highlight"
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    gap: 14,
    paddingVertical: 10,
    paddingHorizontal: spacing.gutter,
  },
  icon: { justifyContent: "center" },
  texts: { flex: 1 },
});
