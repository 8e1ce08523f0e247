import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { useClient, useMe } from "../../client/hooks/useClient";
import { createStyles } from "../../theme/createStyles";
import { Button } from "../../ui/Button";
import { Text } from "../../ui/Text";
import { joinAccount } from "./accountActions";
import { useAccounts } from "./useAccounts";

/** Offers both ways into a team. Draws nothing once the user shares an account with someone. */
export function TeamPrompt() {
  const styles = useStyles();
  const navigation = useNavigation();
  const client = useClient();
  const { accountId } = useMe();
  const isAlone = useAccounts().data?.every(({ memberCount }) => memberCount === 1);
  if (!isAlone) return null;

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
          onPress={() => void joinAccount(client)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  prompt: { paddingTop: spacing.sm },
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
}));
