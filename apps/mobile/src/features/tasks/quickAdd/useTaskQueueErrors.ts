import { useEffect } from "react";

import { useClient } from "../../../client/hooks/useClient";
import { showToast } from "../../../ui/overlays/showToast";
import { isQuickAddOpen } from "./quickAddOverlay";

/** Tells the user when the server rejects a task after quick add has been closed. */
export function useTaskQueueErrors() {
  const { taskQueue } = useClient().unsentWork;

  useEffect(
    () =>
      taskQueue.store.subscribe(({ entries }, previous) => {
        const rejected = entries.find(
          (entry) => entry.hasFailed && !previous.entries.includes(entry),
        );
        if (!rejected || isQuickAddOpen()) return;
        const subject = rejected.tasks.length === 1 ? "A task wasn't" : "Some tasks weren't";
        const message = `${subject} added. ${rejected.errorMessage} Your text is in Unsent work.`;
        showToast({ tone: "danger", message });
      }),
    [taskQueue],
  );
}
