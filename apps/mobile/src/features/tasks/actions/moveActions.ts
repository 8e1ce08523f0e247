import Layers from "lucide-react-native/icons/layers";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import SquareKanban from "lucide-react-native/icons/square-kanban";

import type { Task } from "../../../api/types";
import type { Client } from "../../../client/createClient";
import { moveTasks } from "../../../client/mutations/bulkTasks";
import { confirmAction } from "../../../ui/overlays/confirmAction";
import { pickOption } from "../../../ui/overlays/pickOption";
import { quoteTitle, showToastWithUndo } from "../../items/showUndoToast";
import { canCreateTasks, getSessionNames, toSessionOptions } from "../taskSessions";
import { getCurrentTasks } from "./changeTasks";
import { describeTasks } from "./describeTasks";
import { getCommonSessionId, moveToSection, moveToStatus } from "./editActions";

const SECTION_OPTION = { value: "section", label: "A section", icon: Layers } as const;
const OTHER_OPTIONS = [
  { value: "status", label: "A status", icon: SquareKanban },
  { value: "session", label: "Another session", icon: MessagesSquare },
] as const;

async function pickTargetSession(client: Client, tasks: Task[]) {
  const sourceId = getCommonSessionId(tasks);
  const namesById = getSessionNames(
    client.sessions.store.getState(),
    (session) => session.id !== sourceId && canCreateTasks(session),
  );
  const sessionId = await pickOption({
    title: "Move to session",
    options: toSessionOptions(namesById),
    emptyMessage: "You can't add tasks to any other session yet.",
  });
  return sessionId ? client.sessions.getSession(sessionId) : undefined;
}

/** Resolves to the moved tasks, or to undefined if the user cancels. */
export async function moveToSession(client: Client, tasks: Task[]): Promise<Task[] | undefined> {
  const target = await pickTargetSession(client, tasks);
  if (!target) return undefined;
  const targetName = quoteTitle(target.name);
  const sourceTasks = tasks.filter(({ sessionId }) => sessionId !== target.id);
  const hasAssignee = sourceTasks.some(({ assigneeId }) => assigneeId !== null);
  const isConfirmed = await confirmAction({
    title: `Move ${describeTasks(sourceTasks)} to ${targetName}?`,
    message:
      `Subtasks move too. The discussion, attachments and activity stay behind, because that session may have other readers.` +
      (hasAssignee ? " An assignee who has no access there is removed." : ""),
    confirmLabel: "Move",
  });
  if (!isConfirmed) return undefined;

  const currentTasks = getCurrentTasks(client, sourceTasks);
  if (currentTasks.length === 0) return [];
  const movedTasks = await moveTasks(
    client,
    currentTasks.map(({ id }) => ({ id, sessionId: target.id })),
  );
  const reverseMoves = currentTasks.map(({ id, sessionId, sectionId, assigneeId }) => ({
    id,
    sessionId,
    sectionId,
    assigneeId,
  }));
  showToastWithUndo(`Moved ${describeTasks(movedTasks)} to ${targetName}`, () =>
    moveTasks(client, reverseMoves),
  );
  return movedTasks;
}

/** Asks for the kind of destination, then for the destination. */
export async function pickAndMoveTasks(client: Client, tasks: Task[]): Promise<Task[] | undefined> {
  // A section belongs to one session.
  const sessionId = getCommonSessionId(tasks);
  const destination = await pickOption<"section" | "status" | "session">({
    title: `Move ${describeTasks(tasks)} to`,
    options: sessionId ? [SECTION_OPTION, ...OTHER_OPTIONS] : OTHER_OPTIONS,
  });
  if (destination === "section" && sessionId) return moveToSection(client, tasks, sessionId);
  if (destination === "status") return moveToStatus(client, tasks);
  return destination && moveToSession(client, tasks);
}
