import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Copy from "lucide-react-native/icons/copy";
import FolderInput from "lucide-react-native/icons/folder-input";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import SquareCheck from "lucide-react-native/icons/square-check";
import Trash2 from "lucide-react-native/icons/trash-2";
import UserRound from "lucide-react-native/icons/user-round";

import type { Task } from "../../../api/types";
import type { SheetAction } from "../../../ui/overlays/showActionSheet";
import { useTaskActions } from "../actions/useTaskActions";
import { useSelectionStore } from "../selection/selectionStore";
import { useTaskCompletion } from "../useTaskCompletion";

/** What a row does. `menuActions` serve both its long press and its accessibility actions. */
export function useRowActions(task: Task) {
  const actions = useTaskActions();
  const { selectTasks } = useSelectionStore().getState();
  const { isCompleted, setCompleted } = useTaskCompletion(task);
  const openTask = () => actions.openTask(task);
  const postponeTask = () => void actions.postponeTasks([task]);

  const statusActions: SheetAction[] = isCompleted
    ? [{ label: "Reopen", icon: RotateCcw, onPress: () => setCompleted(false) }]
    : [
        { label: "Complete", icon: CircleCheck, onPress: () => setCompleted(true) },
        { label: "Postpone", icon: CalendarClock, onPress: postponeTask },
      ];
  const menuActions: SheetAction[] = [
    ...statusActions,
    { label: "Assign", icon: UserRound, onPress: () => actions.assignTasks([task]) },
    { label: "Move", icon: FolderInput, onPress: () => actions.moveTasks([task]) },
    { label: "Duplicate", icon: Copy, onPress: () => actions.duplicateTask(task) },
    { label: "Select", icon: SquareCheck, onPress: () => selectTasks([task.id]) },
    {
      label: "Delete",
      icon: Trash2,
      isDestructive: true,
      onPress: () => actions.deleteTasks([task]),
    },
  ];
  return { isCompleted, setCompleted, openTask, postponeTask, menuActions };
}
