import { useNavigation } from "@react-navigation/native";
import Search from "lucide-react-native/icons/search";

import { useClient } from "../../client/hooks/useClient";
import { createStyles } from "../../theme/createStyles";
import { COMPACT_FONT_SCALE } from "../../theme/tokens";
import { Icon } from "../../ui/Icon";
import { TabHeader } from "../../ui/TabHeader";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { AccountSwitcher } from "../accounts/AccountSwitcher";
import { UserAvatar } from "../people/UserAvatar";

export function SessionListHeader() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { userId } = useClient();
  return (
    <TabHeader
      title={<AccountSwitcher />}
      actions={
        <Touchable
          role="button"
          aria-label="Your profile"
          onPress={() => navigation.navigate("Home", { screen: "Profile" })}
          style={styles.profile}
        >
          <UserAvatar userId={userId} size={32} />
        </Touchable>
      }
    >
      <Touchable role="button" onPress={() => navigation.navigate("Search")} style={styles.search}>
        <Icon icon={Search} size={16} color="onHeaderMuted" />
        <Text color="onHeaderMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          Search everything
        </Text>
      </Touchable>
    </TabHeader>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  profile: { paddingHorizontal: spacing.sm },
  search: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.headerFill,
  },
}));
