import { useNavigation } from "@react-navigation/native";

import { useItem } from "../../client/hooks/useContent";
import { Card } from "../../ui/Card";
import { Skeleton } from "../../ui/Skeleton";
import { Text } from "../../ui/Text";
import type { MessageCardProps } from "../common/messageCard";
import { TaskSummary } from "./TaskSummary";

/** The live card of a task in the chat. */
export function TaskMessageCard({ sessionId, itemId, onLongPress }: MessageCardProps) {
  const navigation = useNavigation();
  const { item: task, isDeleted, query } = useItem(sessionId, "task", itemId);

  if (task) {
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
  if (isDeleted) {
    return (
      <Card onLongPress={onLongPress}>
        <Text color="muted">This task was deleted.</Text>
      </Card>
    );
  }
  if (query.isError) {
    return (
      <Card onPress={() => void query.refetch()} onLongPress={onLongPress}>
        <Text color="muted">This task didn’t load. Tap to retry.</Text>
      </Card>
    );
  }
  return (
    <Card>
      <Skeleton width="70%" height={20} />
      <Skeleton width="45%" height={22} />
    </Card>
  );
}
