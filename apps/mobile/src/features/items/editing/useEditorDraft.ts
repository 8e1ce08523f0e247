import { randomUUID } from "expo-crypto";
import { use, useEffect, useEffectEvent, useState } from "react";

import { useClient } from "../../../client/hooks/useClient";
import { HasRenderErrorContext } from "../../../ui/ErrorBoundary";
import { showUnsavedText } from "./showUnsavedText";

/**
 * Stores an editor's unsaved `body`, which is empty when there is none, until the user saves or
 * discards it. It becomes unsent work after an app kill, a render error, a 401 or the loss of the
 * session.
 */
export function useEditorDraft(sessionId: string, itemNoun: string, body: string): void {
  const { drafts, onBeforeDispose, onSessionRemoved } = useClient();
  const hasRenderError = use(HasRenderErrorContext);
  const [id] = useState(() => randomUUID());

  useEffect(() => {
    if (body === "") drafts.removeOpenEditorText(id);
    else drafts.setOpenEditorText({ id, sessionId, itemNoun, body });
  }, [drafts, id, sessionId, itemNoun, body]);
  useEffect(
    () => () => {
      if (hasRenderError()) drafts.retainEditorText(id);
      else drafts.removeOpenEditorText(id);
    },
    [drafts, hasRenderError, id],
  );

  // A 401 disposes the client and then unmounts every screen, without a confirmation.
  useEffect(
    () => onBeforeDispose(() => drafts.retainEditorText(id)),
    [onBeforeDispose, drafts, id],
  );

  const offerUnsavedText = useEffectEvent(() => {
    if (body === "") return;
    drafts.retainEditorText(id);
    const title = "You can’t open this session now";
    // SessionGate closes the editor and every open sheet in its own listener, which runs later.
    queueMicrotask(() => void showUnsavedText({ title, text: body }));
  });
  useEffect(
    () => onSessionRemoved((session) => session.id === sessionId && offerUnsavedText()),
    [onSessionRemoved, sessionId],
  );
}
