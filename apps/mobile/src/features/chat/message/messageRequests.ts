import type { Message } from "../../../api/types";
import type { Client } from "../../../client/createClient";
import { confirmAction } from "../../../ui/overlays/confirmAction";
import { showError } from "../../../ui/overlays/showError";

async function mergeResponse(client: Client, request: Promise<Message>) {
  try {
    client.content.mergeItem("message", await request);
  } catch (error) {
    showError(error);
  }
}

export function togglePin(client: Client, message: Message): Promise<void> {
  const send = message.pinnedAt ? client.api.delete : client.api.put;
  const path = { messageId: message.id };
  return mergeResponse(client, send("/messages/{messageId}/pin", { path }));
}

const DELETE_WARNINGS: Record<Message["kind"], string> = {
  text: "It will be removed for everyone. This can't be undone.",
  system: "It will be removed for everyone. This can't be undone.",
  task_card: "The card leaves the chat. The task and its discussion stay.",
  event_card: "The card leaves the chat. The event stays on the calendar.",
  checklist_card: "The card leaves the chat. The checklist stays in ToDo.",
  file: "The file is deleted too, unless it was moved into a folder. This can't be undone.",
};

export async function confirmAndDelete(client: Client, message: Message): Promise<void> {
  const isConfirmed = await confirmAction({
    title: "Delete this message?",
    message: DELETE_WARNINGS[message.kind],
    confirmLabel: "Delete",
    isDestructive: true,
  });
  if (!isConfirmed) return;
  const path = { messageId: message.id };
  await mergeResponse(client, client.api.delete("/messages/{messageId}", { path }));
}
