import { StackActions, useNavigation } from "@react-navigation/native";

import type { Message } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { usePeople, useSessionValue } from "../../client/hooks/useSession";
import { isDayFirstLocale } from "../../lib/dateParsing/dateOrder";
import { useConvertToFull } from "../sessions/useConvertToFull";
import { parseTaskFields } from "./parsing/parseTaskFields";
import { canCreateTasks } from "./taskSessions";

/** Returns the action, or undefined when the user cannot create tasks in the session. */
export function useTurnIntoTask(sessionId: string): ((message: Message) => void) | undefined {
  const navigation = useNavigation();
  const { users } = useClient();
  const people = usePeople(sessionId).data;
  const canCreate = useSessionValue(sessionId, canCreateTasks);
  const convertToFull = useConvertToFull(sessionId);

  async function turnIntoTask(message: Message) {
    if (convertToFull && !(await convertToFull())) return;
    // Until the people load, use the mentions: they had access when the message was sent.
    const assignableIds = people?.map((person) => person.id) ?? message.mentions;
    const fields = parseTaskFields(message.body, {
      writtenAt: new Date(message.createdAt),
      isDayFirst: isDayFirstLocale(),
      getName: (userId) => users.store.getState()[userId]?.displayName,
      canBeAssigned: (userId) => assignableIds.includes(userId),
    });
    const initialValues = { ...fields, sourceMessageId: message.id };
    // In a task's discussion, `navigate` would replace that task and its unsaved edits.
    navigation.dispatch(StackActions.push("Task", { sessionId, initialValues }));
  }

  return canCreate || convertToFull ? (message) => void turnIntoTask(message) : undefined;
}
