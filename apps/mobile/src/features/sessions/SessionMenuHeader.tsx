import { StyleSheet, View } from "react-native";

import type { Session } from "../../api/types";
import { spacing } from "../../theme/tokens";
import { Divider } from "../../ui/Divider";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { Text } from "../../ui/Text";
import { SessionAvatar } from "../people/SessionAvatar";
import { NotifyLevelPicker } from "./NotifyLevelPicker";

export function SessionMenuHeader({ session }: { session: Session }) {
  return (
    <>
      <View style={styles.titleRow}>
        <SessionAvatar session={session} size={36} />
        <Text role="heading" variant="header" numberOfLines={3} style={styles.title}>
          {session.name}
        </Text>
      </View>
      <OfflineBanner detail="Dimmed options need a connection." />
      <NotifyLevelPicker sessionId={session.id} />
      <Divider style={styles.divider} />
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  divider: { marginVertical: spacing.xs },
});
