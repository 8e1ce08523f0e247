import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import UserMinus from "lucide-react-native/icons/user-minus";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";

import { hasStatus } from "../../api/errors";
import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { refetchAccounts } from "../../client/mutations/accounts";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { IconButton } from "../../ui/IconButton";
import { LoadState } from "../../ui/LoadState";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { showActionSheet } from "../../ui/overlays/showActionSheet";
import { RecyclerList } from "../../ui/RecyclerList";
import { Screen } from "../../ui/Screen";
import { ScreenFooter } from "../../ui/ScreenFooter";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { SectionHeader } from "../../ui/SectionHeader";
import { useBottomInset } from "../../ui/useBottomInset";
import { MemberRow } from "./MemberRow";
import {
  promptAddTeamMembers,
  confirmDeleteTeam,
  confirmRemoveTeamMember,
  promptRenameTeam,
} from "./teamActions";
import { useAccount, useMembers, useTeams, type Member, type Team } from "./useAccounts";

interface TeamMembersProps {
  team: Team;
  accountMembers: Member[];
  canManage: boolean;
}

function TeamMembers({ team, accountMembers, canManage }: TeamMembersProps) {
  const client = useClient();
  const bottomInset = useBottomInset();
  const memberIds = new Set(team.memberIds);
  const members = accountMembers.filter(({ id }) => memberIds.has(id));
  const addAction = {
    label: "Add people",
    icon: UserPlus,
    onPress: () => void promptAddTeamMembers(client, team, accountMembers),
  };

  if (members.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title="No one in this team yet"
        message="People in a team reach every session that is shared with it."
        action={canManage ? addAction : undefined}
      />
    );
  }
  return (
    <>
      <RecyclerList
        data={members}
        keyExtractor={({ id }) => id}
        renderItem={({ item: member }) => (
          <MemberRow
            member={member}
            control={
              canManage && (
                <IconButton
                  icon={UserMinus}
                  label={`Remove ${member.displayName}`}
                  size={20}
                  color="muted"
                  onPress={() => void confirmRemoveTeamMember(client, team, member)}
                />
              )
            }
          />
        )}
        ListHeaderComponent={<SectionHeader title="People" count={members.length} />}
        contentContainerStyle={canManage ? undefined : { paddingBottom: bottomInset }}
      />
      {canManage && (
        <ScreenFooter hasDivider>
          <Button {...addAction} />
        </ScreenFooter>
      )}
    </>
  );
}

export function TeamScreen({ route }: StaticScreenProps<{ accountId: string; teamId: string }>) {
  const { accountId, teamId } = route.params;
  const navigation = useNavigation();
  const client = useClient();
  const isOffline = useIsOffline();
  const account = useAccount(accountId);
  const members = useMembers(accountId);
  const teams = useTeams(accountId);
  const team = teams.data?.find(({ id }) => id === teamId);
  const canManage = account?.role === "admin" && !isOffline;

  async function deleteAndGoBack(target: Team) {
    if ((await confirmDeleteTeam(client, target)) && navigation.isFocused()) navigation.goBack();
  }

  function showTeamActions(target: Team) {
    showActionSheet({
      title: target.name,
      actions: [
        { label: "Rename", icon: Pencil, onPress: () => void promptRenameTeam(client, target) },
        {
          label: "Delete team",
          icon: Trash,
          isDestructive: true,
          onPress: () => void deleteAndGoBack(target),
        },
      ],
    });
  }

  function renderContent() {
    if (hasStatus(teams.error, 404) || (teams.isSuccess && !team)) {
      return (
        <EmptyState
          icon={Users}
          tone="neutral"
          title="This team is gone"
          message="It was deleted, or you're no longer in its account."
          action={{ label: "Go back", onPress: () => navigation.goBack() }}
        />
      );
    }
    if (!team || !members.data) {
      const error = teams.error ?? members.error;
      return <LoadState query={{ error, refetch: () => refetchAccounts(client) }} />;
    }
    return <TeamMembers team={team} accountMembers={members.data} canManage={canManage} />;
  }

  return (
    <Screen>
      <ScreenHeader
        title={team?.name ?? "Team"}
        subtitle={account && `Team in ${account.name}`}
        actions={
          canManage &&
          team && (
            <IconButton
              icon={Ellipsis}
              label="Team actions"
              onPress={() => showTeamActions(team)}
            />
          )
        }
      />
      <OfflineBanner />
      {renderContent()}
    </Screen>
  );
}
