/** Writes to existing messages. A new message is sent through `client.outbox`. */
import type { Message, Schemas } from "../../api/types";
import type { Client } from "../createClient";
import { mergeItemResponse } from "./mergeItemResponse";

type MessageChanges = Schemas["PatchedMessageUpdateRequest"];

export function updateMessage(
  client: Client,
  messageId: string,
  body: MessageChanges,
): Promise<Message> {
  const request = client.api.patch("/messages/{messageId}", { path: { messageId }, body });
  return mergeItemResponse(client, "message", request);
}

/** The message stays in the chat, with `deleted` set. */
export function deleteMessage(client: Client, messageId: string): Promise<Message> {
  const request = client.api.delete("/messages/{messageId}", { path: { messageId } });
  return mergeItemResponse(client, "message", request);
}

export function pinMessage(client: Client, messageId: string): Promise<Message> {
  const request = client.api.put("/messages/{messageId}/pin", { path: { messageId } });
  return mergeItemResponse(client, "message", request);
}

export function unpinMessage(client: Client, messageId: string): Promise<Message> {
  const request = client.api.delete("/messages/{messageId}/pin", { path: { messageId } });
  return mergeItemResponse(client, "message", request);
}

export function addReaction(client: Client, messageId: string, emoji: string): Promise<Message> {
  const request = client.api.put("/messages/{messageId}/reactions/{emoji}", {
    path: { messageId, emoji },
  });
  return mergeItemResponse(client, "message", request);
}

export function removeReaction(client: Client, messageId: string, emoji: string): Promise<Message> {
  const request = client.api.delete("/messages/{messageId}/reactions/{emoji}", {
    path: { messageId, emoji },
  });
  return mergeItemResponse(client, "message", request);
}
