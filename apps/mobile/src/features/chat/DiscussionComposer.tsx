import type { Conversation } from "../../client/drafts";
import { usePermissions } from "../../client/hooks/useSession";
import { Composer } from "./composer/Composer";
import { ReadOnlyNotice } from "./ReadOnlyNotice";

/** Replies to a task's card. Render it as the screen's last child. */
export function DiscussionComposer(props: Required<Conversation> & { onSent?: () => void }) {
  const { canComment } = usePermissions(props.sessionId);
  return canComment ? (
    <Composer {...props} label="Comment" placeholder="Comment" />
  ) : (
    <ReadOnlyNotice {...props} />
  );
}
