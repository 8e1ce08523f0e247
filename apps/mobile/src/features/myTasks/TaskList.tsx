import { useIsFocused, useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import CircleCheckBig from "lucide-react-native/icons/circle-check-big";
import SearchX from "lucide-react-native/icons/search-x";
import { useMemo, useRef, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Task } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import type { ColorRole } from "../../theme/themes";
import { EmptyState } from "../../ui/EmptyState";
import { FLOATING_BUTTON_CLEARANCE } from "../../ui/FloatingButton";
import { RecyclerList } from "../../ui/RecyclerList";
import { SectionHeader } from "../../ui/SectionHeader";
import { useNow } from "../../ui/useNow";
import { useRefreshProps } from "../../ui/useRefreshProps";
import { CompletedToggle } from "../tasks/list/CompletedToggle";
import { TaskRow } from "../tasks/list/TaskRow";
import { TaskSelection } from "../tasks/selection/TaskSelection";
import { ApprovalRow } from "./ApprovalRow";
import { TaskFilterBar } from "./TaskFilterBar";
import {
  filterTasks,
  groupTasks,
  toListItems,
  type GroupName,
  type ListItem,
  type TaskFilters,
} from "./taskGroups";

const GROUP_HEADERS: Record<GroupName, { title: string; color?: ColorRole }> = {
  approvals: { title: "Waiting for your approval", color: "warning" },
  overdue: { title: "Overdue", color: "danger" },
  today: { title: "Today" },
  upcoming: { title: "Upcoming" },
  undated: { title: "No date" },
  completed: { title: "Recently completed" },
};

interface TaskListProps {
  tasks: Task[];
  /** The group to show first, if it has tasks. */
  initialGroupName?: GroupName;
  floatingButton: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function TaskList({ tasks, initialGroupName, floatingButton, onRefresh }: TaskListProps) {
  const { userId } = useClient();
  const isFocused = useIsFocused();
  const now = useNow();
  const [filters, setFilters] = useState<TaskFilters>({});
  const [isCompletedExpanded, setIsCompletedExpanded] = useState(false);
  const refreshProps = useRefreshProps(onRefresh);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);

  const isCompletedFilter = filters.status === "completed";
  const items = useMemo(() => {
    const groups = groupTasks(filterTasks(tasks, filters), userId, now);
    return toListItems(groups, isCompletedExpanded || isCompletedFilter);
  }, [filters, isCompletedExpanded, isCompletedFilter, now, tasks, userId]);
  const hasFilter = Object.values(filters).some(Boolean);
  const hasOpenTask = items.some(({ groupName }) => groupName !== "completed");

  function scrollToInitialGroup() {
    const index = items.findIndex(({ groupName }) => groupName === initialGroupName);
    if (index > 0) void listRef.current?.scrollToIndex({ index, animated: true });
  }

  function renderItem({ item, index }: { item: ListItem; index: number }) {
    const { groupName } = item;
    if (item.type === "task") {
      return groupName === "approvals" ? (
        <ApprovalRow task={item.task} />
      ) : (
        <TaskRow
          task={item.task}
          index={index}
          hasSession
          hasSection={false}
          hasAssignee={false}
          hasDueDay={groupName !== "today"}
        />
      );
    }
    const toggle = groupName === "completed" && !isCompletedFilter && (
      <CompletedToggle isExpanded={isCompletedExpanded} onChange={setIsCompletedExpanded} />
    );
    return <SectionHeader {...GROUP_HEADERS[groupName]} count={item.taskCount} action={toggle} />;
  }

  function renderPlaceholder() {
    if (hasFilter && items.length === 0) {
      return (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="No tasks match"
          message="Try another session, status or priority."
          action={{ label: "Clear filters", onPress: () => setFilters({}) }}
        />
      );
    }
    if (hasFilter || hasOpenTask) return null;
    return (
      <EmptyState
        icon={CircleCheckBig}
        tone="success"
        title={tasks.length > 0 ? "All done" : "No tasks yet"}
        message="Add a task, or press and hold a message to turn it into one."
      />
    );
  }

  return (
    <TaskSelection
      tasks={items.flatMap((item) =>
        item.type === "task" && item.groupName !== "approvals" ? item.task : [],
      )}
      isActive={isFocused}
      toolbar={
        (tasks.length > 0 || hasFilter) && (
          <TaskFilterBar tasks={tasks} filters={filters} onChange={setFilters} />
        )
      }
      floatingButton={floatingButton}
    >
      {items.length === 0 ? (
        renderPlaceholder()
      ) : (
        <RecyclerList
          ref={listRef}
          data={items}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          renderItem={renderItem}
          ListHeaderComponent={renderPlaceholder()}
          onLoad={scrollToInitialGroup}
          {...refreshProps}
          contentContainerStyle={styles.content}
        />
      )}
    </TaskSelection>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
