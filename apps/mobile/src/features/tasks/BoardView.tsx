import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import SquareKanban from "lucide-react-native/icons/square-kanban";
import { useCallback, useState } from "react";

import { useIsOffline } from "../../client/hooks/useClient";
import { useItems } from "../../client/hooks/useContent";
import { useIsEditable, useSessionValue } from "../../client/hooks/useSession";
import { Banner } from "../../ui/Banner";
import { EmptyState } from "../../ui/EmptyState";
import { LoadState } from "../../ui/LoadState";
import { PartialListBanner } from "../../ui/PartialListBanner";
import type { SessionViewProps } from "../items/sessionViews";
import { Board } from "./board/Board";
import { BoardFilters } from "./board/BoardFilters";
import { BoardSkeleton } from "./board/BoardSkeleton";
import { NO_VALUE, type TaskFilters } from "./board/columns";
import { useHiddenTaskToast } from "./board/useHiddenTaskToast";
import type { TaskStatus } from "./taskLabels";
import { useTasksQuery } from "./useTaskContent";

/** The session's tasks in five status columns. */
export function BoardView({ sessionId, isActive }: SessionViewProps) {
  const navigation = useNavigation();
  const query = useTasksQuery(sessionId);
  const cachedCount = Object.keys(useItems(sessionId, "task")).length;
  const totalCount = useSessionValue(sessionId, (session) => session?.taskCount ?? 0);
  const isOffline = useIsOffline();
  const canEdit = useIsEditable(sessionId);
  const [filters, setFilters] = useState<TaskFilters>({});
  useHiddenTaskToast(sessionId, filters, isActive && query.isSuccess);

  // The new task takes the filters' values, so that it is visible once saved.
  const addTask = useCallback(
    (status: TaskStatus) =>
      navigation.navigate("Task", {
        sessionId,
        initialValues: {
          status,
          priority: filters.priority,
          assigneeId: filters.assigneeId === NO_VALUE ? null : filters.assigneeId,
          sectionId: filters.sectionId === NO_VALUE ? null : filters.sectionId,
        },
      }),
    [navigation, sessionId, filters],
  );

  const hasTasks = cachedCount > 0;
  // My Tasks, search and the chat's cards cache only some of a session's tasks.
  const isPartial = !query.isSuccess && cachedCount < totalCount;
  const isAwaitingList = isPartial && query.isPending && !isOffline;
  const isKnownEmpty = query.isSuccess || (isOffline && totalCount === 0);

  if (isAwaitingList || (!hasTasks && !isKnownEmpty)) {
    return (
      <>
        <BoardFilters
          sessionId={sessionId}
          filters={filters}
          canEdit={false}
          onChange={setFilters}
        />
        <LoadState query={query} skeleton={<BoardSkeleton />} />
      </>
    );
  }
  if (!hasTasks) {
    return (
      <EmptyState
        icon={SquareKanban}
        title="No tasks yet"
        message={
          canEdit
            ? "Add a task, or press and hold a message to turn it into one."
            : "Tasks that people add to this session appear here."
        }
        action={
          canEdit ? { label: "New task", icon: Plus, onPress: () => addTask("created") } : undefined
        }
      />
    );
  }
  return (
    <>
      {query.isError && !isOffline && <PartialListBanner noun="tasks" onRetry={query.refetch} />}
      {isPartial && isOffline && (
        <Banner tone="neutral" message={`Showing ${cachedCount} of ${totalCount} tasks.`} />
      )}
      <BoardFilters
        sessionId={sessionId}
        filters={filters}
        canEdit={canEdit}
        onChange={setFilters}
      />
      <Board sessionId={sessionId} filters={filters} canEdit={canEdit} onAdd={addTask} />
    </>
  );
}
