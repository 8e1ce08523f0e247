import KeyRound from "lucide-react-native/icons/key-round";
import { ScrollView } from "react-native";

import { useSessionValue } from "../../client/hooks/useSession";
import { EmptyState } from "../../ui/EmptyState";
import { LoadState } from "../../ui/LoadState";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { SectionHeader } from "../../ui/SectionHeader";
import { TapGuard } from "../../ui/TapGuard";
import { useBottomInset } from "../../ui/useBottomInset";
import { AccessRequestCard } from "./AccessRequestCard";
import { usePendingRequests, type PendingRequest } from "./useAccessRequests";

function SessionRequests({
  sessionId,
  requests,
}: {
  sessionId: string;
  requests: PendingRequest[];
}) {
  const name = useSessionValue(sessionId, (session) => session?.name ?? "Session");
  return (
    <>
      <SectionHeader title={name} count={requests.length} />
      {requests.map((request) => (
        <AccessRequestCard key={request.id} request={request} />
      ))}
    </>
  );
}

function RequestList({ requests }: { requests: PendingRequest[] }) {
  const paddingBottom = useBottomInset();
  if (requests.length === 0) {
    return (
      <EmptyState
        icon={KeyRound}
        title="No requests waiting"
        message="When someone opens a link to one of your sessions and asks for access, you decide here."
      />
    );
  }
  const sessionIds = [...new Set(requests.map(({ sessionId }) => sessionId))];
  return (
    <ScrollView contentContainerStyle={{ paddingBottom }}>
      <TapGuard layoutKey={requests.map(({ id }) => id).join()}>
        {sessionIds.map((sessionId) => (
          <SessionRequests
            key={sessionId}
            sessionId={sessionId}
            requests={requests.filter((request) => request.sessionId === sessionId)}
          />
        ))}
      </TapGuard>
    </ScrollView>
  );
}

/** The pending requests for the user's sessions. */
export function AccessRequestsScreen() {
  const requests = usePendingRequests();
  return (
    <Screen>
      <ScreenHeader title="Access requests" />
      <OfflineBanner detail="Reconnect to decide." />
      {requests.data ? <RequestList requests={requests.data} /> : <LoadState query={requests} />}
    </Screen>
  );
}
