import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { useClient, useMe } from "../../client/hooks/useClient";
import { createStyles } from "../../theme/createStyles";
import { Button } from "../../ui/Button";
import { Text } from "../../ui/Text";
import { promptJoinAccount } from "./accountActions";
import { useAccounts } from "./useAccounts";

/** Links to inviting and to joining. Renders nothing once any account has a second member. */
export function TeamPrompt() {
  const styles = useStyles();
  const navigation = useNavigation();
  const client = useClient();
  const { accountId } = useMe();
  const isSoleMember = useAccounts().data?.every(({ memberCount }) => memberCount === 1);
  if (!isSoleMember) return null;

  return (
    <View style={styles.prompt}>
      <Text variant="secondary" color="muted" align="center">
        Working with others?
      </Text>
      <View style={styles.buttons}>
        <Button
          variant="plain"
          size="small"
          label="Invite people"
          onPress={() => navigation.navigate("Account", { accountId })}
        />
        <Button
          variant="plain"
          size="small"
          label="Join an account"
          onPress={() => void promptJoinAccount(client)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  prompt: { paddingTop: spacing.sm },
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
}));
