import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ExternalLink from "lucide-react-native/icons/external-link";
import FolderIcon from "lucide-react-native/icons/folder";
import Share from "lucide-react-native/icons/share";
import User from "lucide-react-native/icons/user";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import type { FileItem } from "../../api/types";
import { useItem } from "../../client/hooks/useContent";
import { useSessionValue } from "../../client/hooks/useSession";
import { useUser } from "../../client/hooks/useUser";
import { formatDateTime } from "../../lib/dateFormat";
import { spacing } from "../../theme/tokens";
import { Button } from "../../ui/Button";
import { DeletedItemState } from "../items/DeletedItemState";
import { FieldRow } from "../../ui/FieldRow";
import { IconButton } from "../../ui/IconButton";
import { LoadState } from "../../ui/LoadState";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { Screen } from "../../ui/Screen";
import { ScreenFooter } from "../../ui/ScreenFooter";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { Text } from "../../ui/Text";
import { UserAvatar } from "../people/UserAvatar";
import { formatFolderPath } from "./browser/folderTree";
import { useFolderPath } from "./browser/useFolderPath";
import { formatTypeAndSize } from "./fileText";
import { FileTile } from "./FileTile";
import { PhotoPreview } from "./photos/PhotoPreview";
import { useFileActions } from "./useFileActions";

const PREVIEW_HEIGHT = 300;

function FileDetails({ file }: { file: FileItem }) {
  const { width } = useWindowDimensions();
  const uploader = useUser(file.uploaderId);
  const folderPath = useFolderPath(file);
  const bounds = { width: width - 2 * spacing.gutter, height: PREVIEW_HEIGHT };

  return (
    <ScrollView>
      <View style={styles.summary}>
        {file.isImage ? (
          <PhotoPreview photo={file} bounds={bounds} />
        ) : (
          <FileTile file={file} size={96} />
        )}
        <View style={styles.titles}>
          <Text role="heading" variant="title" align="center" selectable>
            {file.name}
          </Text>
          <Text color="muted" align="center">
            {formatTypeAndSize(file)}
            {file.isImage && ` · ${file.width} × ${file.height}`}
          </Text>
        </View>
      </View>
      <FieldRow
        icon={User}
        label="Shared by"
        value={uploader?.displayName ?? ""}
        valuePrefix={<UserAvatar userId={file.uploaderId} size={22} />}
      />
      <FieldRow icon={Clock} label="Added" value={formatDateTime(file.createdAt)} />
      {folderPath.length > 0 && (
        <FieldRow icon={FolderIcon} label="Folder" value={formatFolderPath(folderPath)} />
      )}
    </ScrollView>
  );
}

/** One file, as a link or a search result opens it. */
export function FileScreen({ route }: StaticScreenProps<{ sessionId: string; fileId: string }>) {
  const { sessionId, fileId } = route.params;
  const navigation = useNavigation();
  const sessionName = useSessionValue(sessionId, (session) => session?.name);
  const { item: file, isDeleted, query } = useItem(sessionId, "file", fileId);
  const { hasViewer, openFile, showInChat, showFileActions } = useFileActions(sessionId);
  const messageId = file?.messageId;

  return (
    <Screen>
      <ScreenHeader
        title={file?.isImage ? "Photo" : "File"}
        subtitle={sessionName}
        actions={
          file && (
            <IconButton
              icon={Ellipsis}
              label="File actions"
              onPress={() => showFileActions(file)}
            />
          )
        }
      />
      <OfflineBanner />
      {file && (
        <>
          <FileDetails file={file} />
          <ScreenFooter hasDivider>
            <Button
              label={hasViewer ? "Open" : "Open or share"}
              icon={hasViewer ? ExternalLink : Share}
              onPress={() => void openFile(file)}
            />
            {messageId ? (
              <Button
                label="Show in chat"
                variant="secondary"
                onPress={() => showInChat(messageId)}
              />
            ) : null}
          </ScreenFooter>
        </>
      )}
      {!file && !isDeleted && <LoadState query={query} />}
      {isDeleted && (
        <DeletedItemState
          sessionId={sessionId}
          noun="file"
          action={{
            label: "Open session",
            onPress: () => navigation.navigate("Session", { sessionId }, { pop: true }),
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xxl,
  },
  titles: { alignSelf: "stretch", gap: spacing.xs },
});
