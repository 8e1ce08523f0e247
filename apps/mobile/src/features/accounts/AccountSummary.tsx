import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share from "lucide-react-native/icons/share";
import { View } from "react-native";

import { useClient } from "../../client/hooks/useClient";
import { createStyles } from "../../theme/createStyles";
import { COMPACT_FONT_SCALE } from "../../theme/tokens";
import { Avatar } from "../../ui/Avatar";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { copyToClipboard } from "../../ui/copyToClipboard";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { promptRenameAccount, confirmRotateInviteCode } from "./accountActions";
import { describeAccount, formatInviteCode } from "./accountText";
import type { Account } from "./useAccounts";
import { useShareInvitation } from "./useShareInvitation";

function copyInviteCode(inviteCode: string): Promise<void> {
  return copyToClipboard(inviteCode, "Invite code copied");
}

/** The account's name and, for an admin, its invite code. */
export function AccountSummary({ account, canManage }: { account: Account; canManage: boolean }) {
  const styles = useStyles();
  const client = useClient();
  const shareInvitation = useShareInvitation(account);
  const { inviteCode } = account;

  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <Avatar id={account.id} name={account.name} size={56} initialCount={1} />
        <View style={styles.fill}>
          <Text role="heading" variant="title" numberOfLines={3}>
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
      {inviteCode && shareInvitation ? (
        <Card style={styles.card}>
          <Text variant="secondary" weight="semibold" color="muted">
            Invite code
          </Text>
          <View style={styles.codeRow}>
            <Text
              selectable
              variant="title"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={[styles.fill, styles.code]}
            >
              {formatInviteCode(inviteCode)}
            </Text>
            <IconButton
              icon={Copy}
              label="Copy invite code"
              size={20}
              color="secondary"
              onPress={() => void copyInviteCode(inviteCode)}
            />
            <IconButton
              icon={RefreshCw}
              label="Replace invite code"
              size={20}
              color="secondary"
              isDisabled={!canManage}
              onPress={() => void confirmRotateInviteCode(client, account.id)}
            />
          </View>
          <Text variant="secondary" color="muted">
            Anyone with this code can join. They see only the sessions shared with them or with the
            whole account.
          </Text>
          <Button
            icon={Share}
            label="Share invitation"
            onPress={shareInvitation}
            style={styles.shareButton}
          />
        </Card>
      ) : (
        <Text variant="secondary" color="muted">
          To invite someone or change a team, ask an admin.
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  summary: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  fill: { flex: 1 },
  card: { gap: 0, backgroundColor: colors.raised },
  codeRow: { flexDirection: "row", alignItems: "center", marginRight: -spacing.sm },
  code: { letterSpacing: 2, fontVariant: ["tabular-nums"] },
  shareButton: { marginTop: spacing.md },
}));
