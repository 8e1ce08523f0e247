import { useNavigation } from "@react-navigation/native";

import type { Task } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import type { StoredFormat } from "../../../lib/storage";
import { confirmAction } from "../../../ui/overlays/confirmAction";
import { presentOverlay } from "../../../ui/overlays/overlayStore";
import { showToast } from "../../../ui/overlays/showToast";
import { canCreateTasks } from "../taskSessions";
import { QuickAddSheet } from "./QuickAddSheet";
import type { CreatedTask } from "./useQuickTaskCreation";

const LAST_SESSION_FORMAT: StoredFormat<string | null> = {
  key: "quickAddSessionId",
  version: 1,
  defaultValue: null,
};

/** The values that a new task has unless the user types or picks others. */
export type QuickAddContext = Partial<
  Pick<
    Task,
    "sessionId" | "sectionId" | "status" | "priority" | "assigneeId" | "dueAt" | "dueAllDay"
  >
>;

/** Returns the action that opens the quick add sheet. */
export function useQuickAdd(): (context?: QuickAddContext) => Promise<void> {
  const navigation = useNavigation();
  const { cacheStorage, drafts, sessions } = useClient();

  /** The session of the last quick add, even an unanswered one, or else the most recently active one. */
  async function findDefaultSession() {
    const lastSessionId =
      drafts.store.getState().quickAddAttempt?.sessionId ??
      (await cacheStorage.readValue(LAST_SESSION_FORMAT));
    const candidates = Object.values(sessions.store.getState().sessions)
      .filter(canCreateTasks)
      .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
    return candidates.find(({ id }) => id === lastSessionId) ?? candidates[0];
  }

  async function offerNewSession() {
    const isConfirmed = await confirmAction({
      title: "Tasks live in a Full session",
      message: "You can't edit one yet. Create a session for a project, or one just for yourself.",
      confirmLabel: "Create a session",
    });
    if (isConfirmed) navigation.navigate("SessionEditor");
  }

  return async function openQuickAdd(context = {}) {
    const sessionId = context.sessionId ?? (await findDefaultSession())?.id;
    if (!sessionId) return offerNewSession();
    const task = await presentOverlay<CreatedTask>({ label: "New task" }, (close) => (
      <QuickAddSheet initialSessionId={sessionId} onAdded={close} />
    ));
    if (!task) return;
    const openTask = () =>
      navigation.navigate("Task", { sessionId: task.sessionId, taskId: task.id });
    showToast({ message: "Task added", action: { label: "Open", onPress: openTask } });
    await cacheStorage.writeValue(LAST_SESSION_FORMAT, task.sessionId);
  };
}
