import type { Task } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { useUser } from "../../client/hooks/useUser";
import type { TaskChanges } from "../../client/mutations/tasks";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { showToast } from "../../ui/overlays/showToast";
import { describeCompletion } from "./describeCompletion";
import { usePendingStatus, useUpdateTask } from "./useUpdateTask";

/** The state and the action of a task's checkbox. */
export function useTaskCompletion(task: Task) {
  const client = useClient();
  const updateTask = useUpdateTask();
  const approverName = useUser(task.approverId)?.displayName ?? "the approver";
  const isCompleted = usePendingStatus(task) === "completed";

  async function requestApproval() {
    const isApprover = task.approverId === client.userId;
    const isConfirmed = await confirmAction({
      title: "Needs approval first",
      message: `“${task.title}” can be completed once ${isApprover ? "you approve" : `${approverName} approves`} it.`,
      confirmLabel: "Request approval",
    });
    if (isConfirmed && (await updateTask(task.id, { status: "pending" }))) {
      showToast({ message: "Approval requested" });
    }
  }

  async function reopenTask(changes: TaskChanges) {
    const isConfirmed =
      !task.needsApproval ||
      (await confirmAction({
        title: "Reopen this task?",
        message: "It will need to be approved again.",
        confirmLabel: "Reopen",
      }));
    if (isConfirmed) await updateTask(task.id, changes);
  }

  async function completeTask() {
    if (task.approval === "requested") {
      return showToast({ message: `Awaiting approval from ${approverName}` });
    }
    if (task.needsApproval && task.approval !== "approved") return requestApproval();
    const completedTask = await updateTask(task.id, { status: "completed" });
    if (!completedTask) return;
    const previousPosition = { status: task.status, boardOrder: task.boardOrder };
    showToast({
      message: await describeCompletion(client, completedTask),
      action: { label: "Undo", onPress: () => void reopenTask(previousPosition) },
    });
  }

  function setCompleted(shouldComplete: boolean) {
    const openStatus =
      task.status === "completed" ? (task.statusBeforeCompletion ?? "wip") : task.status;
    void (shouldComplete ? completeTask() : reopenTask({ status: openStatus }));
  }

  return { isCompleted, setCompleted };
}
