import Archive from "lucide-react-native/icons/archive";

import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { usePermissions } from "../../client/hooks/useSession";
import { Banner } from "../../ui/Banner";
import { setSessionArchived } from "../sessions/sessionActions";

export function ArchivedBanner({ sessionId }: { sessionId: string }) {
  const client = useClient();
  const isOffline = useIsOffline();
  const { isOwner } = usePermissions(sessionId);
  const unarchiveAction = {
    label: "Unarchive",
    onPress: () => void setSessionArchived(client, sessionId, false),
  };
  return (
    <Banner
      tone="neutral"
      icon={Archive}
      message="This session is archived and read-only."
      action={isOwner && !isOffline ? unarchiveAction : undefined}
    />
  );
}
