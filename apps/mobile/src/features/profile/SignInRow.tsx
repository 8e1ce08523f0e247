import Smartphone from "lucide-react-native/icons/smartphone";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { revokeSignIn } from "../../client/mutations/signIns";
import { spacing } from "../../theme/tokens";
import { Button } from "../../ui/Button";
import { ListRow } from "../../ui/ListRow";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { reportResult } from "../../ui/overlays/reportResult";
import { useNow } from "../../ui/useNow";
import { describeLastUse, describeSignInDate, getDeviceName } from "./signInText";
import type { SignIn } from "./useSignIns";

/** The row of another phone, with the button that signs it out. */
export function SignInRow({ signIn }: { signIn: SignIn }) {
  const client = useClient();
  const isOffline = useIsOffline();
  const now = useNow();
  const [isRevoking, setIsRevoking] = useState(false);
  const name = getDeviceName(signIn);
  const lastUse = describeLastUse(signIn, now);

  async function confirmRevoke() {
    const isConfirmed = await confirmAction({
      title: `Sign out ${name}?`,
      message:
        `${lastUse}. It loses access now, and removes its saved sessions the next time it ` +
        "connects. Signing in again takes a new code from your email.",
      confirmLabel: "Sign out that phone",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsRevoking(true);
    await reportResult(revokeSignIn(client, signIn.id), `${name} is signed out`);
    setIsRevoking(false);
  }

  return (
    <ListRow
      icon={Smartphone}
      title={name}
      subtitle={`${lastUse}\n${describeSignInDate(signIn, now)}`}
      lineCount={0}
      hasDivider
      accessory={
        <Button
          label="Sign out"
          accessibilityLabel={`Sign out ${name}`}
          variant="plainDanger"
          size="small"
          isLoading={isRevoking}
          isDisabled={isOffline}
          onPress={confirmRevoke}
          style={styles.button}
        />
      }
    />
  );
}

// The margin cancels the button's padding, which aligns its label with the gutter or the texts.
const styles = StyleSheet.create({ button: { marginHorizontal: -spacing.md } });
