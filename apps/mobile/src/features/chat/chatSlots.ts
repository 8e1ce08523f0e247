import { createContext, use, type ComponentType } from "react";

import type { Message } from "../../api/types";
import type { SheetAction } from "../../ui/overlays/showActionSheet";
import type { ItemLineProps } from "../items/ItemLine";
import type { CardKind } from "../items/itemPresentations";
import type { MessageCardProps } from "../items/messageCard";

interface AttachmentProps {
  sessionId: string;
  replyToId?: string;
}

export type ListMessageActions = (message: Message) => SheetAction[];

/** The parts of a conversation that other features supply, so that chat imports none of them. */
export interface ChatSlots {
  cards: Record<CardKind, ComponentType<MessageCardProps>>;
  /** A task in a folded group of cards. */
  TaskLine: ComponentType<ItemLineProps>;
  /** Rendered below the body of a text message. */
  MessageFooter: ComponentType<{ message: Message }>;
  AttachButton: ComponentType<AttachmentProps>;
  PendingUploads: ComponentType<AttachmentProps>;
  /** Returns the action of "Task" in the "+" menu. */
  useQuickAdd: () => (context: { sessionId: string }) => unknown;
  /** Its actions are listed before chat's own. */
  useMessageActions: (sessionId: string) => ListMessageActions;
}

export const ChatSlotsContext = createContext<ChatSlots | null>(null);

export function useChatSlots(): ChatSlots {
  const slots = use(ChatSlotsContext);
  if (!slots) throw new Error("useChatSlots requires a ChatSlotsContext ancestor");
  return slots;
}
