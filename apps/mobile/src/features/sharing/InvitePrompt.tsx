import { useNavigation } from "@react-navigation/native";
import MailPlus from "lucide-react-native/icons/mail-plus";
import { StyleSheet } from "react-native";

import { useIsOffline } from "../../client/hooks/useClient";
import { spacing } from "../../theme/tokens";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Text } from "../../ui/Text";

export function InviteByEmailButton({ sessionId }: { sessionId: string }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    <Button
      variant="secondary"
      size="small"
      label="Invite by email"
      icon={MailPlus}
      isDisabled={isOffline}
      style={styles.rowButton}
      onPress={() => navigation.navigate("InviteToSession", { sessionId })}
    />
  );
}

/** Shown to an owner whose personal account has no other member. */
export function InvitePrompt({ accountId, sessionId }: { accountId: string; sessionId: string }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="header">
        Bring someone in
      </Text>
      <Text color="muted">
        You’re the only one in this account. Invite anyone to just this session, or add your
        teammates to the account.
      </Text>
      <Button
        label="Invite by email"
        icon={MailPlus}
        isDisabled={isOffline}
        style={styles.button}
        onPress={() => navigation.navigate("InviteToSession", { sessionId })}
      />
      <Button
        variant="plain"
        size="small"
        label="Add teammates to the account"
        onPress={() => navigation.navigate("Account", { accountId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.lg, marginHorizontal: spacing.gutter, padding: spacing.lg },
  button: { marginTop: spacing.xs },
  rowButton: { marginTop: spacing.sm, marginHorizontal: spacing.gutter },
});
