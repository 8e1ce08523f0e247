import type { MessageCardProps } from "../common/messageCard";

/** The live card of a file in the chat. */
export function FileMessageCard(_props: MessageCardProps) {
  return null;
}
