import type { SessionViewProps } from "../common/sessionViews";

/** All checklists of the session. */
export function TodoView(_props: SessionViewProps) {
  return null;
}
