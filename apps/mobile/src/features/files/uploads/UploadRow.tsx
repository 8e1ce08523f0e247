import { useQuery } from "@tanstack/react-query";
import Share from "lucide-react-native/icons/share";
import X from "lucide-react-native/icons/x";
import { StyleSheet } from "react-native";

import { useClient, useIsOffline } from "../../../client/hooks/useClient";
import { usePermissions } from "../../../client/hooks/useSession";
import { useUploadProgress } from "../../../client/hooks/useUploads";
import type { Upload } from "../../../client/uploadQueue";
import { useServices } from "../../../platform/services";
import { spacing } from "../../../theme/tokens";
import { IconButton } from "../../../ui/IconButton";
import { ListRow } from "../../../ui/ListRow";
import { confirmAction } from "../../../ui/overlays/confirmAction";
import { showError } from "../../../ui/overlays/showError";
import { ProgressBar } from "../../../ui/ProgressBar";
import { Text } from "../../../ui/Text";
import { UnsentTapGuard } from "../../chat/unsent/UnsentTapGuard";
import { formatTransfer } from "../fileText";
import { FileTile } from "../FileTile";

function UploadTile({ upload }: { upload: Upload }) {
  const { uploads } = useServices();
  const { data: source } = useQuery({
    queryKey: ["uploadPreview", upload.id],
    async queryFn() {
      const uri = await uploads.getFileUri(upload.id);
      return uri === null ? null : { uri };
    },
    enabled: upload.mime.startsWith("image/"),
  });
  return <FileTile file={upload} source={source} />;
}

function UploadProgress({ upload }: { upload: Upload }) {
  const progress = useUploadProgress(upload.id);
  const waitingText = useIsOffline() ? "Waiting for a connection" : "Waiting";
  return (
    <>
      <ProgressBar progress={progress ?? 0} label={`Uploading ${upload.name}`} style={styles.bar} />
      <Text variant="secondary" color="muted">
        {progress === null ? waitingText : formatTransfer(progress, upload.sizeBytes)}
      </Text>
    </>
  );
}

interface UploadRowProps {
  upload: Upload;
  /** For a list that states the reason once for all of its rows. */
  isReasonHidden?: boolean;
}

export function UploadRow({ upload, isReasonHidden = false }: UploadRowProps) {
  const { uploads, uploadFiles, unsentWork } = useClient();
  const { downloads } = useServices();
  const { id, sessionId, name, hasFailed, errorMessage } = upload;
  const { canEdit } = usePermissions(sessionId);

  /** The saved file may be the only copy, as it is for a photo from the camera. */
  async function shareSavedFile() {
    const uri = await uploadFiles.getFileUri(id);
    if (uri === null) throw new Error(`No saved file has the upload id ${id}`);
    await downloads.shareFile({ ...upload, uri });
  }

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: "Remove this upload?",
      message: `“${name}” hasn't been sent, and won't be.`,
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) unsentWork.cancelEntry(upload);
  }

  return (
    <ListRow
      title={<Text weight="medium">{name}</Text>}
      lineCount={1}
      leading={<UploadTile upload={upload} />}
      onPress={hasFailed && canEdit ? () => uploads.retryEntry(id) : undefined}
      trailingControl={
        <>
          {!canEdit && (
            <IconButton
              icon={Share}
              size={20}
              color="muted"
              label={`Save a copy of ${name}`}
              onPress={() => void shareSavedFile().catch(showError)}
            />
          )}
          <UnsentTapGuard>
            <IconButton
              icon={X}
              size={20}
              color="muted"
              label={hasFailed ? `Remove ${name}` : `Cancel upload of ${name}`}
              onPress={() => void (hasFailed ? confirmRemoval() : unsentWork.cancelEntry(upload))}
            />
          </UnsentTapGuard>
        </>
      }
    >
      {hasFailed ? (
        <Text variant="secondary" weight="semibold" color="danger" aria-live="polite">
          {canEdit ? "Failed – retry" : "Not sent"}
        </Text>
      ) : (
        <UploadProgress upload={upload} />
      )}
      {errorMessage !== null && !isReasonHidden && (
        <Text variant="secondary" color="muted">
          {errorMessage}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ bar: { marginTop: spacing.xs, marginBottom: 2 } });
