import { useClient } from "../../../client/hooks/useClient";
import type { TaskQueueEntry } from "../../../client/taskQueue";
import { UnsentTextCard } from "../../chat/unsent/UnsentTextCard";

interface UnsentTasksCardProps {
  entry: TaskQueueEntry;
  /** Whether the session takes no writes, which the screen explains. */
  isBlocked?: boolean;
  onEdit?: () => void;
  onDiscard: () => unknown;
}

/** A submission of quick add that is waiting, or that the server has rejected. */
export function UnsentTasksCard({ entry, isBlocked, onEdit, onDiscard }: UnsentTasksCardProps) {
  const { taskQueue } = useClient().unsentWork;
  const { id, text, tasks, hasFailed, errorMessage } = entry;
  const subject = tasks.length === 1 ? "Task" : `${tasks.length} tasks`;
  const failureStatus = isBlocked
    ? `${subject} not added`
    : `${subject} not added. ${errorMessage}`;
  return (
    <UnsentTextCard
      noun={tasks.length === 1 ? "task" : "list of tasks"}
      status={hasFailed ? failureStatus : `${subject} waiting to send`}
      hasFailed={hasFailed}
      body={text}
      lineCount={3}
      onRetry={hasFailed && !isBlocked ? () => taskQueue.retryEntry(id) : undefined}
      onEdit={onEdit}
      onDiscard={onDiscard}
    />
  );
}
