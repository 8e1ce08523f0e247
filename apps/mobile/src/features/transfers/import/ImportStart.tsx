import FileUp from "lucide-react-native/icons/file-up";
import FileX from "lucide-react-native/icons/file-x";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { ScrollView, StyleSheet } from "react-native";

import { useIsOffline } from "../../../client/hooks/useClient";
import { useSessionValue } from "../../../client/hooks/useSession";
import { formatFileSize } from "../../../lib/fileSize";
import { isolateName, preventLineBreaks } from "../../../lib/text";
import { spacing } from "../../../theme/tokens";
import { Button } from "../../../ui/Button";
import { EmptyState } from "../../../ui/EmptyState";
import { OfflineBanner } from "../../../ui/OfflineBanner";
import { Screen } from "../../../ui/Screen";
import { ScreenFooter } from "../../../ui/ScreenFooter";
import { ScreenHeader } from "../../../ui/ScreenHeader";
import { ImportProgress } from "./ImportProgress";
import { describeTarget, IMPORT_TITLE } from "./importText";
import { RecentImports } from "./RecentImports";
import { SourceGuide } from "./SourceGuide";
import { useImportUpload, type Upload } from "./useImportUpload";

function UploadStatus({ upload }: { upload: Upload }) {
  const { name, sizeBytes } = upload.file;
  if (upload.status === "failed") {
    const title = `Couldn't import “${isolateName(name)}”`;
    return <EmptyState icon={FileX} tone="danger" title={title} message={upload.message} />;
  }
  return (
    <ImportProgress
      title={upload.progress < 1 ? "Uploading…" : "Reading the file…"}
      message={`${isolateName(name)} · ${preventLineBreaks(formatFileSize(sizeBytes))}`}
      progress={upload.progress}
    />
  );
}

interface ImportStartProps {
  sessionId: string | undefined;
  onOpenImport: (importId: string) => void;
}

/** The steps before a preview: where to get a file, choosing it, and its upload. */
export function ImportStart({ sessionId, onOpenImport }: ImportStartProps) {
  const isOffline = useIsOffline();
  const sessionName = useSessionValue(sessionId ?? "", (session) => session?.name);
  const { upload, chooseFile, sendFile, cancelUpload } = useImportUpload(sessionId, onOpenImport);
  const canRetry = upload?.status === "failed" && upload.isRetryable;

  return (
    <Screen>
      <ScreenHeader title={IMPORT_TITLE} subtitle={describeTarget(sessionName)} />
      <OfflineBanner detail="Reconnect to import." />
      {upload ? (
        <UploadStatus upload={upload} />
      ) : (
        <ScrollView contentContainerStyle={styles.content}>
          <SourceGuide />
          <RecentImports sessionId={sessionId} onOpen={onOpenImport} />
        </ScrollView>
      )}
      <ScreenFooter hasDivider={!upload}>
        {canRetry && (
          <Button
            label="Retry"
            icon={RotateCw}
            isDisabled={isOffline}
            onPress={() => void sendFile(upload)}
          />
        )}
        {upload?.status === "sending" ? (
          <Button label="Cancel" variant="secondary" onPress={cancelUpload} />
        ) : (
          <Button
            label={upload ? "Choose another file" : "Choose a file"}
            variant={canRetry ? "secondary" : "primary"}
            icon={FileUp}
            isDisabled={isOffline}
            onPress={() => void chooseFile()}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.lg } });
