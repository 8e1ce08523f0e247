import CalendarClock from "lucide-react-native/icons/calendar-clock";
import FolderInput from "lucide-react-native/icons/folder-input";
import Trash2 from "lucide-react-native/icons/trash-2";
import UserRound from "lucide-react-native/icons/user-round";
import { useState } from "react";
import { View } from "react-native";

import type { Task } from "../../../api/types";
import { useIsOffline } from "../../../client/hooks/useClient";
import { createStyles } from "../../../theme/createStyles";
import { COMPACT_FONT_SCALE, spacing } from "../../../theme/tokens";
import { Icon } from "../../../ui/Icon";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { useBottomInset } from "../../../ui/useBottomInset";
import { useTaskActions } from "../actions/useTaskActions";

const BUTTONS = [
  { actionName: "assignTasks", label: "Assign", icon: UserRound, color: "secondary" },
  { actionName: "postponeTasks", label: "Reschedule", icon: CalendarClock, color: "secondary" },
  { actionName: "moveTasks", label: "Move", icon: FolderInput, color: "secondary" },
  { actionName: "deleteTasks", label: "Delete", icon: Trash2, color: "danger" },
] as const;

interface SelectionActionsProps {
  tasks: Task[];
  /** Called after a saved action. A cancelled or failed one keeps the selection. */
  onDone: () => void;
}

export function SelectionActions({ tasks, onDone }: SelectionActionsProps) {
  const styles = useStyles();
  const actions = useTaskActions();
  const isOffline = useIsOffline();
  const paddingBottom = Math.max(useBottomInset(), spacing.xs);
  const [isRunning, setIsRunning] = useState(false);
  const isDisabled = tasks.length === 0 || isOffline || isRunning;

  async function runAction(actionName: (typeof BUTTONS)[number]["actionName"]) {
    setIsRunning(true);
    const result = await actions[actionName](tasks);
    setIsRunning(false);
    if (result) onDone();
  }

  return (
    <View role="toolbar" aria-label="Selected tasks" style={[styles.bar, { paddingBottom }]}>
      {BUTTONS.map(({ actionName, label, icon, color }) => (
        <Touchable
          accessibilityRole="button"
          key={actionName}
          disabled={isDisabled}
          onPress={() => void runAction(actionName)}
          style={[styles.button, isDisabled && styles.disabled]}
        >
          <Icon icon={icon} size={22} color={color} />
          <Text
            variant="caption"
            weight="medium"
            color={color}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.raised,
  },
  button: { flex: 1, alignItems: "center", gap: 2, paddingVertical: spacing.xs },
  disabled: { opacity: 0.4 },
}));
