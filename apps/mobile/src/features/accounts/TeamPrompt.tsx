import { View } from "react-native";

import { useClient } from "../../client/hooks/useClient";
import { createStyles } from "../../theme/createStyles";
import { Button } from "../../ui/Button";
import { promptJoinAccount, promptNewCompany } from "./accountActions";
import { useAccounts } from "./useAccounts";

/** Offers a company to a user whose only account is a personal one with no other member. */
export function TeamPrompt() {
  const styles = useStyles();
  const client = useClient();
  const { data: accounts } = useAccounts();
  if (!accounts?.every(({ isPersonal, memberCount }) => isPersonal && memberCount === 1)) {
    return null;
  }

  return (
    <View style={styles.buttons}>
      <Button
        variant="plain"
        size="small"
        label="Create a company"
        onPress={() => void promptNewCompany(client)}
      />
      <Button
        variant="plain"
        size="small"
        label="Join an account"
        onPress={() => void promptJoinAccount(client)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    paddingTop: spacing.xs,
  },
}));
