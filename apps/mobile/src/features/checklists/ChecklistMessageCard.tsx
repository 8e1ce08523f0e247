import { useItem } from "../../client/hooks/useContent";
import { ItemCardPlaceholder } from "../items/ItemPlaceholders";
import type { MessageCardProps } from "../items/messageCard";
import { ChecklistCard } from "./ChecklistCard";

const MAX_ITEM_COUNT = 4;

/** A checklist's card in the chat, rendered from the content cache. */
export function ChecklistMessageCard({ sessionId, itemId, onLongPress }: MessageCardProps) {
  const state = useItem(sessionId, "checklist", itemId);
  return state.item ? (
    <ChecklistCard checklist={state.item} maxItemCount={MAX_ITEM_COUNT} onLongPress={onLongPress} />
  ) : (
    <ItemCardPlaceholder kind="checklist" state={state} onLongPress={onLongPress} />
  );
}
