import { useNavigation } from "@react-navigation/native";
import Building2 from "lucide-react-native/icons/building-2";
import Users from "lucide-react-native/icons/users";

import { useIsOffline } from "../../client/hooks/useClient";
import { Banner } from "../../ui/Banner";
import { ChipRow } from "../../ui/ChipRow";
import { EmptyState } from "../../ui/EmptyState";
import { LoadState } from "../../ui/LoadState";
import { showError } from "../../ui/overlays/showError";
import { SelectChip } from "../../ui/SelectChip";
import { useAccounts } from "../accounts/useAccounts";
import { OverviewList } from "./OverviewList";
import { useOverview } from "./useOverview";

const ALL_ACCOUNTS = "all";

interface TeamOverviewProps {
  /** Undefined, or an account that the user has left, means every account. */
  accountId: string | undefined;
  onChangeAccount: (accountId: string | undefined) => void;
}

/** The Team side of My Tasks: totals, each person's load and each session's progress. */
export function TeamOverview({ accountId, onChangeAccount }: TeamOverviewProps) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const accounts = useAccounts().data ?? [];
  const account = accounts.find(({ id }) => id === accountId);
  const query = useOverview(account?.id);

  function renderContent() {
    if (!query.data) return <LoadState query={query} />;
    if (query.data.sessionCount === 0) {
      return (
        <EmptyState
          icon={Users}
          title={account ? `No tasks in ${account.name} yet` : "No team tasks yet"}
          message="Add tasks to a session to see what is late and who has too much."
          action={{
            label: "Go to Sessions",
            onPress: () => navigation.navigate("Home", { screen: "Sessions" }),
          }}
        />
      );
    }
    return (
      <OverviewList
        overview={query.data}
        accountId={account?.id}
        onRefresh={() => query.refetch({ throwOnError: true }).catch(showError)}
      />
    );
  }

  return (
    <>
      {accounts.length > 1 && (
        <ChipRow>
          <SelectChip
            label="Show tasks from"
            icon={Building2}
            options={[
              { value: ALL_ACCOUNTS, label: "All accounts" },
              ...accounts.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={account?.id ?? ALL_ACCOUNTS}
            onChange={(value) => onChangeAccount(value === ALL_ACCOUNTS ? undefined : value)}
          />
        </ChipRow>
      )}
      {query.isRefetchError && !isOffline && (
        <Banner
          message="These numbers may be out of date."
          action={{ label: "Retry", onPress: () => void query.refetch() }}
        />
      )}
      {renderContent()}
    </>
  );
}
