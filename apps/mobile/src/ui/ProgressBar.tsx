import { View, type StyleProp, type ViewStyle } from "react-native";

import { createStyles } from "../theme/createStyles";

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ progress, label, style }: ProgressBarProps) {
  const styles = useStyles();
  // An empty list gives 0 / 0, which is NaN.
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  track: { height: 4, borderRadius: 2, overflow: "hidden", backgroundColor: colors.border },
  bar: { height: "100%", borderRadius: 2, backgroundColor: tones.success.solid },
}));
