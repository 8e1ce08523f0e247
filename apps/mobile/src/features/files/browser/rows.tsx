import { isToday } from "date-fns/isToday";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import FolderIcon from "lucide-react-native/icons/folder";
import { StyleSheet } from "react-native";

import type { FileItem, Folder } from "../../../api/types";
import { useUser } from "../../../client/hooks/useUser";
import { formatListTimestamp } from "../../../lib/dateFormat";
import { formatFileSize } from "../../../lib/fileSize";
import { getFirstName, isolateName, pluralize, preventLineBreaks } from "../../../lib/text";
import { spacing } from "../../../theme/tokens";
import { IconButton } from "../../../ui/IconButton";
import { IconTile } from "../../../ui/IconTile";
import { ListRow } from "../../../ui/ListRow";
import { FileTile } from "../FileTile";
import { useThumbnailSource } from "../photos/Thumbnail";

interface RowActions {
  onPress: () => void;
  /** Omit when the row has no actions. */
  onShowActions?: () => void;
}

function ActionsButton({ name, onPress }: { name: string; onPress: () => void }) {
  return (
    <IconButton
      icon={Ellipsis}
      label={`Actions for ${name}`}
      size={20}
      color="muted"
      onPress={onPress}
      style={styles.actionsButton}
    />
  );
}

export function FolderRow({
  folder,
  itemCount,
  onPress,
  onShowActions,
}: RowActions & { folder: Folder; itemCount: number }) {
  return (
    <ListRow
      title={folder.name}
      subtitle={itemCount === 0 ? "Empty" : pluralize(itemCount, "item")}
      leading={<IconTile icon={FolderIcon} tone="accent" />}
      onPress={onPress}
      onLongPress={onShowActions}
      trailingControl={
        onShowActions && <ActionsButton name={folder.name} onPress={onShowActions} />
      }
    />
  );
}

export function FileRow({
  file,
  onPress,
  onShowActions,
}: Required<RowActions> & { file: FileItem }) {
  const uploader = useUser(file.uploaderId);
  const thumbnailSource = useThumbnailSource(file);
  const details = [
    formatFileSize(file.sizeBytes),
    uploader && isolateName(getFirstName(uploader.displayName)),
    isToday(file.createdAt) ? "Today" : preventLineBreaks(formatListTimestamp(file.createdAt)),
  ];
  return (
    <ListRow
      title={file.name}
      subtitle={details.filter(Boolean).join(" · ")}
      leading={<FileTile file={file} source={thumbnailSource} />}
      onPress={onPress}
      onLongPress={onShowActions}
      trailingControl={<ActionsButton name={file.name} onPress={onShowActions} />}
    />
  );
}

// Aligns with the last button of the toolbar.
const styles = StyleSheet.create({ actionsButton: { marginRight: -spacing.sm } });
