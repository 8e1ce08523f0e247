import { useNavigation } from "@react-navigation/native";
import Building from "lucide-react-native/icons/building";
import Check from "lucide-react-native/icons/check";
import LogIn from "lucide-react-native/icons/log-in";
import Trash from "lucide-react-native/icons/trash";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { ScrollView, View } from "react-native";

import { useClient, useIsOffline, useMe } from "../../client/hooks/useClient";
import { createStyles } from "../../theme/createStyles";
import { COMPACT_FONT_SCALE } from "../../theme/tokens";
import { Avatar } from "../../ui/Avatar";
import { Icon } from "../../ui/Icon";
import { ListRow } from "../../ui/ListRow";
import { ListSkeleton } from "../../ui/ListSkeleton";
import { LoadState } from "../../ui/LoadState";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { Text } from "../../ui/Text";
import { promptJoinAccount, promptNewCompany, selectAccount } from "./accountActions";
import { describeAccount } from "./accountText";
import { useAccounts, useCurrentAccount } from "./useAccounts";

/** `closeAndRun` runs its action after the drawer has closed. */
export function AccountDrawer({ closeAndRun }: { closeAndRun: (action: () => void) => void }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const client = useClient();
  const { accountId, email } = useMe();
  const isOffline = useIsOffline();
  const accounts = useAccounts();
  const isAdmin = useCurrentAccount()?.role === "admin";

  async function createCompany() {
    const companyId = await promptNewCompany(client);
    if (companyId) navigation.navigate("Account", { accountId: companyId });
  }

  return (
    <>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="title"
          color="onHeader"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          Accounts
        </Text>
        <Text
          variant="secondary"
          color="onHeaderMuted"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {email}
        </Text>
      </View>
      <OfflineBanner detail="Switching is paused." />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.list}>
          {accounts.data?.map((account) => {
            const isCurrent = account.id === accountId;
            return (
              <View key={account.id} style={[styles.account, isCurrent && styles.currentAccount]}>
                <ListRow
                  role="radio"
                  aria-checked={isCurrent}
                  title={account.name}
                  subtitle={describeAccount(account)}
                  leading={
                    <Avatar id={account.id} name={account.name} size={44} initialCount={1} />
                  }
                  trailing={isCurrent && <Icon icon={Check} color="accent" />}
                  isDisabled={isOffline && !isCurrent}
                  onPress={() => closeAndRun(() => void selectAccount(client, account))}
                />
              </View>
            );
          }) ?? <LoadState query={accounts} skeleton={<ListSkeleton rowCount={2} />} />}
          {accounts.data && (
            <Text variant="secondary" color="muted" style={styles.hint}>
              {accounts.data.length > 1
                ? "New sessions go to the selected account. Your list still shows sessions from every account."
                : "To work together, create a company and invite your team, or join theirs with a code."}
            </Text>
          )}
        </View>
        <View style={styles.footer}>
          {isAdmin && (
            <ListRow
              icon={UserPlus}
              title="Invite people"
              isDisabled={isOffline}
              onPress={() => closeAndRun(() => navigation.navigate("Invite", { accountId }))}
            />
          )}
          <ListRow
            icon={Building}
            title="Create a company"
            isDisabled={isOffline}
            onPress={() => closeAndRun(() => void createCompany())}
          />
          <ListRow
            icon={LogIn}
            title="Join an account"
            isDisabled={isOffline}
            onPress={() => closeAndRun(() => void promptJoinAccount(client))}
          />
          <ListRow
            icon={Users}
            title="Account and Teams"
            onPress={() => closeAndRun(() => navigation.navigate("Account", { accountId }))}
          />
          <ListRow
            icon={Trash}
            title="Trash"
            onPress={() => closeAndRun(() => navigation.navigate("Trash"))}
          />
        </View>
      </ScrollView>
    </>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  header: {
    gap: 2,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    backgroundColor: colors.header,
  },
  content: { flexGrow: 1 },
  list: { flexGrow: 1, gap: spacing.xs, padding: spacing.sm },
  account: { overflow: "hidden", borderRadius: radius.card },
  currentAccount: { backgroundColor: colors.selected },
  hint: { padding: spacing.sm },
  footer: { paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
