import { useCallback } from "react";

import type { Task } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { useUser } from "../../client/hooks/useUser";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { showToast } from "../../ui/overlays/showToast";
import { confirmReopening } from "./confirmReopening";
import { describeCompletion } from "./describeCompletion";
import { usePendingStatus, useUpdateTask } from "./useUpdateTask";

/** Returns a stable function that completes `task` and offers Undo, or shows the error. */
export function useCompleteTask() {
  const client = useClient();
  const updateTask = useUpdateTask();

  return useCallback(
    async (task: Task, position?: Pick<Task, "boardOrder">): Promise<void> => {
      async function undoCompletion(completedTask: Task) {
        const previousPosition = { status: task.status, boardOrder: task.boardOrder };
        if (await confirmReopening([completedTask])) await updateTask(task.id, previousPosition);
      }

      const completedTask = await updateTask(task.id, { status: "completed", ...position });
      if (!completedTask) return;
      showToast({
        message: await describeCompletion(client, completedTask),
        action: { label: "Undo", onPress: () => void undoCompletion(completedTask) },
      });
    },
    [client, updateTask],
  );
}

/** The state and the action of a task's checkbox. */
export function useTaskCompletion(task: Task) {
  const client = useClient();
  const updateTask = useUpdateTask();
  const completeTask = useCompleteTask();
  const approverName = useUser(task.approverId)?.displayName ?? "the approver";
  const isCompleted = usePendingStatus(task) === "completed";

  async function requestApproval() {
    const isApprover = task.approverId === client.userId;
    const isConfirmed = await confirmAction({
      title: "Needs approval first",
      message: `“${task.title}” can be completed once ${isApprover ? "you approve" : `${approverName} approves`} it.`,
      confirmLabel: "Ask for approval",
    });
    if (isConfirmed && (await updateTask(task.id, { status: "pending" }))) {
      showToast({ message: "Approval requested" });
    }
  }

  async function reopenTask() {
    const status =
      task.status === "completed" ? (task.statusBeforeCompletion ?? "wip") : task.status;
    // While the completion is in flight, `task` still has its earlier status.
    const completedTask: Task = { ...task, status: "completed" };
    if (await confirmReopening([completedTask])) await updateTask(task.id, { status });
  }

  async function completeIfApproved() {
    if (task.approval === "requested") {
      return showToast({ message: `Awaiting approval from ${approverName}` });
    }
    if (task.needsApproval && task.approval !== "approved") return requestApproval();
    return completeTask(task);
  }

  function setCompleted(shouldComplete: boolean) {
    void (shouldComplete ? completeIfApproved() : reopenTask());
  }

  return { isCompleted, setCompleted };
}
