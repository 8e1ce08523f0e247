import { StyleSheet, View } from "react-native";

import type { Session } from "../../api/types";
import { spacing } from "../../theme/tokens";
import { Tag } from "../../ui/Tag";
import { getStatusAppearance, SESSION_TYPES } from "./sessionFields";

interface SessionTagsProps {
  session: Session;
  /** Further labels are shown as a count. */
  maxLabelCount?: number;
}

export function SessionTags({ session, maxLabelCount = Infinity }: SessionTagsProps) {
  const hiddenCount = session.labels.length - maxLabelCount;
  return (
    <View style={styles.tags}>
      <Tag label={SESSION_TYPES[session.type].label} />
      <Tag {...getStatusAppearance(session.status, session.archived)} />
      {session.labels.slice(0, maxLabelCount).map(({ id, name, color }) => (
        <Tag key={id} label={name} color={color} />
      ))}
      {hiddenCount > 0 && <Tag label={`+${hiddenCount}`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexGrow: 1, flexShrink: 1, flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
});
