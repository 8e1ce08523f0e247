import { useNavigation } from "@react-navigation/native";

import { useItem } from "../../client/hooks/useContent";
import { Card } from "../../ui/Card";
import { ItemCardPlaceholder } from "../items/ItemPlaceholders";
import type { MessageCardProps } from "../items/messageCard";
import { TaskSummary } from "./TaskSummary";

/** A task's card in the chat, rendered from the content cache. */
export function TaskMessageCard({ sessionId, itemId, onLongPress }: MessageCardProps) {
  const navigation = useNavigation();
  const state = useItem(sessionId, "task", itemId);
  const task = state.item;
  if (!task) return <ItemCardPlaceholder kind="task" state={state} onLongPress={onLongPress} />;

  return (
    <Card
      stripeColor={task.color}
      onPress={() => navigation.navigate("Task", { sessionId, taskId: task.id })}
      onLongPress={onLongPress}
    >
      <TaskSummary task={task} hasStatus />
    </Card>
  );
}
