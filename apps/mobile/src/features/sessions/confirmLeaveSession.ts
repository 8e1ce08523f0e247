import { ApiError } from "../../api/errors";
import type { Session } from "../../api/types";
import type { Client } from "../../client/createClient";
import { leaveSession } from "../../client/mutations/departures";
import { isolateName } from "../../lib/text";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { showError } from "../../ui/overlays/showError";
import { showToast } from "../../ui/overlays/showToast";
import { LEAVE_SESSION_MESSAGE } from "../sharing/handover/LeaveSessionScreen";
import { fetchDeparturePreview, isPreviewOutdated } from "../sharing/handover/useHandover";
import { changePreferences } from "./useSessionPreferences";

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

/** Calls `openHandover` instead of confirming when the user has open tasks or approvals. */
export async function confirmLeaveSession(
  client: Client,
  session: Session,
  openHandover: () => void,
) {
  const { id: sessionId } = session;
  const name = isolateName(session.name);
  try {
    const preview = await fetchDeparturePreview(client, { kind: "session", sessionId });
    if (preview.sessions.length > 0) return openHandover();
    const isConfirmed = await confirmAction({
      title: `Leave “${name}”?`,
      message: LEAVE_SESSION_MESSAGE,
      confirmLabel: "Leave session",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await leaveSession(client, sessionId, { previewVersion: preview.version });
    showToast({ message: `You left “${name}”` });
  } catch (error) {
    const isInherited = error instanceof ApiError && error.code === "inherited_access";
    if (isInherited) await offerMuting(client, session, error.message);
    else if (isPreviewOutdated(error)) openHandover();
    else showError(error);
  }
}
