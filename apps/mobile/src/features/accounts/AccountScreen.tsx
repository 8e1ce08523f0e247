import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import Search from "lucide-react-native/icons/search";
import UserX from "lucide-react-native/icons/user-x";
import { useState } from "react";

import { useClient } from "../../client/hooks/useClient";
import { refetchAccounts } from "../../client/mutations/accounts";
import { EmptyState } from "../../ui/EmptyState";
import { IconButton } from "../../ui/IconButton";
import { LoadState } from "../../ui/LoadState";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { MAX_UNSEARCHABLE_COUNT } from "../../ui/overlays/pickOption";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { SearchField } from "../../ui/SearchField";
import { useAndroidBack } from "../../ui/useAndroidBack";
import { AccountDirectory } from "./AccountDirectory";
import { useAccount, useAccounts, useMembers, useTeams } from "./useAccounts";

/** An account's members and teams. */
export function AccountScreen({ route }: StaticScreenProps<{ accountId: string }>) {
  const { accountId } = route.params;
  const navigation = useNavigation();
  const client = useClient();
  const accounts = useAccounts();
  const account = useAccount(accountId);
  const members = useMembers(accountId);
  const teams = useTeams(accountId);
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearchable = (account?.memberCount ?? 0) > MAX_UNSEARCHABLE_COUNT;

  useAndroidBack(() => setSearchText(null), searchText !== null);

  function renderContent() {
    if (accounts.data && !account) {
      return (
        <EmptyState
          icon={UserX}
          tone="neutral"
          title="You're not in this account"
          message="To join it, ask one of its admins for the invite code."
          action={{ label: "Go back", onPress: () => navigation.goBack() }}
        />
      );
    }
    if (!account || !members.data || !teams.data) {
      const error = accounts.error ?? members.error ?? teams.error;
      return <LoadState query={{ error, refetch: () => refetchAccounts(client) }} />;
    }
    return (
      <AccountDirectory
        account={account}
        members={members.data}
        teams={teams.data}
        searchText={searchText}
      />
    );
  }

  return (
    <Screen>
      {searchText === null ? (
        <ScreenHeader
          title="Account and Teams"
          actions={
            isSearchable && (
              <IconButton icon={Search} label="Search members" onPress={() => setSearchText("")} />
            )
          }
        />
      ) : (
        <ScreenHeader onBack={() => setSearchText(null)}>
          <SearchField
            autoFocus
            placeholder="Search members"
            value={searchText}
            onChangeText={setSearchText}
          />
        </ScreenHeader>
      )}
      <OfflineBanner />
      {renderContent()}
    </Screen>
  );
}
