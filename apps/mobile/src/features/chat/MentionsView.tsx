import type { SessionViewProps } from "../common/sessionViews";

/** The session's messages that mention the user. */
export function MentionsView(_props: SessionViewProps) {
  return null;
}
