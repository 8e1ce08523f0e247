export interface MessageCardProps {
  sessionId: string;
  /** Null once the item has been deleted. */
  itemId: string | null;
  /** True on a task's screen, whose attachment strip already previews the files. */
  isInDiscussion?: boolean;
  /** Opens the message's actions. */
  onLongPress: () => void;
}
