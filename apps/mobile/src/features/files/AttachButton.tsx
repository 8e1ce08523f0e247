import Paperclip from "lucide-react-native/icons/paperclip";

import { useIsOffline } from "../../client/hooks/useClient";
import { usePermissions } from "../../client/hooks/useSession";
import { IconButton } from "../../ui/IconButton";
import { useAttachSheet } from "./uploads/useAttachSheet";

/** Opens the attach sheet: file, photo or camera. Hidden below Edit. */
export function AttachButton({ sessionId, replyToId }: { sessionId: string; replyToId?: string }) {
  const { canEdit } = usePermissions(sessionId);
  const isOffline = useIsOffline();
  const showAttachSheet = useAttachSheet({ sessionId, replyToId });
  if (!canEdit) return null;
  return (
    <IconButton
      icon={Paperclip}
      label="Attach"
      size={20}
      color="muted"
      isDisabled={isOffline}
      onPress={() => showAttachSheet("Attach")}
    />
  );
}
