import { ApiError } from "../../api/errors";
import type { Schemas, Session } from "../../api/types";
import type { Client } from "../../client/createClient";
import { leaveSession } from "../../client/mutations/sessions";
import { isolateName, pluralize } from "../../lib/text";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { showError } from "../../ui/overlays/showError";
import { showToast } from "../../ui/overlays/showToast";
import { changePreferences } from "./useSessionPreferences";

function formatConsequences(preview: Schemas["DeparturePreview"]): string {
  const { assignedTaskCount, approverTaskCount } = preview;
  const sentences = [
    "You'll lose access until the owner lets you back in. Your messages stay.",
    assignedTaskCount > 0 &&
      `Your ${pluralize(assignedTaskCount, "open task")} will be unassigned.`,
    approverTaskCount > 0 &&
      `The owner will become the approver of ${pluralize(approverTaskCount, "task")}.`,
  ];
  return sentences.filter(Boolean).join(" ");
}

/** `reason` is the server's message, which names the team or account that has the grant. */
async function offerMuting(client: Client, { id, notify }: Session, reason: string) {
  const explanation = `${reason} Only its owner can change that.`;
  if (notify === "none") return showToast({ message: `You can't leave. ${explanation}` });
  const isConfirmed = await confirmAction({
    title: "You can't leave this session",
    message: `${explanation} Mute it to stop its notifications and its unread badge.`,
    confirmLabel: "Mute session",
  });
  if (isConfirmed) changePreferences(client, { sessionId: id, changes: { notify: "none" } });
}

export async function confirmLeaveSession(client: Client, session: Session) {
  const { id: sessionId } = session;
  const name = isolateName(session.name);
  try {
    const preview = await client.api.get("/sessions/{sessionId}/departure", {
      path: { sessionId },
    });
    const isConfirmed = await confirmAction({
      title: `Leave “${name}”?`,
      message: formatConsequences(preview),
      confirmLabel: "Leave session",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await leaveSession(client, sessionId);
    showToast({ message: `You left “${name}”` });
  } catch (error) {
    const isInherited = error instanceof ApiError && error.code === "inherited_access";
    if (isInherited) await offerMuting(client, session, error.message);
    else showError(error);
  }
}
