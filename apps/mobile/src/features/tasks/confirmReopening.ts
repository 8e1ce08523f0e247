import type { Task } from "../../api/types";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { describeTasks } from "./actions/describeTasks";

/** Call before the status of `tasks` changes. Asks only if that resets an approval. */
export async function confirmReopening(tasks: Task[]): Promise<boolean> {
  const approvedTasks = tasks.filter((task) => task.status === "completed" && task.needsApproval);
  if (approvedTasks.length === 0) return true;
  return confirmAction({
    title: `Reopen ${describeTasks(approvedTasks)}?`,
    message: `${approvedTasks.length === 1 ? "It" : "They"} will need to be approved again.`,
    confirmLabel: "Reopen",
  });
}
