import Plus from "lucide-react-native/icons/plus";
import SquareKanban from "lucide-react-native/icons/square-kanban";
import { useCallback, useMemo, useState } from "react";

import { useIsOffline } from "../../client/hooks/useClient";
import { useIsEditable, useSessionValue } from "../../client/hooks/useSession";
import { formatNumber } from "../../lib/text";
import { Banner } from "../../ui/Banner";
import { EmptyState } from "../../ui/EmptyState";
import { FloatingButton } from "../../ui/FloatingButton";
import { ListSkeleton } from "../../ui/ListSkeleton";
import { LoadState } from "../../ui/LoadState";
import { PartialListBanner } from "../../ui/PartialListBanner";
import { useNow } from "../../ui/useNow";
import { ImportButton } from "../items/ImportButton";
import type { SessionViewProps } from "../items/sessionViews";
import { Board } from "./board/Board";
import { BoardSkeleton } from "./board/BoardSkeleton";
import { SessionTaskList } from "./list/SessionTaskList";
import { useQuickAdd } from "./quickAdd/useQuickAdd";
import { TaskSelection } from "./selection/TaskSelection";
import {
  getFilterDefaults,
  hasFilters,
  matchesFilters,
  type TaskDefaults,
  type TaskFilters,
} from "./toolbar/taskFilters";
import { TasksToolbar } from "./toolbar/TasksToolbar";
import { useHiddenTaskToast } from "./toolbar/useHiddenTaskToast";
import { useViewOptions } from "./toolbar/useViewOptions";
import { useSections, useSessionTasks } from "./useTaskContent";

/** The session's cached tasks, and whether they are enough to show. */
function useTasksLoadState(sessionId: string) {
  const { tasksById, query, isReloading } = useSessionTasks(sessionId);
  const cachedCount = Object.keys(tasksById).length;
  const totalCount = useSessionValue(sessionId, (session) => session?.taskCount ?? 0);
  const isOffline = useIsOffline();
  // My Tasks, search and the chat's cards cache only some of a session's tasks.
  const isPartial = !query.isSuccess && !isReloading && cachedCount < totalCount;
  const isAwaitingList = isPartial && query.isPending && !isOffline;
  const isKnownEmpty = query.isSuccess || (isOffline && totalCount === 0);
  const isReady = !isAwaitingList && (cachedCount > 0 || isKnownEmpty);

  const banner = isOffline
    ? isPartial && (
        <Banner
          tone="neutral"
          message={`Showing ${formatNumber(cachedCount)} of ${formatNumber(totalCount)} tasks.`}
        />
      )
    : query.isError && <PartialListBanner noun="tasks" onRetry={query.refetch} />;
  return { tasksById, cachedCount, query, isReady, banner };
}

/** The session's tasks, as a board of five status columns or as a grouped list. */
export function TasksView({ sessionId, isActive }: SessionViewProps) {
  const { tasksById, cachedCount, query, isReady, banner } = useTasksLoadState(sessionId);
  const sectionsState = useSections(sessionId);
  const { options, isLoaded: areOptionsLoaded, changeOptions } = useViewOptions(sessionId);
  const canEdit = useIsEditable(sessionId);
  const openQuickAdd = useQuickAdd();
  const now = useNow();
  const [filters, setFilters] = useState<TaskFilters>({});
  const [isCompletedExpanded, setIsCompletedExpanded] = useState(false);
  useHiddenTaskToast(sessionId, filters, isActive && query.isSuccess);

  const tasks = useMemo(
    () => Object.values(tasksById).filter((task) => matchesFilters(task, filters, now)),
    [tasksById, filters, now],
  );

  // The new task takes the filters' values, so that it is visible once saved.
  const addTask = useCallback(
    (defaults?: TaskDefaults) =>
      void openQuickAdd({ sessionId, ...getFilterDefaults(filters), ...defaults }),
    [openQuickAdd, sessionId, filters],
  );

  if (!areOptionsLoaded) return null;
  if (isReady && cachedCount === 0) {
    return (
      <EmptyState
        icon={SquareKanban}
        title="No tasks yet"
        message={
          canEdit
            ? "Add a task, or press and hold a message to turn it into one."
            : "Tasks that people add to this session appear here."
        }
        action={canEdit ? { label: "New task", icon: Plus, onPress: () => addTask() } : undefined}
      >
        {canEdit && <ImportButton sessionId={sessionId} />}
      </EmptyState>
    );
  }

  const isList = options.layout === "list";
  const isCompletedFilter = filters.status === "completed";
  const areCompletedVisible = !isList || isCompletedExpanded || isCompletedFilter;
  const isAwaitingSections =
    sectionsState.query.isPending &&
    !sectionsState.isReloading &&
    sectionsState.sections.length === 0;
  const onAdd = canEdit ? addTask : undefined;

  function renderContent() {
    if (!isReady || (isList && isAwaitingSections)) {
      const skeleton = isList ? <ListSkeleton avatarSize={22} /> : <BoardSkeleton />;
      return <LoadState query={query} skeleton={skeleton} />;
    }
    if (!isList) {
      return (
        <Board
          sessionId={sessionId}
          tasksById={tasksById}
          filters={filters}
          onAdd={onAdd}
          canEdit={canEdit}
        />
      );
    }
    return (
      <SessionTaskList
        sessionId={sessionId}
        tasks={tasks}
        grouping={options.grouping}
        isCompletedExpanded={areCompletedVisible}
        onCompletedExpandedChange={isCompletedFilter ? undefined : setIsCompletedExpanded}
        onClearFilters={hasFilters(filters) ? () => setFilters({}) : undefined}
        onAdd={onAdd}
      />
    );
  }

  return (
    <>
      {isReady && banner}
      <TaskSelection
        tasks={areCompletedVisible ? tasks : tasks.filter(({ status }) => status !== "completed")}
        isActive={isActive}
        toolbar={
          <TasksToolbar
            sessionId={sessionId}
            canEdit={canEdit && isReady}
            options={options}
            filters={filters}
            onOptionsChange={changeOptions}
            onFiltersChange={setFilters}
          />
        }
        floatingButton={
          isList &&
          isReady &&
          canEdit && <FloatingButton label="Task" accessibilityLabel="New task" onPress={addTask} />
        }
      >
        {renderContent()}
      </TaskSelection>
    </>
  );
}
