import type { MessageCardProps } from "../common/messageCard";

/** The live card of a checklist in the chat. */
export function ChecklistMessageCard(_props: MessageCardProps) {
  return null;
}
