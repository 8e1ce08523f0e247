import { useQuery } from "@tanstack/react-query";
import { startOfDay } from "date-fns/startOfDay";
import { useMemo, useState } from "react";
import { useStore } from "zustand";

import { LIMITS } from "../../../api/generated/limits";
import type { User } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { getPeopleQuery, useSessionValue } from "../../../client/hooks/useSession";
import { isDayFirstLocale } from "../../../lib/dateParsing/dateOrder";
import { formatMention } from "../../../lib/mentionTokens";
import { formatNumber } from "../../../lib/text";
import { useNow } from "../../../ui/useNow";
import { getDueDate } from "../dueDate";
import {
  getTasksError,
  ignoreAllPhrases,
  listLines,
  parseAsOneTask,
  parseQuickTasks,
  removePhrase,
  type ParsingContext,
  type Phrase,
  type TaskProperties,
  type TextRange,
} from "./quickTask";
import { useQuickAddSession } from "./useQuickAddSession";

/** The values that a new task has unless the user types or picks others. */
export type QuickAddContext = Partial<TaskProperties> & { sessionId?: string };

export type QuickAddForm = ReturnType<typeof useQuickAddForm>;

function parseForm(text: string, isOneTask: boolean, context: ParsingContext) {
  const lineCount = listLines(text).length;
  const hasTooManyLines = !isOneTask && lineCount > LIMITS.bulkTasks;
  const parseTasks = isOneTask || hasTooManyLines ? parseAsOneTask : parseQuickTasks;
  const tasks = parseTasks(text, context);
  const error = hasTooManyLines
    ? `That's ${formatNumber(lineCount)} tasks. Add up to ${LIMITS.bulkTasks} at a time.`
    : getTasksError(tasks, text);
  const ambiguousMention = tasks.find((task) => task.ambiguousMention)?.ambiguousMention;
  const isValid = Boolean(tasks[0]?.title) && !error && !ambiguousMention;
  return { tasks, lineCount, error, ambiguousMention, isValid };
}

/** The text of quick add, the user's corrections to how it is read, and the tasks that result. */
export function useQuickAddForm(context: QuickAddContext, lastSessionId: string | null) {
  const client = useClient();
  const { drafts, userId: currentUserId } = client;
  // The text is a draft, so it persists after the sheet is dismissed.
  const text = useStore(drafts.store, (state) => state.quickAddText);
  const [sessionId, setSessionId] = useQuickAddSession(context.sessionId, lastSessionId);
  const [pickedProperties, setPickedProperties] = useState<Partial<TaskProperties>>({});
  const [ignoredPhrases, setIgnoredPhrases] = useState<readonly string[]>([]);
  const [pickedUserIds, setPickedUserIds] = useState<string[]>([]);
  const [isOneTask, setIsOneTask] = useState(false);

  const peopleQuery = useQuery({
    ...getPeopleQuery(client, sessionId ?? ""),
    enabled: sessionId !== undefined,
  });
  const isShared = useSessionValue(sessionId ?? "", (session) => (session?.peopleCount ?? 1) > 1);
  const isForCurrentUser = context.sessionId === undefined || !isShared;

  const defaults: TaskProperties = {
    status: context.status ?? "created",
    priority: context.priority ?? "medium",
    sectionId: context.sectionId ?? null,
    assigneeId:
      context.assigneeId === undefined && isForCurrentUser
        ? currentUserId
        : (context.assigneeId ?? null),
    dueAt: context.dueAt ?? null,
    dueAllDay: context.dueAllDay ?? false,
    recurrence: context.recurrence ?? null,
    ...pickedProperties,
  };

  const now = useNow();
  // Several tasks show only where their phrases are, which depends on the day and not the minute.
  const hasSeveralTasks = useMemo(
    () => !isOneTask && listLines(text).length > 1,
    [isOneTask, text],
  );
  const writtenAtMs = (hasSeveralTasks ? startOfDay(now) : now).getTime();
  const { dueAt, dueAllDay } = defaults;
  const parsingContext = useMemo<ParsingContext>(
    () => ({
      writtenAt: new Date(writtenAtMs),
      isDayFirst: isDayFirstLocale(),
      defaultDay: getDueDate({ dueAt, dueAllDay }),
      people: peopleQuery.data ?? [],
      currentUserId,
      pickedUserIds,
      ignoredPhrases,
    }),
    [writtenAtMs, dueAt, dueAllDay, peopleQuery.data, currentUserId, pickedUserIds, ignoredPhrases],
  );

  /** For a submission, which needs the exact time and may have newer `people`. */
  function parseText(people: readonly User[]) {
    return parseForm(text, isOneTask, { ...parsingContext, writtenAt: new Date(), people });
  }

  // A paste can have hundreds of lines.
  const parsed = useMemo(
    () => parseForm(text, isOneTask, parsingContext),
    [text, isOneTask, parsingContext],
  );
  const onlyTask = parsed.tasks.length === 1 ? parsed.tasks[0] : undefined;

  function changeText(nextText: string) {
    drafts.setQuickAddText(nextText);
    setIgnoredPhrases((phrases) => {
      const remaining = phrases.filter((phrase) => nextText.includes(phrase));
      // A new array changes `parsingContext`, and every line is then parsed again.
      return remaining.length === phrases.length ? phrases : remaining;
    });
    if (listLines(nextText).length <= 1) setIsOneTask(false);
  }

  function ignorePhrase({ startIndex, endIndex }: TextRange) {
    setIgnoredPhrases((phrases) => [...phrases, text.slice(startIndex, endIndex)]);
  }

  function completeMention({ startIndex, endIndex }: TextRange, person: User) {
    const followingText = text.slice(endIndex) || " ";
    changeText(text.slice(0, startIndex) + formatMention(person.displayName) + followingText);
    setPickedUserIds([person.id, ...pickedUserIds]);
  }

  /** With several tasks, `properties` apply to those that state no other value. */
  function pickProperties(properties: Partial<TaskProperties>) {
    setPickedProperties((current) => ({ ...current, ...properties }));
  }

  /** Picks `properties` in place of the typed phrases of `kind`, which leave the text. */
  function replacePhrases(kind: Phrase["kind"], properties: Partial<TaskProperties>) {
    pickProperties(properties);
    if (!onlyTask) return;
    const phrases = onlyTask.phrases.filter((phrase) => phrase.kind === kind);
    const nextText = phrases.reduceRight(removePhrase, text);
    drafts.setQuickAddText(nextText);
    setIgnoredPhrases(ignoreAllPhrases(nextText, kind, parsingContext));
  }

  /** Picks `emptyProperties`, and keeps the typed phrases of `kind` in the title. */
  function cancelPhrases(kind: Phrase["kind"], emptyProperties: Partial<TaskProperties>) {
    pickProperties(emptyProperties);
    if (onlyTask) setIgnoredPhrases(ignoreAllPhrases(text, kind, parsingContext));
  }

  function changeSession(nextSessionId: string) {
    if (nextSessionId === sessionId) return;
    setSessionId(nextSessionId);
    setPickedProperties(({ assigneeId: _assigneeId, ...kept }) => ({ ...kept, sectionId: null }));
  }

  /** Keeps the section and status for the next task, and any text that was typed meanwhile. */
  function clearSubmittedValues() {
    const currentText = drafts.store.getState().quickAddText;
    changeText(currentText.startsWith(text) ? currentText.slice(text.length) : currentText);
    setPickedProperties({ sectionId: defaults.sectionId, status: defaults.status });
    setPickedUserIds([]);
  }

  return {
    ...parsed,
    text,
    sessionId,
    isShared,
    peopleQuery,
    defaults,
    /** What the chips show. */
    properties: { ...defaults, ...onlyTask?.properties },
    isOneTask,
    parseText,
    changeText,
    ignorePhrase,
    completeMention,
    pickProperties,
    replacePhrases,
    cancelPhrases,
    changeSession,
    setIsOneTask,
    clearSubmittedValues,
  };
}
