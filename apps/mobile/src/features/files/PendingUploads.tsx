import { View } from "react-native";

import { useMe } from "../../client/hooks/useClient";
import { useSessionUploads } from "../../client/hooks/useUploads";
import { createStyles } from "../../theme/createStyles";
import { Text } from "../../ui/Text";
import { UserAvatar } from "../people/UserAvatar";
import { UploadCard } from "./uploads/UploadCard";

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
          <UploadCard key={upload.id} upload={upload} />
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
}));
