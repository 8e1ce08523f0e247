import type { SessionViewProps } from "../common/sessionViews";

/** The session's events and due tasks. */
export function CalendarView(_props: SessionViewProps) {
  return null;
}
