import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import FileDown from "lucide-react-native/icons/file-down";
import LogIn from "lucide-react-native/icons/log-in";
import LogOut from "lucide-react-native/icons/log-out";
import Smartphone from "lucide-react-native/icons/smartphone";
import SunMoon from "lucide-react-native/icons/sun-moon";
import Trash from "lucide-react-native/icons/trash";
import UserRound from "lucide-react-native/icons/user-round";
import { ScrollView, StyleSheet, View } from "react-native";

import appConfig from "../../../app.json";
import { LIMITS } from "../../api/generated/limits";
import { useClient, useIsOffline, useMe } from "../../client/hooks/useClient";
import { updateDisplayName } from "../../client/mutations/profile";
import { setAppearance, useAppearanceStore } from "../../theme/appearanceStore";
import { COMPACT_FONT_SCALE, spacing } from "../../theme/tokens";
import { Avatar } from "../../ui/Avatar";
import { Divider } from "../../ui/Divider";
import { IconTile } from "../../ui/IconTile";
import { ListRow } from "../../ui/ListRow";
import { ListSkeleton } from "../../ui/ListSkeleton";
import { LoadState } from "../../ui/LoadState";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { pickOption } from "../../ui/overlays/pickOption";
import { promptText } from "../../ui/overlays/promptText";
import { Screen } from "../../ui/Screen";
import { SectionHeader } from "../../ui/SectionHeader";
import { TabHeader } from "../../ui/TabHeader";
import { Text } from "../../ui/Text";
import { promptJoinAccount } from "../accounts/accountActions";
import { describeAccount } from "../accounts/accountText";
import { useAccounts } from "../accounts/useAccounts";
import { useSignOut } from "../auth/useSignOut";
import { AvatarEditor } from "../files/AvatarEditor";

const APPEARANCE_OPTIONS = [
  { value: "system", label: "System", description: "Follows your phone's setting" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

function AppearanceRow() {
  const appearance = useAppearanceStore((state) => state.appearance);
  const label = APPEARANCE_OPTIONS.find(({ value }) => value === appearance)?.label;

  async function pickAppearance() {
    const picked = await pickOption({
      title: "Appearance",
      options: APPEARANCE_OPTIONS,
      selected: appearance,
    });
    if (picked) setAppearance(picked);
  }

  return (
    <ListRow
      icon={SunMoon}
      title="Appearance"
      trailing={<Text color="muted">{label}</Text>}
      hasChevron
      onPress={() => void pickAppearance()}
    />
  );
}

function AccountRows() {
  const navigation = useNavigation();
  const accounts = useAccounts();
  if (!accounts.data) {
    return <LoadState query={accounts} skeleton={<ListSkeleton rowCount={1} />} />;
  }
  return accounts.data.map((account) => (
    <ListRow
      key={account.id}
      title={account.name}
      subtitle={describeAccount(account)}
      leading={<Avatar id={account.id} name={account.name} initialCount={1} />}
      hasChevron
      onPress={() => navigation.navigate("Account", { accountId: account.id })}
    />
  ));
}

/** The Profile tab. */
export function ProfileScreen() {
  const navigation = useNavigation();
  const client = useClient();
  const me = useMe();
  const isOffline = useIsOffline();
  const { signOut } = useSignOut();

  async function editName() {
    await promptText({
      title: "Display name",
      message: "People see it on your messages and tasks.",
      label: "Your name",
      initialValue: me.displayName,
      maxLength: LIMITS.displayName,
      inputProps: { autoCapitalize: "words", autoCorrect: false },
      onSubmit: (displayName) => updateDisplayName(client, displayName),
    });
  }

  return (
    <Screen>
      <TabHeader title="Profile" />
      <OfflineBanner />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.identity}>
          <AvatarEditor />
          <View style={styles.names}>
            <Text variant="title" numberOfLines={3} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {me.displayName}
            </Text>
            <Text
              selectable
              variant="secondary"
              color="muted"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {me.email}
            </Text>
          </View>
        </View>

        <SectionHeader title="Settings" />
        <ListRow
          icon={UserRound}
          title="Display name"
          hasChevron
          isDisabled={isOffline}
          onPress={() => void editName()}
        />
        <AppearanceRow />
        <ListRow
          icon={Bell}
          title="Notifications"
          hasChevron
          onPress={() => navigation.navigate("NotificationSettings")}
        />
        <ListRow
          icon={CalendarSync}
          title="Calendar feed"
          hasChevron
          onPress={() => navigation.navigate("CalendarFeed")}
        />
        <ListRow
          icon={Smartphone}
          title="Signed-in phones"
          hasChevron
          onPress={() => navigation.navigate("SignIns")}
        />

        <SectionHeader title="Accounts and teams" />
        <AccountRows />
        <ListRow
          leading={<IconTile icon={LogIn} size={36} />}
          title="Join an account"
          isDisabled={isOffline}
          onPress={() => void promptJoinAccount(client)}
        />

        <Divider style={styles.divider} />
        <ListRow
          icon={FileDown}
          title="Export my data"
          hasChevron
          onPress={() => navigation.navigate("ExportMyData")}
        />
        <ListRow icon={LogOut} title="Sign out" onPress={() => void signOut()} />
        <ListRow
          icon={Trash}
          title="Delete my account"
          isDestructive
          isDisabled={isOffline}
          onPress={() => navigation.navigate("DeleteUser")}
        />
        <Text selectable variant="caption" color="muted" align="center" style={styles.about}>
          {`Threadwork ${appConfig.expo.version} · ${client.serverUrl}`}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  identity: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
  },
  names: { flex: 1, gap: 2 },
  divider: { marginVertical: spacing.sm },
  about: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
