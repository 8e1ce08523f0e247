import { useClient } from "../../client/hooks/useClient";
import { useUser } from "../../client/hooks/useUser";
import { getDirectionMark, getFirstName, isolateName } from "../../lib/text";
import { useMentionNames } from "../people/useMentionNames";
import { formatPreview, summarizeMessage, type MessageContent } from "./messagePreview";

/**
 * One plain line that names the author, such as "Ben: Pricing is ready". Text by
 * `directUserId` has no name, because the session is named after that user.
 */
export function useMessagePreview(
  message: MessageContent | null,
  directUserId?: string | null,
): string {
  const { userId } = useClient();
  const author = useUser(message?.authorId);
  const getName = useMentionNames(message?.body ?? "");
  if (!message) return "";
  const summary = summarizeMessage(message, getName);
  if (message.kind === "text" && message.authorId === directUserId) return summary;
  const isOwn = message.authorId === userId;
  const authorName = isOwn ? "You" : getFirstName(author?.displayName ?? "Someone");
  return getDirectionMark(summary) + formatPreview(message, isolateName(authorName), getName);
}
