export interface MessageCardProps {
  sessionId: string;
  /** Null once the item has been deleted. */
  itemId: string | null;
  /** Opens the message's actions. */
  onLongPress: () => void;
}
