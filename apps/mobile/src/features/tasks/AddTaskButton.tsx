import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE } from "../../theme/tokens";
import { IconButton } from "../../ui/IconButton";
import { useIsSelecting } from "./selection/selectionStore";

interface AddTaskButtonProps {
  groupTitle: string;
  /** Omitted for a group that takes no new tasks. */
  onPress?: () => void;
}

/** The "+" of a column or a list group. While hidden it keeps its height, so no row moves. */
export function AddTaskButton({ groupTitle, onPress }: AddTaskButtonProps) {
  const isSelecting = useIsSelecting();
  if (isSelecting || !onPress) return <View style={styles.placeholder} />;
  return (
    <IconButton
      icon={Plus}
      label={`Add task to ${groupTitle}`}
      size={20}
      color="muted"
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ placeholder: { height: MIN_TOUCH_SIZE } });
