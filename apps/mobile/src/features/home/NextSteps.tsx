import { useNavigation } from "@react-navigation/native";
import FileUp from "lucide-react-native/icons/file-up";
import MailPlus from "lucide-react-native/icons/mail-plus";
import X from "lucide-react-native/icons/x";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { useClient } from "../../client/hooks/useClient";
import { spacing } from "../../theme/tokens";
import { Card } from "../../ui/Card";
import { IconButton } from "../../ui/IconButton";
import { IconTile } from "../../ui/IconTile";
import { ListRow } from "../../ui/ListRow";
import { SectionHeader } from "../../ui/SectionHeader";
import { promptNewCompany } from "../accounts/accountActions";
import { useCurrentAccount, type Account } from "../accounts/useAccounts";
import { useSentInvitations } from "../accounts/useSentInvitations";
import { useReceivedInvitations } from "../invitations/useInvitations";
import { dismissSteps, useAreStepsDismissed } from "./dismissedSteps";

interface StepCardProps {
  account: Account;
  hasInviteStep: boolean;
}

function StepCard({ account, hasInviteStep }: StepCardProps) {
  const navigation = useNavigation();
  const client = useClient();
  const hasSessions = useStore(
    client.sessions.store,
    ({ sessions }) => Object.keys(sessions).length > 0,
  );
  const hasImportStep = useStore(
    client.sessions.store,
    ({ sessions }) =>
      !Object.values(sessions).some(
        ({ accountId, taskCount }) => accountId === account.id && taskCount > 0,
      ),
  );
  if (!hasInviteStep && !hasImportStep) return null;
  // Existing sessions would stay behind in the personal account, so their owner invites to that.
  const needsCompany = account.isPersonal && !hasSessions;

  async function openInviteScreen() {
    const accountId = needsCompany ? await promptNewCompany(client) : account.id;
    if (accountId) navigation.navigate("Invite", { accountId });
  }

  return (
    <Card style={styles.card}>
      <SectionHeader
        title="Next steps"
        action={
          <IconButton
            icon={X}
            label="Dismiss next steps"
            size={18}
            color="muted"
            onPress={() => dismissSteps(account.id)}
          />
        }
      />
      {hasInviteStep && (
        <ListRow
          title="Bring in your team"
          subtitle={
            needsCompany ? "Name your company, then invite" : `Invite them to ${account.name}`
          }
          leading={<IconTile icon={MailPlus} tone="accent" />}
          hasChevron
          onPress={() => void openInviteScreen()}
        />
      )}
      {hasImportStep && (
        <ListRow
          title="Import your tasks"
          subtitle="Trello, Asana, Todoist or Excel"
          leading={<IconTile icon={FileUp} tone="success" />}
          hasChevron
          onPress={() => navigation.navigate("Import", {})}
        />
      )}
    </Card>
  );
}

/** Only an account with one member needs its invitations loaded. */
function SoleMemberStepCard({ account }: { account: Account }) {
  const { data: invitations } = useSentInvitations({ accountId: account.id });
  return <StepCard account={account} hasInviteStep={invitations?.length === 0} />;
}

/**
 * What an admin has yet to do in the current account. Inviting is done with the first invitation
 * or second member, and importing with the first task. A guest of other accounts gets no steps,
 * nor does a user with a pending invitation, whose company may already exist.
 */
export function NextSteps() {
  const account = useCurrentAccount();
  const isDismissed = useAreStepsDismissed(account?.id ?? "");
  const hasOnlyOtherSessions = useStore(useClient().sessions.store, ({ sessions }) => {
    const accountIds = Object.values(sessions).map(({ accountId }) => accountId);
    return accountIds.length > 0 && !accountIds.includes(account?.id ?? "");
  });
  const isInvited = Boolean(useReceivedInvitations().data?.length);
  const isGuest = account?.isPersonal && (hasOnlyOtherSessions || isInvited);
  if (account?.role !== "admin" || isDismissed || isGuest) return null;
  if (account.memberCount === 1) return <SoleMemberStepCard account={account} />;
  return <StepCard account={account} hasInviteStep={false} />;
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    marginTop: spacing.sm,
    marginHorizontal: spacing.gutter,
    padding: 0,
    paddingBottom: spacing.xs,
  },
});
