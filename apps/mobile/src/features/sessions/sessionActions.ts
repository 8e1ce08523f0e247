import { LIMITS } from "../../api/generated/limits";
import type { Session } from "../../api/types";
import type { Client } from "../../client/createClient";
import { deleteSession, updateSession, type SessionChanges } from "../../client/mutations/sessions";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { showError } from "../../ui/overlays/showError";
import { showToast } from "../../ui/overlays/showToast";
import { showUndoToast } from "../items/showUndoToast";
import type { SessionType } from "./sessionFields";

const CONVERSION_PROMPTS = {
  full: {
    title: "Convert to a Full session?",
    message: "This adds a task board, a calendar and files. Everything here is kept.",
    confirmLabel: "Convert",
  },
  chat: {
    title: "Convert to a Chat session?",
    message: "Sections and folders will be deleted. Every file stays in the chat.",
    confirmLabel: "Convert",
    isDestructive: true,
  },
};

/** Shows an error as a toast. Resolves to whether the update succeeded. */
export async function tryUpdateSession(
  client: Client,
  sessionId: string,
  changes: SessionChanges,
): Promise<boolean> {
  try {
    await updateSession(client, sessionId, changes);
    return true;
  } catch (error) {
    showError(error);
    return false;
  }
}

export function confirmConversion(type: SessionType): Promise<boolean> {
  return confirmAction(CONVERSION_PROMPTS[type]);
}

/** Resolves to whether the session was converted. */
export async function convertSession(
  client: Client,
  sessionId: string,
  type: SessionType,
): Promise<boolean> {
  return (await confirmConversion(type)) && tryUpdateSession(client, sessionId, { type });
}

export async function setSessionArchived(client: Client, sessionId: string, archived: boolean) {
  if (!(await tryUpdateSession(client, sessionId, { archived }))) return;
  showToast({
    message: archived ? "Session archived" : "Session unarchived",
    action: {
      label: "Undo",
      onPress: () => void tryUpdateSession(client, sessionId, { archived: !archived }),
    },
  });
}

export async function confirmDeleteSession(client: Client, { id, name }: Session) {
  const isConfirmed = await confirmAction({
    title: `Delete “${name}”?`,
    message: `It will be deleted for everyone, with all that is in it. You can restore it from Trash for ${LIMITS.trashDays} days.`,
    confirmLabel: "Delete session",
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await deleteSession(client, id).then(() => showUndoToast(client, { id, title: name }), showError);
}
