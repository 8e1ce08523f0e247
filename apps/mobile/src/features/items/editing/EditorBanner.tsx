import { randomUUID } from "expo-crypto";
import Lock from "lucide-react-native/icons/lock";
import Trash from "lucide-react-native/icons/trash";
import { useEffect, useEffectEvent } from "react";

import { useClient } from "../../../client/hooks/useClient";
import { useSessionValue } from "../../../client/hooks/useSession";
import { Banner } from "../../../ui/Banner";
import { OfflineBanner } from "../../../ui/OfflineBanner";
import { copyToClipboard } from "../../../ui/copyToClipboard";
import { showUnsavedText } from "./showUnsavedText";

interface EditorBannerProps {
  sessionId: string;
  /** From `useItemEditor`. */
  editor: {
    noun: string;
    isDeleted: boolean;
    hasChanges: boolean;
    getUnsavedText: () => string;
    showDeletedOptions: () => Promise<void>;
  };
  canEdit: boolean;
  offlineDetail?: string;
}

/** Says why an editor's changes cannot be saved, and offers a way to keep their text. */
export function EditorBanner({ sessionId, editor, canEdit, offlineDetail }: EditorBannerProps) {
  const { drafts, onBeforeDispose, onSessionRemoved } = useClient();
  const isArchived = useSessionValue(sessionId, (session) => session?.archived);

  const storeUnsavedText = useEffectEvent(() => {
    const body = editor.getUnsavedText();
    if (!editor.hasChanges || body === "") return;
    drafts.addEditorText({ id: randomUUID(), sessionId, itemNoun: editor.noun, body });
  });
  // A 401 disposes the client and then unmounts every screen, without a confirmation.
  useEffect(() => onBeforeDispose(() => storeUnsavedText()), [onBeforeDispose]);

  const offerUnsavedText = useEffectEvent(() => {
    if (!editor.hasChanges) return;
    storeUnsavedText();
    const text = editor.getUnsavedText();
    // SessionGate closes the editor and every open sheet in its own listener, which runs later.
    queueMicrotask(() => void showUnsavedText({ title: "You can’t open this session now", text }));
  });
  useEffect(
    () => onSessionRemoved(({ id }) => id === sessionId && offerUnsavedText()),
    [onSessionRemoved, sessionId],
  );

  if (editor.hasChanges && !canEdit) {
    const reason = isArchived ? "This session was archived" : "Your access was lowered";
    return (
      <Banner
        icon={Lock}
        message={`${reason}, so your changes can’t be saved.`}
        action={{
          label: "Copy text",
          onPress: () => void copyToClipboard(editor.getUnsavedText()),
        }}
      />
    );
  }
  if (editor.isDeleted) {
    return (
      <Banner
        icon={Trash}
        message={`This ${editor.noun} was deleted while you were editing.`}
        action={{ label: "Keep my text", onPress: () => void editor.showDeletedOptions() }}
      />
    );
  }
  return <OfflineBanner detail={offlineDetail} />;
}
