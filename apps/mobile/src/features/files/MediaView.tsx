import type { SessionViewProps } from "../common/sessionViews";

/** The session's photos. */
export function MediaView(_props: SessionViewProps) {
  return null;
}
