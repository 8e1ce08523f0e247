import { io, type Socket } from "socket.io-client";

import { REQUEST_TIMEOUT_MS } from "../api/http";
import type { Deletion, Message, Schemas, User } from "../api/types";
import type { Item, ItemKind } from "./items";

export type OutgoingMessage = Schemas["OutgoingMessageRequest"];

/** A deleted message stays in the chat, so messages have their own events. */
type DeletableKind = Exclude<ItemKind, "message">;
type ItemUpdatePayloads = { [Kind in DeletableKind as `${Kind}:update`]: Item<Kind> };
type ItemDeletePayloads = Record<`${DeletableKind}:delete`, Deletion>;

export interface ServerPayloads extends ItemUpdatePayloads, ItemDeletePayloads {
  "task:update": Schemas["TaskUpdateEvent"];
  "task:delete": Schemas["TaskDeleteEvent"];
  "message:new": Message;
  "message:update": Message;
  "session:update": Schemas["SessionUpdate"];
  "session:delete": Schemas["SessionDelete"];
  "session:read": Schemas["SessionRead"];
  "session:preferences": Schemas["SessionPreferences"];
  "notification:new": Schemas["FeedEntry"];
  "notification:renew": Schemas["NotificationRenewal"];
  "invitation:update": object;
  "notification:update": Schemas["NotificationUpdate"];
  "account:update": Schemas["AccountUpdate"];
  "access-request:update": Schemas["AccessRequestUpdate"];
  "trash:update": Schemas["TrashUpdate"];
  "user:update": User;
  typing: Schemas["Typing"];
}

export type ServerEventName = keyof ServerPayloads;

type ServerEvents = { [Name in ServerEventName]: (payload: ServerPayloads[Name]) => void };

interface ClientEvents {
  "message:send": (message: OutgoingMessage, ack: (result: Schemas["MessageAck"]) => void) => void;
  "session:join": (payload: { sessionId: string }) => void;
  "session:leave": (payload: { sessionId: string }) => void;
  typing: (payload: { sessionId: string }) => void;
}

export type AppSocket = Socket<ServerEvents, ClientEvents>;

export function createSocket(serverUrl: string, token: string): AppSocket {
  return io(serverUrl, {
    auth: { token },
    autoConnect: false,
    forceNew: true,
    // Polling needs sticky sessions when the server runs several workers.
    transports: ["websocket"],
    timeout: REQUEST_TIMEOUT_MS,
    reconnectionDelay: 500,
  });
}
