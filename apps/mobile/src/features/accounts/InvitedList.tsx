import { useMutation } from "@tanstack/react-query";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Mail from "lucide-react-native/icons/mail";
import MailWarning from "lucide-react-native/icons/mail-warning";
import MailX from "lucide-react-native/icons/mail-x";
import Send from "lucide-react-native/icons/send";
import { useState } from "react";

import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { resendInvitation, withdrawInvitation } from "../../client/mutations/invitations";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { IconTile } from "../../ui/IconTile";
import { ListRow } from "../../ui/ListRow";
import { reportResult } from "../../ui/overlays/reportResult";
import { showActionSheet } from "../../ui/overlays/showActionSheet";
import { SectionHeader } from "../../ui/SectionHeader";
import { useIsLargeText } from "../../ui/useIsLargeText";
import { describeInvitation } from "./accountText";
import type { Team } from "./useAccounts";
import { useSentInvitations, type Invitation, type InvitationTarget } from "./useSentInvitations";

const COLLAPSED_ROW_COUNT = 5;

interface InvitationRowProps {
  invitation: Invitation;
  teams: Team[];
  canResend: boolean;
}

function InvitationRow({ invitation, teams, canResend }: InvitationRowProps) {
  const client = useClient();
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const { id, email, state, isUndeliverable } = invitation;
  const resending = useMutation({
    mutationFn: () => reportResult(resendInvitation(client, id), `Sent again to ${email}`),
  });

  function showActions() {
    showActionSheet({
      title: email,
      actions: [
        canResend && { label: "Resend", icon: Send, onPress: () => resending.mutate() },
        {
          label: "Withdraw invitation",
          description: "Its link stops working.",
          icon: MailX,
          isDestructive: true,
          onPress: () => reportResult(withdrawInvitation(client, id), "Invitation withdrawn"),
        },
      ],
    });
  }

  // With large text the button would leave no width for the address. The menu has Resend too.
  const hasResendButton = state === "expired" && canResend && !isLargeText;
  return (
    <ListRow
      title={email}
      subtitle={describeInvitation(invitation, teams)}
      leading={
        isUndeliverable ? (
          <IconTile icon={MailWarning} tone="warning" size={36} />
        ) : (
          !isLargeText && <IconTile icon={Mail} size={36} />
        )
      }
      // A row with Resend has no menu button, so the row itself opens the menu.
      onPress={hasResendButton && !isOffline ? showActions : undefined}
      trailingControl={
        !isOffline &&
        (hasResendButton ? (
          <Button
            variant="plain"
            size="small"
            label="Resend"
            accessibilityLabel={`Resend to ${email}`}
            isLoading={resending.isPending}
            onPress={() => resending.mutate()}
          />
        ) : (
          <IconButton
            icon={Ellipsis}
            label={`Manage invitation to ${email}`}
            color="muted"
            onPress={showActions}
          />
        ))
      }
    />
  );
}

interface InvitedListProps {
  target: InvitationTarget;
  teams?: Team[];
  canResend?: boolean;
}

/** The unaccepted invitations of an account or a session. Renders nothing without any. */
export function InvitedList({ target, teams = [], canResend = true }: InvitedListProps) {
  const isOffline = useIsOffline();
  const { data: invitations, isError, refetch } = useSentInvitations(target);
  const [isExpanded, setIsExpanded] = useState(false);

  if (!invitations && isError && !isOffline) {
    const retryButton = (
      <Button variant="plain" size="small" label="Try again" onPress={() => void refetch()} />
    );
    return <SectionHeader title="Couldn't load the invitations" action={retryButton} />;
  }
  if (!invitations?.length) return null;

  const toggleButton = invitations.length > COLLAPSED_ROW_COUNT && (
    <Button
      variant="plain"
      size="small"
      label={isExpanded ? "Show fewer" : "Show all"}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <>
      <SectionHeader title="Invited" count={invitations.length} action={toggleButton} />
      {invitations.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((invitation) => (
        <InvitationRow
          key={invitation.id}
          invitation={invitation}
          teams={teams}
          canResend={canResend}
        />
      ))}
    </>
  );
}
