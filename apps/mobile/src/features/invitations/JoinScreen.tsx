import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import Link2Off from "lucide-react-native/icons/link-2-off";

import { getErrorMessage, hasStatus } from "../../api/errors";
import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { joinAccount } from "../../client/mutations/accounts";
import { isolateName, pluralize } from "../../lib/text";
import { playHaptic } from "../../platform/haptics";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { LoadState } from "../../ui/LoadState";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { showError } from "../../ui/overlays/showError";
import { showToast } from "../../ui/overlays/showToast";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { InvitationOffer } from "./InvitationOffer";
import { useAccountPreview } from "./useInvitations";
import { useOpenTarget } from "./useOpenTarget";

function JoinContent({ inviteCode }: { inviteCode: string }) {
  const navigation = useNavigation();
  const client = useClient();
  const isOffline = useIsOffline();
  const openTarget = useOpenTarget();
  const query = useAccountPreview(inviteCode);
  const account = query.data;

  const joining = useMutation({
    mutationFn: () => joinAccount(client, inviteCode),
    onSuccess({ id, name }) {
      playHaptic("success");
      showToast({ tone: "success", message: `You're in ${isolateName(name)}` });
      if (navigation.isFocused()) openTarget({ accountId: id });
    },
    onError: showError,
  });

  if (hasStatus(query.error, 422) || hasStatus(query.error, 429)) {
    const isReplaced = hasStatus(query.error, 422);
    return (
      <EmptyState
        icon={Link2Off}
        tone="neutral"
        title={isReplaced ? "This link no longer works" : "This link can't be opened now"}
        message={
          isReplaced
            ? "Ask an admin of the account for the current link."
            : getErrorMessage(query.error)
        }
        action={{ label: "Go back", onPress: () => navigation.goBack() }}
      />
    );
  }
  if (!account) return <LoadState query={query} offlineMessage="Connect to open this link." />;

  return (
    <InvitationOffer
      target={account}
      heading={account.isMember ? "You're already in" : "You're invited to join"}
      details={[pluralize(account.memberCount, "member")]}
      explanation={
        account.isMember
          ? "There's nothing to accept."
          : "Members will see your name and email address. You'll see the sessions that they share with you."
      }
    >
      <Button
        label={account.isMember ? "Open" : "Join"}
        isLoading={joining.isPending}
        isDisabled={isOffline}
        onPress={() => joining.mutate()}
      />
      {!account.isMember && (
        <Button variant="plain" label="Not now" onPress={() => navigation.goBack()} />
      )}
    </InvitationOffer>
  );
}

/** Opened by a join link. It asks first, because joining changes where new sessions go. */
export function JoinScreen({ route }: StaticScreenProps<{ inviteCode: string }>) {
  return (
    <Screen>
      <ScreenHeader title="Invitation" />
      <OfflineBanner detail="Connect to join." />
      <JoinContent inviteCode={route.params.inviteCode} />
    </Screen>
  );
}
