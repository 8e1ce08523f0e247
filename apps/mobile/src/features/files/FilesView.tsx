import type { SessionViewProps } from "../common/sessionViews";

/** The session's folders and files. */
export function FilesView(_props: SessionViewProps) {
  return null;
}
