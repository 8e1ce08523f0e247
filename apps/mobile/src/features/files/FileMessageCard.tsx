import FileX from "lucide-react-native/icons/file-x";
import Share from "lucide-react-native/icons/share";
import { StyleSheet, View } from "react-native";

import type { FileItem } from "../../api/types";
import { useItem } from "../../client/hooks/useContent";
import { spacing } from "../../theme/tokens";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { IconTile } from "../../ui/IconTile";
import { Skeleton } from "../../ui/Skeleton";
import { Text } from "../../ui/Text";
import type { MessageCardProps } from "../common/messageCard";
import { formatTypeAndSize } from "./fileText";
import { FileTile } from "./FileTile";
import { PhotoPreview } from "./photos/PhotoPreview";
import { useShareFile } from "./useShareFile";

const PHOTO_BOUNDS = { width: 260, height: 280 };

function DocumentCard({ file, onLongPress }: { file: FileItem; onLongPress: () => void }) {
  const shareFile = useShareFile();
  return (
    <Card onPress={() => void shareFile(file)} onLongPress={onLongPress} style={styles.card}>
      <FileTile file={file} />
      <View style={styles.texts}>
        <Text weight="semibold" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="secondary" color="muted">
          {formatTypeAndSize(file)}
        </Text>
      </View>
      <Icon icon={Share} size={18} color="muted" />
    </Card>
  );
}

/** The live card of a file in the chat. */
export function FileMessageCard({ sessionId, itemId, onLongPress }: MessageCardProps) {
  const { item: file, isDeleted, query } = useItem(sessionId, "file", itemId);

  if (file?.isImage) {
    return <PhotoPreview photo={file} bounds={PHOTO_BOUNDS} onLongPress={onLongPress} />;
  }
  if (file) return <DocumentCard file={file} onLongPress={onLongPress} />;
  if (!isDeleted && !query.isError) return <Skeleton height={66} radius={12} />;
  return (
    <Card
      onPress={isDeleted ? undefined : () => void query.refetch()}
      onLongPress={onLongPress}
      style={styles.card}
    >
      <IconTile icon={FileX} />
      <Text color="muted" style={styles.texts}>
        {isDeleted ? "This file was deleted" : "Couldn't load this file. Tap to retry."}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});
