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
import { useCurrentAccount, type Account } from "../accounts/useAccounts";
import { useSentInvitations } from "../accounts/useSentInvitations";
import { dismissSteps, useAreStepsDismissed } from "./dismissedSteps";

interface StepCardProps {
  account: Account;
  hasInviteStep: boolean;
}

function StepCard({ account, hasInviteStep }: StepCardProps) {
  const navigation = useNavigation();
  const hasImportStep = useStore(
    useClient().sessions.store,
    ({ sessions }) =>
      !Object.values(sessions).some(
        ({ accountId, taskCount }) => accountId === account.id && taskCount > 0,
      ),
  );
  if (!hasInviteStep && !hasImportStep) return null;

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
          subtitle={`Invite them to ${account.name}`}
          leading={<IconTile icon={MailPlus} tone="accent" />}
          hasChevron
          onPress={() => navigation.navigate("Invite", { accountId: account.id })}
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
 * or second member, and importing with the first task.
 */
export function NextSteps() {
  const account = useCurrentAccount();
  const isDismissed = useAreStepsDismissed(account?.id ?? "");
  if (account?.role !== "admin" || isDismissed) return null;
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
