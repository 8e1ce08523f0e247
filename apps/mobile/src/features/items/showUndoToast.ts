import { getErrorMessage, isPermanentError } from "../../api/errors";
import type { Client } from "../../client/createClient";
import { restoreFromTrash } from "../../client/mutations/trash";
import { truncateText } from "../../lib/text";
import { showError } from "../../ui/overlays/showError";
import { showToast } from "../../ui/overlays/showToast";

const MAX_TITLE_LENGTH = 60;

/** A title in quotes, short enough for a toast. */
export function quoteTitle(title: string): string {
  return `“${truncateText(title, MAX_TITLE_LENGTH)}”`;
}

/** Shows `message` with Undo. After a temporary failure of `undo`, Undo is offered again. */
export function showToastWithUndo(message: string, undo: () => Promise<unknown>) {
  function showUndoError(error: unknown) {
    if (isPermanentError(error)) return showError(error);
    showToast({ tone: "danger", message: getErrorMessage(error), action: undoAction });
  }

  const undoAction = { label: "Undo", onPress: () => undo().catch(showUndoError) };
  showToast({ message, action: undoAction });
}

/**
 * Reports that the item or session with `id` was moved to the trash, and offers to restore it.
 * `qualifier` follows the title, such as "on 15 Mar" for one occurrence.
 */
export function showUndoToast(
  client: Client,
  { id, title }: { id: string; title: string },
  qualifier?: string,
) {
  const subject = qualifier ? `${quoteTitle(title)} ${qualifier}` : quoteTitle(title);
  showToastWithUndo(`Deleted ${subject}`, async () => {
    await restoreFromTrash(client, id);
    showToast({ message: `Restored ${subject}` });
  });
}
