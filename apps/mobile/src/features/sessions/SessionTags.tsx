import { StyleSheet, View } from "react-native";

import type { Session } from "../../api/types";
import { spacing } from "../../theme/tokens";
import { Tag } from "../../ui/Tag";
import { getStatusAppearance, SESSION_TYPES } from "./sessionFields";

export function SessionTags({ session }: { session: Session }) {
  return (
    <View style={styles.tags}>
      <Tag label={SESSION_TYPES[session.type].label} />
      <Tag {...getStatusAppearance(session.status, session.archived)} />
      {session.labels.map(({ id, name, color }) => (
        <Tag key={id} label={name} color={color} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexGrow: 1, flexShrink: 1, flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
});
