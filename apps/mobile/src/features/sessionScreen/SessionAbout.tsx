import { View } from "react-native";

import { useSession } from "../../client/hooks/useSession";
import { useUser } from "../../client/hooks/useUser";
import { formatDate } from "../../lib/dateFormat";
import { Text } from "../../ui/Text";
import { TextWithLinks } from "../links/TextWithLinks";
import { SessionTags } from "../sessions/SessionTags";

export function SessionAbout({ sessionId }: { sessionId: string }) {
  const session = useSession(sessionId);
  const owner = useUser(session?.ownerId);
  if (!session) return null;
  return (
    <>
      <Text variant="title" selectable>
        {session.name}
      </Text>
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
