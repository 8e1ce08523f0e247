/** Pure functions that sort a session's tasks into the groups of its list. */
import { addDays } from "date-fns/addDays";

import type { Section, Task, User } from "../../../api/types";
import { serializeCalendarDate } from "../../../lib/calendarDate";
import type { ColorRole } from "../../../theme/themes";
import { findNamesakeIds, formatNamesakeSuffix } from "../../people/identity";
import { formatPersonName } from "../../people/personOptions";
import { sortPeople } from "../../people/sortPeople";
import { getDueGroupName, sortByCompletion, sortByUrgency } from "../taskOrder";
import { NO_VALUE, type TaskDefaults } from "../toolbar/taskFilters";

export type Grouping = "section" | "assignee" | "due";

export const COMPLETED_GROUP_KEY = "completed";

interface GroupHeader {
  key: string;
  title: string;
  color?: ColorRole;
  /** The fields of a task that is added to the group. Without them it has no "+". */
  defaults?: TaskDefaults;
}

export interface TaskGroup extends GroupHeader {
  tasks: Task[];
}

interface GroupingOptions {
  grouping: Grouping;
  /** In their order. */
  sections: Section[];
  assignees: User[];
  userId: string;
  now: Date;
}

function listSectionHeaders(sections: Section[]): GroupHeader[] {
  return [
    ...sections.map(({ id, name }) => ({ key: id, title: name, defaults: { sectionId: id } })),
    {
      key: NO_VALUE,
      title: sections.length > 0 ? "No section" : "Open",
      defaults: { sectionId: null },
    },
  ];
}

function listAssigneeHeaders(assignees: User[], userId: string): GroupHeader[] {
  const namesakeIds = findNamesakeIds(assignees);
  return [
    ...sortPeople(assignees, userId).map((user) => ({
      key: user.id,
      title: formatPersonName(user, userId) + formatNamesakeSuffix(user, namesakeIds),
      defaults: { assigneeId: user.id },
    })),
    { key: NO_VALUE, title: "Unassigned", defaults: { assigneeId: null } },
  ];
}

function listDueHeaders(now: Date): GroupHeader[] {
  const toDueFields = (date: Date) => ({ dueAt: serializeCalendarDate(date), dueAllDay: true });
  return [
    { key: "overdue", title: "Overdue", color: "danger" },
    { key: "today", title: "Today", defaults: toDueFields(now) },
    { key: "upcoming", title: "Upcoming", defaults: toDueFields(addDays(now, 1)) },
    { key: "undated", title: "No date", defaults: {} },
  ];
}

function getGrouper({ grouping, sections, assignees, userId, now }: GroupingOptions) {
  switch (grouping) {
    case "section":
      return { headers: listSectionHeaders(sections), getKey: (task: Task) => task.sectionId };
    case "assignee":
      return {
        headers: listAssigneeHeaders(assignees, userId),
        getKey: (task: Task) => task.assigneeId,
      };
    case "due":
      return { headers: listDueHeaders(now), getKey: (task: Task) => getDueGroupName(task, now) };
  }
}

/**
 * The groups that have tasks, with the completed tasks last. A task whose section is not among
 * `sections`, as just after its deletion, is grouped as having none.
 */
export function groupSessionTasks(tasks: Task[], options: GroupingOptions): TaskGroup[] {
  const { headers, getKey } = getGrouper(options);
  const groups = new Map(headers.map((header) => [header.key, { ...header, tasks: [] as Task[] }]));
  for (const task of sortByUrgency(tasks.filter(({ status }) => status !== "completed"))) {
    (groups.get(getKey(task) ?? NO_VALUE) ?? groups.get(NO_VALUE))?.tasks.push(task);
  }
  const completedGroup = {
    key: COMPLETED_GROUP_KEY,
    title: "Completed",
    tasks: sortByCompletion(tasks.filter(({ status }) => status === "completed")),
  };
  return [...groups.values(), completedGroup].filter((group) => group.tasks.length > 0);
}
