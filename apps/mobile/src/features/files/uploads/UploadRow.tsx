import { useQuery } from "@tanstack/react-query";
import X from "lucide-react-native/icons/x";
import { StyleSheet } from "react-native";

import { useClient } from "../../../client/hooks/useClient";
import { useUploadProgress } from "../../../client/hooks/useUploads";
import type { Upload } from "../../../client/uploadQueue";
import { useServices } from "../../../platform/services";
import { spacing } from "../../../theme/tokens";
import { IconButton } from "../../../ui/IconButton";
import { ListRow } from "../../../ui/ListRow";
import { confirmAction } from "../../../ui/overlays/confirmAction";
import { ProgressBar } from "../../../ui/ProgressBar";
import { Text } from "../../../ui/Text";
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
  return (
    <>
      <ProgressBar progress={progress ?? 0} label={`Uploading ${upload.name}`} style={styles.bar} />
      <Text variant="secondary" color="muted">
        {progress === null ? "Waiting" : formatTransfer(progress, upload.sizeBytes)}
      </Text>
    </>
  );
}

export function UploadRow({ upload }: { upload: Upload }) {
  const { uploads } = useClient();
  const { id, name, hasFailed, errorMessage } = upload;

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: "Remove this upload?",
      message: `“${name}” hasn't been sent, and won't be.`,
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) await uploads.removeEntry(id);
  }

  return (
    <ListRow
      title={<Text weight="medium">{name}</Text>}
      lineCount={1}
      leading={<UploadTile upload={upload} />}
      onPress={hasFailed ? () => uploads.retryEntry(id) : undefined}
      trailingControl={
        <IconButton
          icon={X}
          size={20}
          color="muted"
          label={hasFailed ? `Remove ${name}` : `Cancel upload of ${name}`}
          onPress={() => void (hasFailed ? confirmRemoval() : uploads.removeEntry(id))}
        />
      }
    >
      {hasFailed ? (
        <Text variant="secondary" weight="semibold" color="danger" aria-live="polite">
          Failed – retry
        </Text>
      ) : (
        <UploadProgress upload={upload} />
      )}
      {errorMessage !== null && (
        <Text variant="secondary" color="muted">
          {errorMessage}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ bar: { marginTop: spacing.xs, marginBottom: 2 } });
