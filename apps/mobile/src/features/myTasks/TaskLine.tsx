import MessageSquare from "lucide-react-native/icons/message-square";
import { StyleSheet } from "react-native";

import type { Task } from "../../api/types";
import { useItem } from "../../client/hooks/useContent";
import { useIsEditable } from "../../client/hooks/useSession";
import { pluralize } from "../../lib/text";
import { MIN_TOUCH_SIZE } from "../../theme/tokens";
import { Checkbox } from "../../ui/Checkbox";
import { Tag } from "../../ui/Tag";
import { ItemLine, type ItemLineProps } from "../items/ItemLine";
import { UserAvatar } from "../people/UserAvatar";
import { useTaskCompletion } from "../tasks/useTaskCompletion";

function LoadedTaskLine({ task, ...props }: ItemLineProps & { task: Task }) {
  const isEditable = useIsEditable(task.sessionId);
  const { isCompleted, setCompleted } = useTaskCompletion(task);
  return (
    <ItemLine
      {...props}
      title={task.title}
      isMuted={isCompleted}
      leading={
        <Checkbox
          label={task.title}
          isChecked={isCompleted}
          isDisabled={!isEditable}
          onChange={setCompleted}
          style={styles.checkbox}
        />
      }
      trailing={
        <>
          {task.replyCount > 0 && (
            <Tag
              icon={MessageSquare}
              label={String(task.replyCount)}
              accessibilityLabel={pluralize(task.replyCount, "reply", "replies")}
            />
          )}
          {task.assigneeId !== null && <UserAvatar userId={task.assigneeId} size={22} isLabeled />}
        </>
      }
    />
  );
}

/** A task in a folded group of cards, with its checkbox and its assignee. */
export function TaskLine(props: ItemLineProps) {
  const { item } = useItem(props.sessionId, "task", props.itemId);
  return item ? <LoadedTaskLine {...props} task={item} /> : <ItemLine {...props} />;
}

const styles = StyleSheet.create({ checkbox: { width: MIN_TOUCH_SIZE, justifyContent: "center" } });
