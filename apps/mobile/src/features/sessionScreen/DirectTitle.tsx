import { StyleSheet, View } from "react-native";

import { usePeople } from "../../client/hooks/useSession";
import { COMPACT_FONT_SCALE, spacing } from "../../theme/tokens";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { showProfile } from "../people/showProfile";
import { UserAvatar } from "../people/UserAvatar";

interface DirectTitleProps {
  sessionId: string;
  userId: string;
  name?: string;
}

/** The other user of a direct session, in the header. */
export function DirectTitle({ sessionId, userId, name }: DirectTitleProps) {
  // `email` is null unless both users are members of one account, so also after a departure.
  const isOutside = usePeople(sessionId).data?.find(({ id }) => id === userId)?.email === null;
  return (
    <Touchable accessibilityRole="button" onPress={() => showProfile(userId)} style={styles.row}>
      <UserAvatar userId={userId} />
      <View style={styles.texts}>
        <Text
          role="heading"
          variant="header"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {name}
        </Text>
        <Text
          variant="secondary"
          color={isOutside ? "warning" : "muted"}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {isOutside ? "Outside your accounts" : "Direct conversation"}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  texts: { flex: 1 },
});
