import FileUp from "lucide-react-native/icons/file-up";
import { ActivityIndicator, StyleSheet } from "react-native";

import { useTheme } from "../../../theme/ThemeProvider";
import { EmptyState } from "../../../ui/EmptyState";
import { ProgressBar } from "../../../ui/ProgressBar";

interface ImportProgressProps {
  title: string;
  message: string;
  /** From 0 to 1. At both ends the bar stands still, so a spinner shows that the work continues. */
  progress: number;
}

export function ImportProgress({ title, message, progress }: ImportProgressProps) {
  const { colors } = useTheme();
  return (
    <EmptyState icon={FileUp} title={title} message={message}>
      <ProgressBar label={title} progress={progress} style={styles.bar} />
      <ActivityIndicator
        aria-hidden
        animating={progress <= 0 || progress >= 1}
        color={colors.muted}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ bar: { width: "100%", maxWidth: 260 } });
