import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import MailQuestion from "lucide-react-native/icons/mail-question-mark";
import MailX from "lucide-react-native/icons/mail-x";

import { hasStatus } from "../../api/errors";
import { useClient, useIsOffline, useMe } from "../../client/hooks/useClient";
import { acceptInvitation, declineInvitation } from "../../client/mutations/invitations";
import { isolateName } from "../../lib/text";
import { playHaptic } from "../../platform/haptics";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { LoadState } from "../../ui/LoadState";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { showError } from "../../ui/overlays/showError";
import { showToast } from "../../ui/overlays/showToast";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { useSignOut } from "../auth/useSignOut";
import { setPendingLink } from "../links/pendingLinkStore";
import { LEVELS } from "../people/levels";
import { InvitationOffer } from "./InvitationOffer";
import { useInvitation, type ReceivedInvitation } from "./useInvitations";
import { useOpenTarget } from "./useOpenTarget";

function OtherAddress({ invitationId }: { invitationId: string }) {
  const { serverUrl } = useClient();
  const { email } = useMe();
  const { signOutAndRun } = useSignOut();
  const keepLink = () =>
    setPendingLink({ destination: null, invitation: { invitationId }, serverUrl });
  return (
    <EmptyState
      icon={MailQuestion}
      tone="warning"
      title="This invitation is for another address"
      message={`You're signed in as ${email}. Sign in with the address that got the email, or ask the sender to invite this one.`}
      action={{ label: "Use another address", onPress: () => void signOutAndRun(keepLink) }}
    />
  );
}

function EndedInvitation({ title, message }: { title: string; message: string }) {
  const navigation = useNavigation();
  const openSessions = () => navigation.navigate("Home", { screen: "Sessions" }, { pop: true });
  return (
    <EmptyState
      icon={MailX}
      tone="neutral"
      title={title}
      message={message}
      action={{ label: "Go to Sessions", onPress: openSessions }}
    />
  );
}

function OpenInvitation({ invitation }: { invitation: ReceivedInvitation }) {
  const navigation = useNavigation();
  const client = useClient();
  const isOffline = useIsOffline();
  const openTarget = useOpenTarget();
  const { id, name, level, senderName, senderEmail } = invitation;

  const accepting = useMutation({
    mutationFn: () => acceptInvitation(client, id),
    onSuccess() {
      playHaptic("success");
      // A session opens at its chat, whose message input a toast would cover.
      if (!level) showToast({ tone: "success", message: `You're in ${isolateName(name)}` });
      if (navigation.isFocused()) openTarget(invitation);
    },
    onError: showError,
  });
  const declining = useMutation({
    mutationFn: () => declineInvitation(client, id),
    onSuccess() {
      showToast({ message: "Invitation declined" });
      if (navigation.isFocused()) navigation.goBack();
    },
    onError: showError,
  });

  async function confirmDecline() {
    const isConfirmed = await confirmAction({
      title: "Decline this invitation?",
      message: "The sender sees that you declined. To join later, you'll need a new invitation.",
      confirmLabel: "Decline invitation",
      isDestructive: true,
    });
    if (isConfirmed) declining.mutate();
  }

  const isAccepted = invitation.state === "accepted" && !accepting.isPending;
  return (
    <InvitationOffer
      target={{ id: invitation.sessionId ?? invitation.accountId ?? id, name }}
      heading={isAccepted ? "You've joined" : `You're invited to ${level ? "the session" : "join"}`}
      details={[
        `From ${isolateName(senderName || senderEmail)}`,
        ...(senderName ? [senderEmail] : []),
      ]}
      explanation={
        level
          ? `You'll have ${LEVELS[level].label} access. People in the session will see your name and what you post.`
          : "Members will see your name and email address. You'll see the sessions that they share with you."
      }
    >
      <Button
        label={isAccepted ? "Open" : "Accept"}
        isLoading={accepting.isPending}
        isDisabled={isOffline || declining.isPending}
        onPress={() => accepting.mutate()}
      />
      {!isAccepted && (
        <Button
          variant="plain"
          label="Decline"
          isLoading={declining.isPending}
          isDisabled={isOffline || accepting.isPending}
          onPress={() => void confirmDecline()}
        />
      )}
    </InvitationOffer>
  );
}

function InvitationContent({ invitationId }: { invitationId: string }) {
  const query = useInvitation(invitationId);
  const invitation = query.data;

  if (hasStatus(query.error, 403)) return <OtherAddress invitationId={invitationId} />;
  if (hasStatus(query.error, 404)) {
    const message = "It was withdrawn, or its sender can no longer invite. Ask for a new one.";
    return <EndedInvitation title="This invitation has ended" message={message} />;
  }
  if (!invitation) {
    return <LoadState query={query} offlineMessage="Connect to see this invitation." />;
  }
  if (invitation.state === "expired" || invitation.state === "declined") {
    const isExpired = invitation.state === "expired";
    return (
      <EndedInvitation
        title={isExpired ? "This invitation has expired" : "You declined this invitation"}
        message={`To join, ask ${invitation.senderEmail} to send it again.`}
      />
    );
  }
  return <OpenInvitation invitation={invitation} />;
}

/** A received invitation, opened from its mailed link or from the Session List. */
export function InvitationScreen({ route }: StaticScreenProps<{ invitationId: string }>) {
  const { invitationId } = route.params;
  return (
    <Screen>
      <ScreenHeader title="Invitation" />
      <OfflineBanner detail="Connect to answer." />
      <InvitationContent key={invitationId} invitationId={invitationId} />
    </Screen>
  );
}
