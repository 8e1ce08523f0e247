import { StackActions, useNavigation } from "@react-navigation/native";
import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Message, Task } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import type { ItemsById } from "../../client/items";
import { spacing } from "../../theme/tokens";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";

// Every row runs its selector on every change of the cache, so the tasks are filtered only once.
const tasksWithSourceCache = new WeakMap<ItemsById<"task">, Task[]>();

function listTasksWithSource(tasksById: ItemsById<"task"> | undefined): Task[] {
  if (!tasksById) return [];
  const tasks =
    tasksWithSourceCache.get(tasksById) ??
    Object.values(tasksById).filter((task) => task.sourceMessageId !== null);
  tasksWithSourceCache.set(tasksById, tasks);
  return tasks;
}

/** Links to the tasks that were made from `message`. */
export function SourceTaskLinks({ message: { id, sessionId } }: { message: Message }) {
  const navigation = useNavigation();
  const tasks = useStore(
    useClient().content.store,
    useShallow((state) =>
      listTasksWithSource(state[sessionId]?.items.task).filter(
        (task) => task.sourceMessageId === id,
      ),
    ),
  );
  return tasks.map((task) => (
    <Touchable
      key={task.id}
      role="link"
      aria-label={`Task made from this message: ${task.title}`}
      hitSlop={8}
      // In a task's discussion, `navigate` would replace that task and its unsaved edits.
      onPress={() => navigation.dispatch(StackActions.push("Task", { sessionId, taskId: task.id }))}
      style={styles.link}
    >
      <Icon icon={CornerDownRight} size={14} color="accent" />
      <Text
        variant="secondary"
        weight="semibold"
        color="accent"
        numberOfLines={1}
        style={styles.title}
      >
        {`Task: ${task.title}`}
      </Text>
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  link: { minHeight: 28, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  title: { flex: 1 },
});
