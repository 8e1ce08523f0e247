import { StyleSheet, View, type StyleProp, type TextStyle } from "react-native";

import type { Task } from "../../api/types";
import { spacing } from "../../theme/tokens";
import { Tag } from "../../ui/Tag";
import { Text } from "../../ui/Text";
import { useNow } from "../../ui/useNow";
import { UserAvatar } from "../people/UserAvatar";
import { listTaskDetails } from "./taskDetails";
import { useSectionName } from "./useTaskContent";

const AVATAR_SIZE = 22;

interface TaskSummaryProps {
  task: Task;
  hasStatus?: boolean;
  titleStyle?: StyleProp<TextStyle>;
}

/** The content of a task's card, on the board and in the chat. */
export function TaskSummary({ task, hasStatus = false, titleStyle }: TaskSummaryProps) {
  const now = useNow();
  const sectionName = useSectionName(task.sessionId, task.sectionId);
  const details = listTaskDetails(task, { now, hasStatus, sectionName });
  return (
    <>
      <Text
        weight="semibold"
        color={task.status === "completed" ? "muted" : "text"}
        align="content"
        numberOfLines={3}
        style={titleStyle}
      >
        {task.title}
      </Text>
      {(details.length > 0 || task.assigneeId !== null) && (
        <View style={styles.footer}>
          <View style={styles.details}>
            {details.map(({ key, ...detail }) => (
              <Tag key={key} {...detail} />
            ))}
          </View>
          {task.assigneeId !== null && (
            <UserAvatar userId={task.assigneeId} size={AVATAR_SIZE} isLabeled />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  details: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, paddingVertical: 1 },
});
