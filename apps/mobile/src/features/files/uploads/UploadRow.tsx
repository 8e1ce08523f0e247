import { useQuery } from "@tanstack/react-query";
import X from "lucide-react-native/icons/x";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { useServices } from "../../../platform/services";
import { spacing } from "../../../theme/tokens";
import { IconButton } from "../../../ui/IconButton";
import { ListRow } from "../../../ui/ListRow";
import { confirmAction } from "../../../ui/overlays/confirmAction";
import { ProgressBar } from "../../../ui/ProgressBar";
import { Text } from "../../../ui/Text";
import { formatTransfer } from "../fileText";
import { FileTile } from "../FileTile";
import { useUploadQueue } from "../UploadsProvider";
import type { Upload } from "./uploadQueue";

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
  const progress = useStore(useUploadQueue().store, ({ active }) =>
    active?.id === upload.id ? active.progress : null,
  );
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
  const queue = useUploadQueue();
  const { id, name, hasFailed, refusal } = upload;

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: "Remove this upload?",
      message: `“${name}” hasn't been sent, and won't be.`,
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) await queue.discard(id);
  }

  return (
    <ListRow
      title={<Text weight="medium">{name}</Text>}
      lineCount={1}
      leading={<UploadTile upload={upload} />}
      onPress={hasFailed ? () => queue.retry(id) : undefined}
      trailingControl={
        <IconButton
          icon={X}
          size={20}
          color="muted"
          label={hasFailed ? `Remove ${name}` : `Cancel upload of ${name}`}
          onPress={() => void (hasFailed ? confirmRemoval() : queue.discard(id))}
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
      {refusal !== undefined && (
        <Text variant="secondary" color="muted">
          {refusal}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ bar: { marginTop: spacing.xs, marginBottom: 2 } });
