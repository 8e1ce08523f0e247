import { useNavigation } from "@react-navigation/native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import LogOut from "lucide-react-native/icons/log-out";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import Tags from "lucide-react-native/icons/tags";
import Users from "lucide-react-native/icons/users";
import { StyleSheet } from "react-native";

import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { matchesQuery, pluralize } from "../../lib/text";
import { spacing } from "../../theme/tokens";
import { Button } from "../../ui/Button";
import { Divider } from "../../ui/Divider";
import { EmptyState } from "../../ui/EmptyState";
import { IconButton } from "../../ui/IconButton";
import { IconTile } from "../../ui/IconTile";
import { ListRow } from "../../ui/ListRow";
import { RecyclerList } from "../../ui/RecyclerList";
import { SectionHeader } from "../../ui/SectionHeader";
import { Text } from "../../ui/Text";
import { useBottomInset } from "../../ui/useBottomInset";
import { AccountSummary } from "./AccountSummary";
import { InvitedList } from "./InvitedList";
import { showMemberActions } from "./memberActions";
import { MemberRow } from "./MemberRow";
import { promptNewTeam } from "./teamActions";
import type { Account, Member, Team } from "./useAccounts";

interface TeamSectionProps {
  accountId: string;
  teams: Team[];
  canManage: boolean;
}

function TeamSection({ accountId, teams, canManage }: TeamSectionProps) {
  const navigation = useNavigation();
  const client = useClient();

  async function openNewTeam() {
    const teamId = await promptNewTeam(client, accountId);
    if (teamId) navigation.navigate("Team", { accountId, teamId });
  }

  return (
    <>
      <SectionHeader
        title="Teams"
        count={teams.length || undefined}
        action={
          canManage && (
            <Button
              variant="plain"
              size="small"
              icon={Plus}
              label="New team"
              onPress={() => void openNewTeam()}
            />
          )
        }
      />
      {teams.map((team) => (
        <ListRow
          key={team.id}
          title={team.name}
          subtitle={pluralize(team.memberIds.length, "person", "people")}
          leading={<IconTile icon={Users} tone="neutral" />}
          hasChevron
          onPress={() => navigation.navigate("Team", { accountId, teamId: team.id })}
        />
      ))}
      {teams.length === 0 && (
        <Text variant="secondary" color="muted" style={styles.hint}>
          No teams yet. A team lets you share a session with several people at once.
        </Text>
      )}
    </>
  );
}

interface AccountDirectoryProps {
  account: Account;
  members: Member[];
  teams: Team[];
  /** While set, the list shows only the members whose name or address matches. */
  searchText: string | null;
}

export function AccountDirectory({ account, members, teams, searchText }: AccountDirectoryProps) {
  const navigation = useNavigation();
  const client = useClient();
  const isOffline = useIsOffline();
  const bottomInset = useBottomInset();
  const canManage = account.role === "admin" && !isOffline;
  const isSearching = searchText !== null;

  function manageMember(member: Member) {
    showMemberActions(client, account, member, () =>
      navigation.navigate("RemoveMember", { accountId: account.id, userId: member.id }),
    );
  }

  const header = (
    <>
      <AccountSummary account={account} canManage={canManage} />
      {account.role === "admin" && <InvitedList target={{ accountId: account.id }} teams={teams} />}
      <TeamSection accountId={account.id} teams={teams} canManage={canManage} />
      <SectionHeader title="Members" count={members.length} />
    </>
  );
  const footer = (
    <>
      <Divider style={styles.divider} />
      <ListRow
        icon={Tags}
        title="Labels"
        hasChevron
        onPress={() => navigation.navigate("Labels", { accountId: account.id })}
      />
      {!account.isPersonal && (
        <ListRow
          icon={LogOut}
          title="Leave account"
          isDestructive
          isDisabled={isOffline}
          onPress={() => navigation.navigate("LeaveAccount", { accountId: account.id })}
        />
      )}
    </>
  );

  return (
    <RecyclerList
      data={
        isSearching
          ? members.filter(({ displayName, email }) =>
              matchesQuery(`${displayName} ${email}`, searchText),
            )
          : members
      }
      keyExtractor={({ id }) => id}
      renderItem={({ item: member }) => (
        <MemberRow
          member={member}
          control={
            canManage &&
            !member.isPermanent && (
              <IconButton
                icon={Ellipsis}
                label={`Manage ${member.displayName}`}
                color="muted"
                onPress={() => manageMember(member)}
              />
            )
          }
        />
      )}
      ListHeaderComponent={isSearching ? null : header}
      ListFooterComponent={isSearching ? null : footer}
      ListEmptyComponent={
        <EmptyState icon={SearchX} title="No one by that name" message="Try part of the name." />
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset + spacing.lg }}
    />
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.gutter },
  divider: { marginVertical: spacing.sm },
});
