import { useClient } from "../../client/hooks/useClient";
import { useUser } from "../../client/hooks/useUser";
import { getFirstName, isolateName } from "../../lib/text";
import { useMentionNames } from "../people/useMentionNames";
import { formatPreview, type MessageContent } from "./messagePreview";

/** One plain line that names the author, such as "Ben: Pricing is ready". */
export function useMessagePreview(message: MessageContent | null): string {
  const { userId } = useClient();
  const author = useUser(message?.authorId);
  const getName = useMentionNames(message?.body ?? "");
  if (!message) return "";
  const isOwn = message.authorId === userId;
  const authorName = isOwn ? "You" : getFirstName(author?.displayName ?? "Someone");
  return formatPreview(message, isolateName(authorName), getName);
}
