import { useNavigation } from "@react-navigation/native";
import ExternalLink from "lucide-react-native/icons/external-link";
import Paperclip from "lucide-react-native/icons/paperclip";
import Share from "lucide-react-native/icons/share";
import { StyleSheet, View } from "react-native";

import type { FileItem } from "../../api/types";
import { useItem } from "../../client/hooks/useContent";
import { spacing } from "../../theme/tokens";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { ItemCardPlaceholder } from "../items/ItemPlaceholders";
import type { MessageCardProps } from "../items/messageCard";
import { formatTypeAndSize } from "./fileText";
import { FileTile } from "./FileTile";
import { PhotoPreview } from "./photos/PhotoPreview";
import { useFileDownload } from "./useFileDownload";

const PHOTO_BOUNDS = { width: 260, height: 280 };

function DocumentCard({ file, onLongPress }: { file: FileItem; onLongPress: () => void }) {
  const { hasViewer, openFile } = useFileDownload();
  return (
    <Card onPress={() => void openFile(file)} onLongPress={onLongPress} style={styles.card}>
      <FileTile file={file} />
      <View style={styles.texts}>
        <Text weight="semibold" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="secondary" color="muted">
          {formatTypeAndSize(file)}
        </Text>
      </View>
      <Icon icon={hasViewer ? ExternalLink : Share} size={18} color="muted" />
    </Card>
  );
}

function FileLink({ file, onLongPress }: { file: FileItem; onLongPress: () => void }) {
  const navigation = useNavigation();
  const { openFile } = useFileDownload();

  function showFile() {
    if (file.isImage) navigation.navigate("Photo", { sessionId: file.sessionId, fileId: file.id });
    else void openFile(file);
  }

  return (
    <Touchable
      accessibilityRole="button"
      hitSlop={spacing.sm}
      onPress={showFile}
      onLongPress={onLongPress}
      style={styles.link}
    >
      <Icon icon={Paperclip} size={15} color="accent" />
      <Text color="accent" numberOfLines={1} ellipsizeMode="middle" style={styles.linkText}>
        {file.name}
      </Text>
    </Touchable>
  );
}

/** The live card of a file in the chat. */
export function FileMessageCard(props: MessageCardProps) {
  const { sessionId, itemId, isInDiscussion, onLongPress } = props;
  const state = useItem(sessionId, "file", itemId);
  const file = state.item;

  if (file && isInDiscussion) return <FileLink file={file} onLongPress={onLongPress} />;
  if (file?.isImage) {
    return <PhotoPreview photo={file} bounds={PHOTO_BOUNDS} onLongPress={onLongPress} />;
  }
  if (file) return <DocumentCard file={file} onLongPress={onLongPress} />;
  return <ItemCardPlaceholder kind="file" state={state} onLongPress={onLongPress} />;
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
  // With `hitSlop`, the target is 44 pt high.
  link: {
    minHeight: 28,
    flexDirection: "row",
    alignSelf: "flex-start",
    alignItems: "center",
    gap: 6,
  },
  linkText: { flexShrink: 1 },
});
