import type { MessageCardProps } from "../common/messageCard";

/** The live card of a task in the chat. */
export function TaskMessageCard(_props: MessageCardProps) {
  return null;
}
