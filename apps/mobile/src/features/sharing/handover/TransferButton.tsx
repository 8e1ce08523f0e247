import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";

import { useClient, useIsOffline } from "../../../client/hooks/useClient";
import { IconButton } from "../../../ui/IconButton";
import { confirmTransfer } from "./confirmTransfer";

export function TransferButton({ sessionId }: { sessionId: string }) {
  const client = useClient();
  const isOffline = useIsOffline();
  return (
    <IconButton
      icon={ArrowLeftRight}
      label="Transfer ownership"
      color="accent"
      isDisabled={isOffline}
      onPress={() => void confirmTransfer(client, sessionId)}
    />
  );
}
