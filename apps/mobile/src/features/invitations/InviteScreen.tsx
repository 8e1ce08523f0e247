import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useClient } from "../../client/hooks/useClient";
import { inviteToAccount } from "../../client/mutations/invitations";
import { spacing } from "../../theme/tokens";
import { Text } from "../../ui/Text";
import { ToggleChip } from "../../ui/ToggleChip";
import { useAccount, useTeams } from "../accounts/useAccounts";
import { InviteForm } from "./InviteForm";

/** Invites people to an account, and optionally into its teams. */
export function InviteScreen({ route }: StaticScreenProps<{ accountId: string }>) {
  const { accountId } = route.params;
  const client = useClient();
  const account = useAccount(accountId);
  const teams = useTeams(accountId).data ?? [];
  const [isSelectedById, setIsSelectedById] = useState<Record<string, boolean>>({});
  const teamIds = teams.map(({ id }) => id).filter((id) => isSelectedById[id]);

  return (
    <InviteForm
      targetName={account?.name}
      invite={(email) => inviteToAccount(client, accountId, { email, teamIds })}
    >
      {teams.length > 0 && (
        <View>
          <Text variant="secondary" weight="semibold" color="secondary">
            Add to teams (optional)
          </Text>
          <View style={styles.chips}>
            {teams.map(({ id, name }) => (
              <View key={id} style={styles.chip}>
                <ToggleChip
                  label={name}
                  isOn={teamIds.includes(id)}
                  onChange={(isOn) => setIsSelectedById({ ...isSelectedById, [id]: isOn })}
                />
              </View>
            ))}
          </View>
        </View>
      )}
      <Text variant="secondary" color="secondary">
        Members see the sessions shared with the account or their teams. For a client, invite from
        one session&apos;s Share screen.
      </Text>
    </InviteForm>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  chip: { maxWidth: "100%" },
});
