import { useNavigation } from "@react-navigation/native";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme/tokens";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Text } from "../../ui/Text";

/** Shown to an owner whose account has no other member. */
export function InvitePrompt({ accountId }: { accountId: string }) {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="header">
        Bring someone in
      </Text>
      <Text color="muted">
        You’re the only one in this account. Give teammates its invite code, or send anyone this
        session’s link so they can ask for access.
      </Text>
      <Button
        label="Get the invite code"
        icon={UserRoundPlus}
        style={styles.button}
        onPress={() => navigation.navigate("Account", { accountId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.lg, marginHorizontal: spacing.gutter, padding: spacing.lg },
  button: { marginTop: spacing.xs },
});
