/** Each action asks for a value and saves it. It resolves to undefined if the user dismisses it. */
import UserX from "lucide-react-native/icons/user-x";

import type { Task } from "../../../api/types";
import type { Client } from "../../../client/createClient";
import { getPeopleQuery } from "../../../client/hooks/useSession";
import { formatShortDayLabel } from "../../../lib/dateFormat";
import { isolateName } from "../../../lib/text";
import { pickOption } from "../../../ui/overlays/pickOption";
import { toPersonOptions } from "../../people/personOptions";
import { describeCompletion } from "../describeCompletion";
import { applyDueChoice, type DueChoice } from "../dueDateSheet/dueChoice";
import { pickDueDate } from "../dueDateSheet/pickDueDate";
import { formatDueDate } from "../formatDueDate";
import { pickAssignee, pickSection, pickStatus } from "../properties/pickProperties";
import { STATUS_APPEARANCE, type TaskStatus } from "../taskLabels";
import { changeTasks } from "./changeTasks";
import { describeTasks } from "./describeTasks";

function listSessionIds(tasks: Task[]): string[] {
  return [...new Set(tasks.map(({ sessionId }) => sessionId))];
}

/** The session of `tasks`, if they all have the same one. */
export function getCommonSessionId(tasks: Task[]): string | undefined {
  const sessionIds = listSessionIds(tasks);
  return sessionIds.length === 1 ? sessionIds[0] : undefined;
}

function getOnlyTask(tasks: Task[]): Task | undefined {
  return tasks.length === 1 ? tasks[0] : undefined;
}

/** Offers the people who have access to every one of `sessionIds`. */
async function pickCommonAssignee(client: Client, sessionIds: string[]) {
  const peopleLists = await Promise.all(
    sessionIds.map((id) => client.queryClient.fetchQuery(getPeopleQuery(client, id))),
  );
  const people = peopleLists.reduce((commonPeople, list) => {
    const ids = new Set(list.map(({ id }) => id));
    return commonPeople.filter(({ id }) => ids.has(id));
  });
  return pickOption<string | null>({
    title: "Assignee",
    options: [
      ...toPersonOptions(people, client.userId),
      { value: null, label: "Unassigned", icon: UserX },
    ],
  });
}

export async function assignTasks(client: Client, tasks: Task[]) {
  const sessionId = getCommonSessionId(tasks);
  const assigneeId = await (sessionId
    ? pickAssignee(client, sessionId, getOnlyTask(tasks)?.assigneeId)
    : pickCommonAssignee(client, listSessionIds(tasks)));
  if (assigneeId === undefined) return undefined;
  const assignee = assigneeId === null ? undefined : client.users.store.getState()[assigneeId];
  return changeTasks(
    client,
    tasks,
    () => ({ assigneeId }),
    (savedTasks) =>
      assignee
        ? `Assigned ${describeTasks(savedTasks)} to ${isolateName(assignee.displayName)}`
        : `Unassigned ${describeTasks(savedTasks)}`,
  );
}

function describeDueChoice(choice: DueChoice, tasks: Task[]): string {
  const label = "day" in choice ? formatShortDayLabel(choice.day) : formatDueDate(choice.due);
  return label === null
    ? `Removed the due date of ${describeTasks(tasks)}`
    : `Rescheduled ${describeTasks(tasks)} to ${label}`;
}

export async function postponeTasks(client: Client, tasks: Task[]) {
  const choice = await pickDueDate({
    title: `Due date of ${describeTasks(tasks)}`,
    due: getOnlyTask(tasks),
  });
  if (!choice) return undefined;
  return changeTasks(
    client,
    tasks,
    (task) => applyDueChoice(task, choice),
    (savedTasks) => describeDueChoice(choice, savedTasks),
  );
}

async function describeStatusChange(client: Client, status: TaskStatus, tasks: Task[]) {
  const onlyTask = getOnlyTask(tasks);
  return onlyTask && status === "completed"
    ? describeCompletion(client, onlyTask)
    : `Moved ${describeTasks(tasks)} to ${STATUS_APPEARANCE[status].label}`;
}

export async function moveToStatus(client: Client, tasks: Task[]) {
  const status = await pickStatus(getOnlyTask(tasks)?.status);
  if (!status) return undefined;
  return changeTasks(
    client,
    tasks,
    () => ({ status }),
    (savedTasks) => describeStatusChange(client, status, savedTasks),
  );
}

/** Every task must belong to `sessionId`. */
export async function moveToSection(client: Client, tasks: Task[], sessionId: string) {
  const sectionId = await pickSection(client, sessionId, getOnlyTask(tasks)?.sectionId);
  if (sectionId === undefined) return undefined;
  const sections = client.content.getContent(sessionId)?.items.section;
  const section = sectionId === null ? undefined : sections?.[sectionId];
  return changeTasks(
    client,
    tasks,
    () => ({ sectionId }),
    (savedTasks) =>
      section
        ? `Moved ${describeTasks(savedTasks)} to ${isolateName(section.name)}`
        : `Removed the section of ${describeTasks(savedTasks)}`,
  );
}
