/** Decides which events can change the results of a search, so that the others cause no request. */
import type { Message } from "../../api/types";
import type { EventPredicates } from "../../client/queries";
import { toPlainText } from "../../lib/plainText";
import { foldSearchText, parseTerms } from "./searchTerms";

interface OpenSearch {
  text: string;
  sessionId: string | undefined;
  isHit: (id: string) => boolean;
  getName: (userId: string) => string | undefined;
}

export function createSearchPredicates(search: OpenSearch): EventPredicates {
  const { isHit, getName } = search;
  const terms = parseTerms(search.text);

  /** One term is enough, because a task also matches by its subtasks, which are another item. */
  function mayMatch({ id, sessionId }: { id: string; sessionId: string }, texts: string[]) {
    if (search.sessionId !== undefined && sessionId !== search.sessionId) return false;
    const foldedText = foldSearchText(texts.join(" "));
    return isHit(id) || terms.length === 0 || terms.some((term) => foldedText.includes(term));
  }

  function mayMatchMessage(message: Message): boolean {
    const hasUnknownName = message.mentions.some((userId) => getName(userId) === undefined);
    const text = toPlainText(message.body, (userId) => getName(userId) ?? "");
    return hasUnknownName || mayMatch(message, [text, message.body]);
  }

  const isDeletedHit = ({ id }: { id: string }) => isHit(id);

  return {
    "message:new": mayMatchMessage,
    "message:update": mayMatchMessage,
    "task:update": (task) => mayMatch(task, [task.title, task.description]),
    "event:update": (event) => mayMatch(event, [event.title, event.notes, event.location]),
    "checklist:update": (checklist) =>
      (checklist.taskId !== null && isHit(checklist.taskId)) ||
      mayMatch(checklist, [checklist.title, ...checklist.items.map(({ text }) => text)]),
    "file:update": (file) => mayMatch(file, [file.name]),
    "task:delete": isDeletedHit,
    "event:delete": isDeletedHit,
    "checklist:delete": isDeletedHit,
    "file:delete": isDeletedHit,
  };
}
