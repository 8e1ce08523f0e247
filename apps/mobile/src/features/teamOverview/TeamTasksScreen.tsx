import { useIsFocused, type StaticScreenProps } from "@react-navigation/native";
import CircleCheckBig from "lucide-react-native/icons/circle-check-big";
import { useMemo, useState } from "react";

import { useIsOffline } from "../../client/hooks/useClient";
import { EmptyState } from "../../ui/EmptyState";
import { ListSkeleton } from "../../ui/ListSkeleton";
import { LoadState } from "../../ui/LoadState";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { PartialListBanner } from "../../ui/PartialListBanner";
import { RecyclerList } from "../../ui/RecyclerList";
import { Screen } from "../../ui/Screen";
import { useBottomInset } from "../../ui/useBottomInset";
import { TaskRow } from "../tasks/list/TaskRow";
import { TaskSelection } from "../tasks/selection/TaskSelection";
import { sortByUrgency } from "../tasks/taskOrder";
import { FigureBar } from "./FigureBar";
import { FIGURE_TEXTS, listFigures, type Figure, type Scope } from "./figures";
import { TeamTasksHeader } from "./TeamTasksHeader";
import { useFigureTasks } from "./useOverview";

/** The tasks behind a figure of the team overview. */
export function TeamTasksScreen({ route }: StaticScreenProps<Scope & { figure: Figure }>) {
  const { figure: initialFigure, ...scope } = route.params;
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const paddingBottom = useBottomInset();
  const [figure, setFigure] = useState(initialFigure);
  const { query, tasks, counts } = useFigureTasks(scope, figure);
  const figures = listFigures(scope);
  const sortedTasks = useMemo(() => sortByUrgency(tasks ?? []), [tasks]);
  const isIncomplete = tasks && counts && tasks.length < counts[figure];

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) {
      void query.fetchNextPage();
    }
  }

  function renderContent() {
    if (!tasks) return <LoadState query={query} skeleton={<ListSkeleton avatarSize={22} />} />;
    if (counts?.[figure] === 0) {
      const nextFigure = figures.find((other) => counts[other] > 0);
      return (
        <EmptyState
          icon={CircleCheckBig}
          tone="success"
          title={FIGURE_TEXTS[figure].emptyTitle}
          action={
            nextFigure && {
              label: FIGURE_TEXTS[nextFigure].showLabel,
              onPress: () => setFigure(nextFigure),
            }
          }
        />
      );
    }
    return (
      <RecyclerList
        key={figure}
        data={sortedTasks}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <TaskRow
            task={item}
            index={index}
            hasSession={!scope.sessionId}
            hasSection={scope.sessionId !== undefined}
            hasAssignee={!scope.assigneeId}
          />
        )}
        ListFooterComponent={
          query.isFetchingNextPage ? <ListSkeleton rowCount={1} avatarSize={22} /> : null
        }
        onEndReached={loadNextPage}
        contentContainerStyle={{ paddingBottom }}
      />
    );
  }

  return (
    <Screen>
      <TaskSelection
        tasks={sortedTasks}
        isActive={isFocused}
        header={
          <>
            <TeamTasksHeader scope={scope} canSelect={!isOffline && sortedTasks.length > 0} />
            <OfflineBanner />
          </>
        }
        toolbar={
          <FigureBar figures={figures} counts={counts} value={figure} onChange={setFigure} />
        }
      >
        {tasks && (isOffline ? isIncomplete : query.isError) && (
          <PartialListBanner
            noun="tasks"
            onRetry={query.isFetchNextPageError ? query.fetchNextPage : query.refetch}
          />
        )}
        {renderContent()}
      </TaskSelection>
    </Screen>
  );
}
