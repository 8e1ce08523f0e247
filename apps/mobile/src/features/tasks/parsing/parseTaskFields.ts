import type { Task } from "../../../api/types";
import type { DateContext } from "../../../lib/dateParsing/dateParser";
import { findDueDate } from "../../../lib/dateParsing/findDueDate";
import { parseMarkdown } from "../../../lib/markdown";
import { listMentionIds, replaceMentions, type GetName } from "../../../lib/mentionTokens";
import { parseRepeatPhrase } from "../../../lib/recurrence/parseRepeatPhrase";
import { capitalizeTitle, removeRange, splitLongLine } from "./titleText";

const MENTION = "<@[^>]+>(?!['’]s)";
const MENTION_LIST = String.raw`${MENTION}(?:(?:[\s,&/]|and )*${MENTION})*`;
const GREETING = "(?:hey|hi|hello|good morning|ok|okay|also)[ ,!]+";
const LEADING_ADDRESS = new RegExp(String.raw`^\s*(?:${GREETING})?(?:${MENTION_LIST})?`, "i");
/** Mentions that open a later sentence, or close the line without being a preposition's object. */
const INNER_ADDRESS = new RegExp(
  String.raw`(?<=[.!?] )${MENTION_LIST}|(?<=(?:\S \S+|,) )(?<!\b(?:to|for|with|from|by|of|and|or|cc|ask|tell|ping) |>,? )${MENTION_LIST}(?=[.!?]*$)`,
  "i",
);
const REQUEST_PREFIX =
  /^(?:(?:(?:can|could|would|will) (?:you|u|we|someone)|please|pls|plz|let['’]s)[ ,]+|(?:thanks|thank you)[,.!] )+/i;
const REQUEST_SUFFIX = /(?:[ ,]+(?:please|pls|plz)|[,.?!] ?(?:thanks|thank you|thx))+[.!?]*$/i;

export type ParsedTaskFields = Pick<
  Task,
  "title" | "description" | "assigneeId" | "dueAt" | "dueAllDay"
> & { repeatRule?: string };

export interface MessageContext extends DateContext {
  getName: GetName;
  canBeAssigned: (userId: string) => boolean;
}

/** Parses a task's fields from a message body. */
export function parseTaskFields(body: string, context: MessageContext): ParsedTaskFields {
  const text = parseMarkdown(body)
    .map((span) => span.text)
    .join("");
  const leadingAddress = LEADING_ADDRESS.exec(text)?.[0] ?? "";
  const content = text.slice(leadingAddress.length).replace(/^(?:\s|[,:;!–—]|- )+/, "");
  const [firstLine = "", ...otherLines] = content.split("\n");

  // The address and courtesies are extracted twice, because they stand on either side of the date.
  const dated = extractRequest(firstLine.replace(/\s+/g, " ").trim());
  const repeat = parseRepeatPhrase(dated.request, context);
  const due = repeat ?? findDueDate([dated.request, ...otherLines].join("\n"), context);
  const isDateInTitle = due !== undefined && due.endIndex <= dated.request.length;
  const { request, address } = isDateInTitle
    ? extractRequest(removeRange(dated.request, due.startIndex, due.endIndex))
    : dated;

  const insertNames = (value: string) =>
    replaceMentions(value, (userId) => context.getName(userId) ?? "someone");
  const { title, overflow } = splitLongLine(capitalizeTitle(insertNames(request)));
  // People who are addressed come before people who are only talked about.
  const mentionIds = listMentionIds(leadingAddress + dated.address + address + text);

  return {
    title: title.replace(/(?<!\.)[.:]$/, ""),
    description: [overflow, ...otherLines.map(insertNames)].join("\n").trim(),
    assigneeId: mentionIds.find(context.canBeAssigned) ?? null,
    dueAt: due?.dueAt ?? null,
    dueAllDay: due?.dueAllDay ?? false,
    repeatRule: repeat?.rule,
  };
}

/** Splits "can you send it, @Ben?" into the request "send it" and the address "@Ben". */
function extractRequest(line: string): { request: string; address: string } {
  const isQuestionForm = REQUEST_PREFIX.test(line);
  const sentence = line.replace(REQUEST_PREFIX, "").replace(REQUEST_SUFFIX, "");
  const match = INNER_ADDRESS.exec(sentence);
  const unaddressed = match
    ? removeRange(sentence, match.index, match.index + match[0].length)
    : sentence;
  const request = unaddressed.replace(REQUEST_SUFFIX, "");
  return {
    request: isQuestionForm ? request.replace(/\s*\?+$/, "") : request,
    address: match?.[0] ?? "",
  };
}
