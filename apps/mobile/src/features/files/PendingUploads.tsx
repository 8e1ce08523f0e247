import { View } from "react-native";

import { useMe } from "../../client/hooks/useClient";
import { useSessionUploads } from "../../client/hooks/useUploads";
import { createStyles } from "../../theme/createStyles";
import { Card } from "../../ui/Card";
import { Text } from "../../ui/Text";
import { UserAvatar } from "../people/UserAvatar";
import { UploadRow } from "./uploads/UploadRow";

interface PendingUploadsProps {
  sessionId: string;
  /** Shows only the uploads that answer this message. */
  replyToId?: string;
}

/** The session's unfinished uploads, shown after the chat's last message. */
export function PendingUploads({ sessionId, replyToId }: PendingUploadsProps) {
  const styles = useStyles();
  const me = useMe();
  const uploads = useSessionUploads(sessionId).filter(
    (upload) => replyToId === undefined || upload.replyToId === replyToId,
  );
  if (uploads.length === 0) return null;

  return (
    <View style={styles.row}>
      <UserAvatar userId={me.id} />
      <View style={styles.content}>
        <Text weight="bold" numberOfLines={1}>
          {me.displayName}
        </Text>
        {uploads.map((upload) => (
          <Card key={upload.id} style={styles.card}>
            <View style={styles.inset}>
              <UploadRow upload={upload} />
            </View>
          </Card>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: "row",
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  content: { flex: 1, gap: spacing.xs },
  card: { padding: 0 },
  // Reduces the row's screen gutters to a card's padding.
  inset: { marginLeft: -spacing.xs, marginRight: -spacing.md },
}));
