import type { SessionViewProps } from "../common/sessionViews";

/** The session's tasks in five status columns. */
export function BoardView(_props: SessionViewProps) {
  return null;
}
