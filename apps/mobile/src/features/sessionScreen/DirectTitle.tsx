import { StyleSheet, View } from "react-native";

import { COMPACT_FONT_SCALE, spacing } from "../../theme/tokens";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { showProfile } from "../people/showProfile";
import { UserAvatar } from "../people/UserAvatar";

/** The other user of a direct session, in the header. */
export function DirectTitle({ userId, name }: { userId: string; name?: string }) {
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
          color="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          Direct conversation
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  texts: { flex: 1 },
});
