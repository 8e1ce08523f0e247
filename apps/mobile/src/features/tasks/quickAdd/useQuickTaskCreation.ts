import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";

import type { Task } from "../../../api/types";
import type { QuickAddAttempt } from "../../../client/drafts";
import { useClient } from "../../../client/hooks/useClient";
import { getOverviewKey } from "../../../client/queries";
import { showError } from "../../../ui/overlays/showError";
import type { DueFields } from "../dueDate";
import { saveQuickTask, toQuickAddValues } from "./saveQuickTask";

export type CreatedTask = Pick<Task, "id" | "sessionId">;

interface QuickTask {
  sessionId: string;
  title: string;
  due: DueFields;
}

/** Creates one task assigned to the user, however many attempts lose their response. */
export function useQuickTaskCreation(onCreated: (task: CreatedTask) => void) {
  const client = useClient();
  const { drafts } = client;
  const hasSubmittedRef = useRef(false);

  /** In a reopened sheet, another `title` is another task, which must not overwrite the first. */
  function findEarlierAttempt(title: string): QuickAddAttempt | undefined {
    const attempt = drafts.store.getState().quickAddAttempt;
    const hasSameTitle = attempt?.submissions.at(-1)?.title === title;
    return hasSubmittedRef.current || hasSameTitle ? attempt : undefined;
  }

  async function createQuickTask({ sessionId, title, due }: QuickTask) {
    const submittedText = drafts.store.getState().quickAddText;
    const attempt = findEarlierAttempt(title);
    hasSubmittedRef.current = true;
    const id = await saveQuickTask(client, sessionId, toQuickAddValues({ title, ...due }), attempt);
    if (id === undefined) return;
    void client.queryClient.invalidateQueries({ queryKey: getOverviewKey("myTasks") });
    // During the request, the user can reopen the sheet and type another task.
    if (drafts.store.getState().quickAddText === submittedText) drafts.setQuickAddText("");
    onCreated({ id, sessionId });
  }

  return useMutation({ mutationFn: createQuickTask, onError: showError });
}
