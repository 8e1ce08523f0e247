import CircleCheckBig from "lucide-react-native/icons/circle-check-big";
import SearchX from "lucide-react-native/icons/search-x";
import { useMemo } from "react";
import { StyleSheet } from "react-native";

import type { Task } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { usePeople } from "../../../client/hooks/useSession";
import { useUsers } from "../../../client/hooks/useUser";
import { EmptyState } from "../../../ui/EmptyState";
import { FLOATING_BUTTON_CLEARANCE } from "../../../ui/FloatingButton";
import { RecyclerList } from "../../../ui/RecyclerList";
import { SectionHeader } from "../../../ui/SectionHeader";
import { useNow } from "../../../ui/useNow";
import { AddTaskButton } from "../AddTaskButton";
import type { TaskDefaults } from "../toolbar/taskFilters";
import { useSections } from "../useTaskContent";
import { CompletedToggle } from "./CompletedToggle";
import {
  COMPLETED_GROUP_KEY,
  groupSessionTasks,
  type Grouping,
  type TaskGroup,
} from "./listGroups";
import { TaskRow } from "./TaskRow";

interface ListItem {
  group: TaskGroup;
  /** Undefined for the group's header. */
  task?: Task;
}

interface SessionTaskListProps {
  sessionId: string;
  /** The tasks that match the filters. */
  tasks: Task[];
  grouping: Grouping;
  isCompletedExpanded: boolean;
  /** Omitted when the completed tasks cannot be collapsed. */
  onCompletedExpandedChange?: (isExpanded: boolean) => void;
  /** Omitted without filters. */
  onClearFilters?: () => void;
  /** Omitted on a read-only list. */
  onAdd?: (defaults: TaskDefaults) => void;
}

function useTaskGroups(sessionId: string, tasks: Task[], grouping: Grouping): TaskGroup[] {
  const { userId } = useClient();
  const now = useNow();
  const { sections } = useSections(sessionId);
  const assigneeIds = useMemo(
    () => [...new Set(tasks.flatMap(({ assigneeId }) => assigneeId ?? []))],
    [tasks],
  );
  const users = useUsers(assigneeIds);
  const people = usePeople(sessionId).data;
  return useMemo(() => {
    const assignees = assigneeIds.map(
      (id, index) =>
        people?.find((person) => person.id === id) ??
        users[index] ?? { id, displayName: "…", avatarUrl: null },
    );
    return groupSessionTasks(tasks, { grouping, sections, assignees, userId, now });
  }, [assigneeIds, grouping, now, people, sections, tasks, userId, users]);
}

export function SessionTaskList(props: SessionTaskListProps) {
  const { sessionId, tasks, grouping, isCompletedExpanded, onClearFilters, onAdd } = props;
  const groups = useTaskGroups(sessionId, tasks, grouping);
  const items = useMemo(
    () =>
      groups.flatMap((group): ListItem[] => {
        const isCollapsed = group.key === COMPLETED_GROUP_KEY && !isCompletedExpanded;
        return [{ group }, ...(isCollapsed ? [] : group.tasks.map((task) => ({ group, task })))];
      }),
    [groups, isCompletedExpanded],
  );

  function renderHeaderAction({ key, title, defaults }: TaskGroup) {
    if (key === COMPLETED_GROUP_KEY && props.onCompletedExpandedChange) {
      return (
        <CompletedToggle
          isExpanded={isCompletedExpanded}
          onChange={props.onCompletedExpandedChange}
        />
      );
    }
    if (!onAdd) return undefined;
    return <AddTaskButton groupTitle={title} onPress={defaults && (() => onAdd(defaults))} />;
  }

  function renderItem({ item: { group, task }, index }: { item: ListItem; index: number }) {
    if (!task) {
      return (
        <SectionHeader
          title={group.title}
          count={group.tasks.length}
          color={group.color}
          action={renderHeaderAction(group)}
        />
      );
    }
    return (
      <TaskRow
        task={task}
        index={index}
        hasSection={grouping !== "section" || group.key === COMPLETED_GROUP_KEY}
        hasAssignee={grouping !== "assignee" || group.key === COMPLETED_GROUP_KEY}
        hasDueDay={group.key !== "today"}
      />
    );
  }

  if (items.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No tasks match"
        message="Try other filters."
        action={onClearFilters && { label: "Clear filters", onPress: onClearFilters }}
      />
    );
  }
  const isAllDone = !onClearFilters && groups[0]?.key === COMPLETED_GROUP_KEY;
  return (
    <RecyclerList
      // A new grouping starts at its top.
      key={grouping}
      data={items}
      keyExtractor={({ group, task }) => task?.id ?? `group:${group.key}`}
      getItemType={({ task }) => (task ? "task" : "header")}
      renderItem={renderItem}
      ListHeaderComponent={
        isAllDone ? (
          <EmptyState
            icon={CircleCheckBig}
            tone="success"
            title="All done"
            message="Every task in this session is completed."
          />
        ) : null
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: FLOATING_BUTTON_CLEARANCE } });
