import { useNavigation } from "@react-navigation/native";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { FileItem } from "../../api/types";
import { useIsOffline } from "../../client/hooks/useClient";
import { usePermissions } from "../../client/hooks/useSession";
import { EmptyState } from "../../ui/EmptyState";
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "../../ui/FloatingButton";
import { LoadState } from "../../ui/LoadState";
import { PartialListBanner } from "../../ui/PartialListBanner";
import { RecyclerList } from "../../ui/RecyclerList";
import { useAndroidBack } from "../../ui/useAndroidBack";
import type { SessionViewProps } from "../items/sessionViews";
import { FilesToolbar } from "./browser/FilesToolbar";
import { countChildren, type FileSort } from "./browser/folderTree";
import { FileRow, FolderRow } from "./browser/rows";
import { useFolderActions } from "./browser/useFolderActions";
import { useFolderContents, type FolderEntry } from "./browser/useFolderContents";
import { UploadRow } from "./uploads/UploadRow";
import { useAttachSheet } from "./uploads/useAttachSheet";
import { useFileActions } from "./useFileActions";

/** The session's folders and files. */
export function FilesView({ sessionId, isActive }: SessionViewProps) {
  const navigation = useNavigation();
  const { canEdit } = usePermissions(sessionId);
  const isOffline = useIsOffline();
  const [requestedFolderId, openFolder] = useState<string | null>(null);
  const [sort, setSort] = useState<FileSort>("newest");
  const contents = useFolderContents(sessionId, requestedFolderId, sort);
  const { query, tree, path, folderId, entries } = contents;
  const { openFile, showFileActions } = useFileActions(sessionId);
  const { promptNewFolder, showFolderActions } = useFolderActions(sessionId, query.isSuccess);
  const showAttachSheet = useAttachSheet({ sessionId, folderId: folderId ?? undefined });

  const folder = path.at(-1);
  const canUpload = canEdit && !isOffline;
  useAndroidBack(() => openFolder(folder?.parentId ?? null), isActive && folder !== undefined);

  function showUploadSheet() {
    showAttachSheet(folder ? `Upload to ${folder.name}` : "Upload");
  }

  function showFile(file: FileItem) {
    if (file.isImage) navigation.navigate("Photo", { sessionId, fileId: file.id });
    else void openFile(file);
  }

  function renderEntry({ kind, item }: FolderEntry) {
    switch (kind) {
      case "folder":
        return (
          <FolderRow
            folder={item}
            itemCount={countChildren(tree, item.id)}
            onPress={() => openFolder(item.id)}
            onShowActions={canEdit ? () => showFolderActions(item) : undefined}
          />
        );
      case "upload":
        return <UploadRow upload={item} />;
      case "file":
        return (
          <FileRow
            file={item}
            onPress={() => showFile(item)}
            onShowActions={() => showFileActions(item)}
          />
        );
    }
  }

  function renderContents() {
    // The chat and search cache some files but no folders, so rows would shift after the load.
    const isAwaitingList = query.isPending && tree.folders.size === 0 && !isOffline;
    if (isAwaitingList || (entries.length === 0 && !query.isSuccess)) {
      return <LoadState query={query} />;
    }
    if (entries.length === 0) {
      return (
        <EmptyState
          icon={FolderOpen}
          title={folder ? "This folder is empty" : "No files yet"}
          message={
            folder
              ? "Files uploaded or moved here will show in this folder."
              : "Documents and photos shared in this session are kept here."
          }
          action={canUpload ? { label: "Upload", icon: Plus, onPress: showUploadSheet } : undefined}
        />
      );
    }
    return (
      <>
        {query.isError && <PartialListBanner noun="files" onRetry={query.refetch} />}
        <RecyclerList
          // A new key resets the scroll offset when the folder or the sort order changes.
          key={`${folderId}:${sort}`}
          data={entries}
          keyExtractor={({ kind, item }) => `${kind}:${item.id}`}
          getItemType={({ kind }) => kind}
          renderItem={({ item }) => renderEntry(item)}
          contentContainerStyle={styles.list}
        />
        {canUpload && <FloatingButton label="Upload" onPress={showUploadSheet} />}
      </>
    );
  }

  return (
    <View style={styles.view}>
      <FilesToolbar
        path={path}
        sort={sort}
        onOpenFolder={openFolder}
        onSortChange={setSort}
        onCreateFolder={canEdit ? () => void promptNewFolder(folderId) : undefined}
      />
      {renderContents()}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  list: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
