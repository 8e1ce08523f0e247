import Lock from "lucide-react-native/icons/lock";
import Trash from "lucide-react-native/icons/trash";

import { useSessionValue } from "../../../client/hooks/useSession";
import { Banner } from "../../../ui/Banner";
import { OfflineBanner } from "../../../ui/OfflineBanner";
import { copyToClipboard } from "../../../ui/copyToClipboard";
import { useEditorDraft } from "./useEditorDraft";

interface EditorBannerProps {
  sessionId: string;
  /** From `useItemEditor`. */
  editor: {
    noun: string;
    isDeleted: boolean;
    hasChanges: boolean;
    hasTextChanges: boolean;
    getUnsavedText: () => string;
    showDeletedOptions: () => Promise<void>;
  };
  canEdit: boolean;
  offlineDetail?: string;
}

/** Says why an editor's changes cannot be saved, and offers a way to keep their text. */
export function EditorBanner({ sessionId, editor, canEdit, offlineDetail }: EditorBannerProps) {
  const isArchived = useSessionValue(sessionId, (session) => session?.archived);
  useEditorDraft(sessionId, editor.noun, editor.hasTextChanges ? editor.getUnsavedText() : "");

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
