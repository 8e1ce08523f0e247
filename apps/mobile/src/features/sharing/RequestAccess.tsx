import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import CircleX from "lucide-react-native/icons/circle-x";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useState } from "react";

import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { cancelAccessRequest } from "../../client/mutations/sharing";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { LoadState } from "../../ui/LoadState";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { showError } from "../../ui/overlays/showError";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { LEVELS, type Level } from "../people/levels";
import { RequestAccessForm } from "./RequestAccessForm";
import { useOwnRequest } from "./useAccessRequests";

function CancelRequestButton({ sessionId }: { sessionId: string }) {
  const client = useClient();
  const isOffline = useIsOffline();
  const mutation = useMutation({
    mutationFn: () => cancelAccessRequest(client, sessionId),
    onError: showError,
  });
  return (
    <Button
      variant="plainDanger"
      label="Cancel request"
      isDisabled={isOffline}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate()}
    />
  );
}

/** Without `currentLevel`, it replaces the screen of a session that the user cannot access. */
export function RequestAccess({
  sessionId,
  currentLevel,
}: {
  sessionId: string;
  currentLevel?: Level;
}) {
  const navigation = useNavigation();
  const query = useOwnRequest(sessionId);
  const [dismissedRequestId, setDismissedRequestId] = useState<string>();
  const request = query.data;

  // An approved request is obsolete here: its grant was revoked, or its `level` is insufficient.
  if (
    request === null ||
    request?.state === "approved" ||
    (request && request.id === dismissedRequestId)
  ) {
    return <RequestAccessForm sessionId={sessionId} currentLevel={currentLevel} />;
  }

  return (
    <Screen>
      <ScreenHeader title="Request access" />
      <OfflineBanner detail="Reconnect to see the answer." />
      {request === undefined && <LoadState query={query} />}
      {request?.state === "pending" && (
        <EmptyState
          icon={Hourglass}
          tone="warning"
          title="Request sent"
          message={`You asked for ${LEVELS[request.level].label} access. You'll get a notification when the owner answers.`}
          action={{ label: "Done", onPress: () => navigation.goBack() }}
        >
          <CancelRequestButton sessionId={sessionId} />
        </EmptyState>
      )}
      {request?.state === "denied" && (
        <EmptyState
          icon={CircleX}
          tone="danger"
          title="Request denied"
          message={`The owner didn't give you ${LEVELS[request.level].label} access. You can ask again, with a note.`}
          action={{ label: "Ask again", onPress: () => setDismissedRequestId(request.id) }}
        />
      )}
    </Screen>
  );
}
