import { StyleSheet, View } from "react-native";

import { useSession } from "../../client/hooks/useSession";
import { useUser } from "../../client/hooks/useUser";
import { formatDate } from "../../lib/dateFormat";
import { spacing } from "../../theme/tokens";
import { Text } from "../../ui/Text";
import { TextWithLinks } from "../links/TextWithLinks";
import { SessionAvatar } from "../people/SessionAvatar";
import { SessionTags } from "../sessions/SessionTags";

export function SessionAbout({ sessionId }: { sessionId: string }) {
  const session = useSession(sessionId);
  const owner = useUser(session?.ownerId);
  if (!session) return null;
  return (
    <>
      <View style={styles.identity}>
        <SessionAvatar session={session} size={44} />
        <Text variant="row" weight="semibold" selectable style={styles.name}>
          {session.name}
        </Text>
      </View>
      <SessionTags session={session} />
      <TextWithLinks
        selectable
        text={session.description || "This session has no description."}
        color={session.description ? "text" : "muted"}
      />
      <View>
        {owner && (
          <Text variant="secondary" color="muted">
            Owned by {owner.displayName}
          </Text>
        )}
        <Text variant="secondary" color="muted">
          Created {formatDate(session.createdAt, { dateStyle: "long" })}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  name: { flex: 1 },
});
