import type { MessageCardProps } from "../common/messageCard";

/** The live card of an event in the chat. */
export function EventMessageCard(_props: MessageCardProps) {
  return null;
}
