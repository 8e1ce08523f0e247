import FileUp from "lucide-react-native/icons/file-up";
import FileX from "lucide-react-native/icons/file-x";
import { useEffect } from "react";

import { hasStatus } from "../../../api/errors";
import { LIMITS } from "../../../api/generated/limits";
import { useClient } from "../../../client/hooks/useClient";
import { discardPreview } from "../../../client/mutations/imports";
import { EmptyState } from "../../../ui/EmptyState";
import { LoadState } from "../../../ui/LoadState";
import { Screen } from "../../../ui/Screen";
import { ScreenHeader } from "../../../ui/ScreenHeader";
import { ImportJob } from "./ImportJob";
import { ImportPreview } from "./ImportPreview";
import { IMPORT_TITLE } from "./importText";
import { useImport } from "./useImports";

interface ImportDetailsProps {
  importId: string;
  /** Receives the session of the import, if it is known and exists. */
  onShowStart: (sessionId: string | undefined) => void;
}

/** An uploaded file, from its preview to its report. */
export function ImportDetails({ importId, onShowStart }: ImportDetailsProps) {
  const client = useClient();
  const query = useImport(importId);
  const isMissing = hasStatus(query.error, 404);
  const taskImport = isMissing ? undefined : query.data;
  const onChooseFile = () => onShowStart(taskImport?.sessionId ?? undefined);

  useEffect(() => () => void discardPreview(client, importId), [client, importId]);

  if (taskImport?.state === "preview") {
    return <ImportPreview saved={taskImport} onChooseFile={onChooseFile} />;
  }
  if (taskImport) return <ImportJob taskImport={taskImport} onChooseFile={onChooseFile} />;
  return (
    <Screen>
      <ScreenHeader title={IMPORT_TITLE} />
      {isMissing ? (
        <EmptyState
          icon={FileX}
          tone="neutral"
          title="This import is no longer available"
          message={`A preview is kept for ${LIMITS.importPreviewHours} hours. Choose the file again to import it.`}
          action={{ label: "Start again", icon: FileUp, onPress: onChooseFile }}
        />
      ) : (
        <LoadState query={query} offlineMessage="Reconnect to see how the import went." />
      )}
    </Screen>
  );
}
