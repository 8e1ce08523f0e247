import { StackActions, useNavigation } from "@react-navigation/native";

import type { Message, Task } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { useDirectUserId, usePeople, useSessionValue } from "../../client/hooks/useSession";
import { ensureTaskSession } from "../../client/mutations/sessions";
import { isDayFirstLocale } from "../../lib/dateParsing/dateOrder";
import { createRecurrence } from "../../lib/recurrence/recurrence";
import { pickOption } from "../../ui/overlays/pickOption";
import { showError } from "../../ui/overlays/showError";
import { useConvertToFull } from "../sessions/useConvertToFull";
import { parseTaskFields } from "./parsing/parseTaskFields";
import { canCreateTasks, getSessionNames, toSessionOptions } from "./taskSessions";

/** Returns the action, or undefined when the user cannot create a task from the session. */
export function useTurnIntoTask(sessionId: string): ((message: Message) => void) | undefined {
  const navigation = useNavigation();
  const client = useClient();
  const { sessions, users, userId: currentUserId } = client;
  const people = usePeople(sessionId).data;
  const canCreate = useSessionValue(sessionId, canCreateTasks);
  const isDirect = useDirectUserId(sessionId) !== null;
  const convertToFull = useConvertToFull(sessionId);

  function parseMessage(message: Message, assignableIds: string[]) {
    const { repeatRule, ...fields } = parseTaskFields(message.body, {
      writtenAt: new Date(message.createdAt),
      isDayFirst: isDayFirstLocale(),
      getName: (userId) => users.store.getState()[userId]?.displayName,
      canBeAssigned: (userId) => assignableIds.includes(userId),
    });
    return { ...fields, recurrence: repeatRule ? createRecurrence(repeatRule) : null };
  }

  function openEditor(targetId: string, initialValues: Partial<Task>) {
    const params = { sessionId: targetId, initialValues, shouldAnnounceCreation: isDirect };
    // In a task's discussion, `navigate` would replace that task and its unsaved edits.
    navigation.dispatch(StackActions.push("Task", params));
  }

  async function createInSameSession(message: Message) {
    if (convertToFull && !(await convertToFull())) return;
    // Until the people load, use the mentions: they had access when the message was sent.
    const assignableIds = people?.map((person) => person.id) ?? message.mentions;
    openEditor(sessionId, { ...parseMessage(message, assignableIds), sourceMessageId: message.id });
  }

  /** The task has no `sourceMessageId`: its readers get only the text that the user saves. */
  async function createInPickedSession(message: Message) {
    const options = toSessionOptions(getSessionNames(sessions.store.getState(), canCreateTasks));
    const targetId =
      options.length === 0
        ? (await ensureTaskSession(client)).id
        : await pickOption({ title: "Add the task to", options });
    if (targetId !== undefined) openEditor(targetId, parseMessage(message, [currentUserId]));
  }

  if (isDirect) return (message) => void createInPickedSession(message).catch(showError);
  return canCreate || convertToFull ? (message) => void createInSameSession(message) : undefined;
}
