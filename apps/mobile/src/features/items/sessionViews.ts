export type SessionViewName =
  "chat" | "tasks" | "calendar" | "files" | "media" | "todo" | "mentions";

export interface SessionViewProps {
  sessionId: string;
  /** True while this view is the pager's page and its screen has focus. */
  isActive: boolean;
  /** The id of the linked message that the chat scrolls to. */
  messageId?: string;
}
