import { useNavigation } from "@react-navigation/native";
import Copy from "lucide-react-native/icons/copy";
import Link from "lucide-react-native/icons/link";
import MailPlus from "lucide-react-native/icons/mail-plus";
import Pencil from "lucide-react-native/icons/pencil";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { StyleSheet, View } from "react-native";

import { useClient } from "../../client/hooks/useClient";
import { COMPACT_FONT_SCALE, spacing } from "../../theme/tokens";
import { Avatar } from "../../ui/Avatar";
import { Button } from "../../ui/Button";
import { copyToClipboard } from "../../ui/copyToClipboard";
import { IconButton } from "../../ui/IconButton";
import { showActionSheet } from "../../ui/overlays/showActionSheet";
import { Text } from "../../ui/Text";
import { promptRenameAccount, confirmRotateInviteCode } from "./accountActions";
import { buildJoinUrl, describeAccount, formatInviteCode } from "./accountText";
import type { Account } from "./useAccounts";
import { useShareInvitation } from "./useShareInvitation";

interface AccountSummaryProps {
  account: Account;
  canManage: boolean;
}

function InviteButtons({ account, canManage }: AccountSummaryProps) {
  const navigation = useNavigation();
  const client = useClient();
  const shareInvitation = useShareInvitation(account);
  const { id: accountId, inviteCode } = account;
  if (!inviteCode || !shareInvitation) {
    return (
      <Text variant="secondary" color="muted">
        To invite someone or change a team, ask an admin.
      </Text>
    );
  }

  const showCodeActions = () =>
    showActionSheet({
      title: "Invite code",
      actions: [
        {
          label: "Copy code",
          description: "Anyone with the code or the link can join.",
          icon: Copy,
          onPress: () => copyToClipboard(inviteCode, "Invite code copied"),
        },
        {
          label: "Copy link",
          icon: Link,
          onPress: () => copyToClipboard(buildJoinUrl(client.serverUrl, inviteCode), "Link copied"),
        },
        {
          label: "Replace code and link",
          icon: RefreshCw,
          isDisabled: !canManage,
          onPress: () => confirmRotateInviteCode(client, accountId),
        },
      ],
    });

  return (
    <View style={styles.buttons}>
      <Button
        icon={MailPlus}
        label="Invite by email"
        isDisabled={!canManage}
        onPress={() => navigation.navigate("Invite", { accountId })}
      />
      <View style={styles.buttonRow}>
        <Button
          variant="secondary"
          size="small"
          icon={Link}
          label="Share link"
          onPress={shareInvitation}
          style={styles.halfButton}
        />
        <Button
          variant="secondary"
          size="small"
          icon={Copy}
          label={formatInviteCode(inviteCode)}
          accessibilityLabel={`Invite code ${formatInviteCode(inviteCode)}`}
          onPress={showCodeActions}
          style={styles.halfButton}
        />
      </View>
    </View>
  );
}

/** The account's name and, for an admin, the ways to invite. */
export function AccountSummary({ account, canManage }: AccountSummaryProps) {
  const client = useClient();
  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <Avatar id={account.id} name={account.name} size={56} initialCount={1} />
        <View style={styles.fill}>
          <Text
            role="heading"
            variant="title"
            numberOfLines={3}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {account.name}
          </Text>
          <Text variant="secondary" color="muted">
            {describeAccount(account)}
          </Text>
        </View>
        {canManage && (
          <IconButton
            icon={Pencil}
            label="Rename account"
            size={20}
            color="secondary"
            onPress={() => void promptRenameAccount(client, account)}
          />
        )}
      </View>
      <InviteButtons account={account} canManage={canManage} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  fill: { flex: 1 },
  buttons: { gap: spacing.sm },
  // The buttons stack when large text makes them wider than the row.
  buttonRow: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  halfButton: { flexGrow: 1, minWidth: "45%" },
});
