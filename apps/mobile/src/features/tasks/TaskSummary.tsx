import MessageSquare from "lucide-react-native/icons/message-square";
import { StyleSheet, View, type StyleProp, type TextStyle } from "react-native";

import type { Task } from "../../api/types";
import { pluralize } from "../../lib/text";
import { spacing } from "../../theme/tokens";
import { Tag } from "../../ui/Tag";
import { Text } from "../../ui/Text";
import { UserAvatar } from "../people/UserAvatar";
import { ApprovalTag, DueTag, PriorityTag, StatusTag } from "./TaskTags";

interface TaskSummaryProps {
  task: Task;
  hasStatus?: boolean;
  titleStyle?: StyleProp<TextStyle>;
}

/** The content of a task's card, on the board and in the chat. */
export function TaskSummary({ task, hasStatus = false, titleStyle }: TaskSummaryProps) {
  const isCompleted = task.status === "completed";
  return (
    <>
      <Text
        weight="semibold"
        color={isCompleted ? "muted" : "text"}
        align="content"
        numberOfLines={3}
        style={titleStyle}
      >
        {task.title}
      </Text>
      <View style={styles.details}>
        {hasStatus && <StatusTag status={task.status} />}
        {task.needsApproval && !isCompleted && <ApprovalTag approval={task.approval} />}
        <PriorityTag priority={task.priority} />
        {task.dueAt !== null && <DueTag task={task} />}
        {task.replyCount > 0 && (
          <Tag
            icon={MessageSquare}
            label={String(task.replyCount)}
            accessibilityLabel={pluralize(task.replyCount, "reply", "replies")}
          />
        )}
        {task.assigneeId !== null && (
          <View style={styles.assignee}>
            <UserAvatar userId={task.assigneeId} size={22} isLabeled />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  details: {
    minHeight: 22,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.xs,
  },
  assignee: { marginLeft: "auto" },
});
