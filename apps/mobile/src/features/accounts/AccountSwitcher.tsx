import ChevronDown from "lucide-react-native/icons/chevron-down";
import { StyleSheet } from "react-native";

import { COMPACT_FONT_SCALE, spacing } from "../../theme/tokens";
import { Avatar } from "../../ui/Avatar";
import { Icon } from "../../ui/Icon";
import { DrawerFrame } from "../../ui/overlays/DrawerFrame";
import { presentOverlay } from "../../ui/overlays/overlayStore";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { AccountDrawer } from "./AccountDrawer";
import { useCurrentAccount } from "./useAccounts";

async function openDrawer() {
  const action = await presentOverlay<() => void>(
    { label: "Accounts", Frame: DrawerFrame },
    (close) => <AccountDrawer closeAndRun={close} />,
  );
  action?.();
}

/** The current account's icon and name in the home header. Opens the account drawer. */
export function AccountSwitcher() {
  const account = useCurrentAccount();
  return (
    <Touchable
      role="button"
      aria-label={account ? `Account: ${account.name}` : "Accounts"}
      onPress={() => void openDrawer()}
      style={styles.button}
    >
      {account && <Avatar id={account.id} name={account.name} size={32} initialCount={1} />}
      <Text
        variant="header"
        color="onHeader"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {account?.name ?? "Threadwork"}
      </Text>
      <Icon icon={ChevronDown} size={18} color="onHeaderMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: "100%",
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
