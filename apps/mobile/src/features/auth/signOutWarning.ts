import type { Client } from "../../client/createClient";
import { listDraftTexts } from "../../client/drafts";
import { joinWithAnd } from "../../lib/joinWithAnd";
import { pluralize } from "../../lib/text";

/** Names the unsent work that signing out discards. Undefined when there is none. */
export function formatSignOutWarning(client: Client): string | undefined {
  const drafts = client.drafts.store.getState();
  const hasQuickAddText = drafts.quickAddText.trim() !== "";
  const counts = {
    "unsent message": client.outbox.getEntries().length,
    draft: listDraftTexts(drafts).length + Number(hasQuickAddText),
    upload: client.uploads.getEntries().length,
    "unsent task": client.unsentWork.taskQueue.getEntries().flatMap(({ tasks }) => tasks).length,
    "checklist tick": client.unsentWork.toggles.getEntries().length,
  };
  const parts = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => pluralize(count, noun));
  if (Object.keys(client.unsentWork.backupStore.getState()).length > 0) {
    parts.push("the work that couldn't be opened");
  }
  return parts.length > 0 ? `You'll lose ${joinWithAnd(parts)}.` : undefined;
}
