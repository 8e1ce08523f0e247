import Pin from "lucide-react-native/icons/pin";
import PinOff from "lucide-react-native/icons/pin-off";
import { useRef } from "react";

import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { usePermissions } from "../../client/hooks/useSession";
import { EmptyState } from "../../ui/EmptyState";
import { IconButton } from "../../ui/IconButton";
import { ListSkeleton } from "../../ui/ListSkeleton";
import { LoadState } from "../../ui/LoadState";
import { Sheet } from "../../ui/overlays/Sheet";
import { PageStatus } from "./history/PageStatus";
import { togglePin } from "./message/messageActions";
import { MessageLinkRow } from "./message/MessageLinkRow";
import { useOpenMessage } from "./useOpenMessage";
import { usePinnedMessages } from "./usePinnedMessages";

function PinnedList({ sessionId, onPick }: { sessionId: string; onPick: (id: string) => void }) {
  const client = useClient();
  const isOffline = useIsOffline();
  const { canEdit } = usePermissions(sessionId);
  const { pins, query } = usePinnedMessages(sessionId);

  if (pins.length === 0) {
    if (!query.isSuccess) {
      return <LoadState query={query} skeleton={<ListSkeleton rowCount={3} avatarSize={36} />} />;
    }
    const hint = canEdit
      ? "Press and hold a message, then choose Pin."
      : "Pinned messages will appear here.";
    return <EmptyState icon={Pin} title="Nothing pinned yet" message={hint} />;
  }
  return (
    <>
      {pins.map((message) => (
        <MessageLinkRow
          key={message.id}
          message={message}
          onPress={() => onPick(message.id)}
          action={
            canEdit && (
              <IconButton
                icon={PinOff}
                label="Unpin"
                color="muted"
                size={18}
                isDisabled={isOffline}
                onPress={() => void togglePin(client, message)}
              />
            )
          }
        />
      ))}
      {query.isError && <PageStatus query={query} failureMessage="Earlier pins didn't load." />}
    </>
  );
}

interface PinnedSheetProps {
  sessionId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** The session's pinned messages. */
export function PinnedSheet({ sessionId, isOpen, onClose }: PinnedSheetProps) {
  const openMessage = useOpenMessage(sessionId);
  const pickedIdRef = useRef<string>(undefined);

  function handlePick(messageId: string) {
    pickedIdRef.current = messageId;
    onClose();
  }

  function handleClosed() {
    if (pickedIdRef.current) openMessage(pickedIdRef.current);
    pickedIdRef.current = undefined;
  }

  return (
    <Sheet title="Pinned messages" isOpen={isOpen} onClose={onClose} onClosed={handleClosed}>
      <PinnedList sessionId={sessionId} onPick={handlePick} />
    </Sheet>
  );
}
