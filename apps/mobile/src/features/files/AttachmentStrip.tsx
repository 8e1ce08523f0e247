import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { FlatList, View } from "react-native";

import type { FileItem } from "../../api/types";
import { formatFileSize } from "../../lib/fileSize";
import { createStyles } from "../../theme/createStyles";
import { COMPACT_FONT_SCALE } from "../../theme/tokens";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { FileTile } from "./FileTile";
import { Thumbnail } from "./photos/Thumbnail";
import { useFileDownload } from "./useFileDownload";

const TILE_HEIGHT = 64;

function PhotoTile({ file }: { file: FileItem }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityRole="button"
      aria-label={`Attachment ${file.name}`}
      onPress={() => navigation.navigate("Photo", { sessionId: file.sessionId, fileId: file.id })}
    >
      <Thumbnail file={file} style={[styles.tile, styles.photo]} />
    </Touchable>
  );
}

function DocumentTile({ file }: { file: FileItem }) {
  const styles = useStyles();
  const { openFile } = useFileDownload();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  return (
    <Touchable
      accessibilityRole="button"
      aria-label={`Attachment ${file.name}`}
      onPress={() => void openFile(file)}
      style={[styles.tile, styles.document]}
    >
      <FileTile file={file} size={32} />
      <View style={styles.texts}>
        <Text {...textProps} variant="secondary" weight="semibold" ellipsizeMode="middle">
          {file.name}
        </Text>
        <Text {...textProps} variant="caption" color="muted">
          {formatFileSize(file.sizeBytes)}
        </Text>
      </View>
    </Touchable>
  );
}

/** A row of files that scrolls sideways. Omit `onAdd` when the user cannot attach. */
export function AttachmentStrip({ files, onAdd }: { files: FileItem[]; onAdd?: () => void }) {
  const styles = useStyles();
  const addButton = onAdd && (
    <Touchable
      accessibilityRole="button"
      aria-label="Add attachment"
      onPress={() => onAdd()}
      style={[styles.tile, styles.add]}
    >
      <Icon icon={Plus} size={18} color="muted" />
    </Touchable>
  );
  return (
    <FlatList
      horizontal
      data={files}
      keyExtractor={(file) => file.id}
      renderItem={({ item }) =>
        item.isImage ? <PhotoTile file={item} /> : <DocumentTile file={item} />
      }
      ListFooterComponent={addButton}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  strip: { flexGrow: 0, marginTop: spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  tile: {
    height: TILE_HEIGHT,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
  },
  photo: { width: 96 },
  document: {
    maxWidth: 200,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  texts: { flexShrink: 1 },
  add: { width: 48, alignItems: "center", borderStyle: "dashed", borderColor: colors.borderStrong },
}));
