import type { SessionViewProps } from "../common/sessionViews";

/** The session's conversation. `messageId` opens the history around that message. */
export function ChatView(_props: SessionViewProps) {
  return null;
}
