import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";
import { useStore } from "zustand";

import type { User } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { getPeopleQuery } from "../../../client/hooks/useSession";
import { ensureTaskSession } from "../../../client/mutations/sessions";
import { PENDING_STATE, type QueueEntry } from "../../../client/persistentQueue";
import type { TaskQueueEntry } from "../../../client/taskQueue";
import { playHaptic } from "../../../platform/haptics";
import { showError } from "../../../ui/overlays/showError";
import type { QuickAddForm } from "./useQuickAddForm";
import { LAST_SESSION_FORMAT } from "./useQuickAddSession";

export type NewTaskValues = Omit<TaskQueueEntry["tasks"][number], "id">;

export interface DetailsRequest {
  sessionId: string;
  initialValues: Partial<NewTaskValues>;
}

function countTasks(entries: TaskQueueEntry[]): number {
  return entries.reduce((sum, { tasks }) => sum + tasks.length, 0);
}

/** Puts the form's tasks in the task queue, so that the next one can be typed at once. */
export function useQuickAddSubmission(
  form: QuickAddForm,
  onOpenDetails: (request: DetailsRequest) => void,
) {
  const client = useClient();
  const { taskQueue } = client.unsentWork;
  const queuedEntries = useStore(taskQueue.store, ({ entries }) => entries);
  const [submittedEntries, setSubmittedEntries] = useState<TaskQueueEntry[]>([]);
  const isBusyRef = useRef(false);

  /** Waits only if the text may name someone whom the cached people do not include yet. */
  async function loadPeople(sessionId: string): Promise<readonly User[]> {
    const { data, isFetching } = form.peopleQuery;
    const mayNamePerson = /[@＠]/.test(form.text);
    if (!mayNamePerson || (data && !isFetching)) return data ?? [];
    return client.queryClient.fetchQuery({ ...getPeopleQuery(client, sessionId), staleTime: 0 });
  }

  async function readForm() {
    const sessionId = form.sessionId ?? (await ensureTaskSession(client)).id;
    const { tasks, isValid } = form.parseText(await loadPeople(sessionId));
    const values = tasks.map(({ title, description, properties }) => ({
      ...form.defaults,
      ...properties,
      title,
      description,
    }));
    return { sessionId, values, isValid };
  }

  async function enqueueTasks() {
    const { sessionId, values, isValid } = await readForm();
    if (!isValid) return;
    const tasks = values.map((task) => ({ ...task, id: randomUUID() }));
    const entry = { id: randomUUID(), sessionId, text: form.text, tasks, ...PENDING_STATE };
    taskQueue.enqueueEntry(entry);
    form.clearSubmittedValues();
    setSubmittedEntries((entries) => [...entries, entry]);
    playHaptic("success");
    void client.cacheStorage.writeValue(LAST_SESSION_FORMAT, sessionId);
  }

  async function openDetails() {
    const { sessionId, values } = await readForm();
    onOpenDetails({ sessionId, initialValues: values[0] ?? form.defaults });
  }

  const action = useMutation({
    mutationFn: (performAction: () => Promise<void>) => performAction(),
    onError: showError,
    onSettled: () => (isBusyRef.current = false),
  });

  /** `isPending` changes a render too late to stop the second of two quick taps. */
  function startAction(performAction: () => Promise<void>) {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    action.mutate(performAction);
  }

  function discardEntry({ id }: QueueEntry) {
    setSubmittedEntries((entries) => entries.filter((entry) => entry.id !== id));
    void taskQueue.removeEntry(id);
  }

  /** Returns a failed entry's text to the field, above any that is there. */
  function editEntry(entry: TaskQueueEntry) {
    form.changeText([entry.text, form.text].filter(Boolean).join("\n"));
    client.drafts.flushWrites();
    discardEntry(entry);
  }

  const isQueued = ({ id }: QueueEntry) => queuedEntries.some((entry) => entry.id === id);
  return {
    isPreparing: action.isPending,
    addedCount: countTasks(submittedEntries.filter((entry) => !isQueued(entry))),
    pendingCount: countTasks(queuedEntries.filter(({ hasFailed }) => !hasFailed)),
    failedEntries: queuedEntries.filter(({ hasFailed }) => hasFailed),
    submitTasks: () => startAction(enqueueTasks),
    requestDetails: () => startAction(openDetails),
    editEntry,
    discardEntry,
  };
}
