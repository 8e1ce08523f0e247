import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import { Fragment, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { Folder } from "../../../api/types";
import { useIsOffline } from "../../../client/hooks/useClient";
import { COMPACT_FONT_SCALE, spacing } from "../../../theme/tokens";
import { Icon } from "../../../ui/Icon";
import { IconButton } from "../../../ui/IconButton";
import { pickOption } from "../../../ui/overlays/pickOption";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { ROOT_NAME, type FileSort } from "./folderTree";

const SORT_OPTIONS: { value: FileSort; label: string }[] = [
  { value: "newest", label: "Newest first" },
  { value: "oldest", label: "Oldest first" },
  { value: "name", label: "Name" },
  { value: "size", label: "Largest first" },
];

interface BreadcrumbsProps {
  path: Folder[];
  onOpenFolder: (folderId: string | null) => void;
}

function Breadcrumbs({ path, onOpenFolder }: BreadcrumbsProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const ancestors = [{ id: null, name: ROOT_NAME }, ...path].slice(0, -1);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.breadcrumbs}
    >
      {ancestors.map(({ id, name }) => (
        <Fragment key={id}>
          <Touchable role="link" onPress={() => onOpenFolder(id)}>
            <Text
              variant="row"
              color="accent"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.name}
            >
              {name}
            </Text>
          </Touchable>
          <Icon icon={ChevronRight} size={14} color="muted" />
        </Fragment>
      ))}
      <Text
        role="heading"
        variant="row"
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {path.at(-1)?.name ?? ROOT_NAME}
      </Text>
    </ScrollView>
  );
}

interface FilesToolbarProps extends BreadcrumbsProps {
  sort: FileSort;
  onSortChange: (sort: FileSort) => void;
  /** Omit to hide the button. */
  onCreateFolder?: () => void;
}

export function FilesToolbar({ sort, onSortChange, onCreateFolder, ...props }: FilesToolbarProps) {
  const isOffline = useIsOffline();

  async function pickSort() {
    const picked = await pickOption({ title: "Sort files", options: SORT_OPTIONS, selected: sort });
    if (picked) onSortChange(picked);
  }

  return (
    <View style={styles.toolbar}>
      <Breadcrumbs {...props} />
      <IconButton icon={ArrowUpDown} label="Sort files" size={20} onPress={() => void pickSort()} />
      {onCreateFolder && (
        <IconButton
          icon={FolderPlus}
          label="New folder"
          size={20}
          isDisabled={isOffline}
          onPress={onCreateFolder}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { minHeight: 48, flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  breadcrumbs: {
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  name: { maxWidth: 200 },
});
