import Search from "lucide-react-native/icons/search";
import { useState } from "react";

import { useIsOffline } from "../../../client/hooks/useClient";
import { confirmImport, type TaskImport } from "../../../client/mutations/imports";
import { COMPACT_FONT_SCALE } from "../../../theme/tokens";
import { Button } from "../../../ui/Button";
import { IconButton } from "../../../ui/IconButton";
import { OfflineBanner } from "../../../ui/OfflineBanner";
import { confirmAction } from "../../../ui/overlays/confirmAction";
import { Screen } from "../../../ui/Screen";
import { ScreenFooter } from "../../../ui/ScreenFooter";
import { ScreenHeader } from "../../../ui/ScreenHeader";
import { SearchField } from "../../../ui/SearchField";
import { TapGuard } from "../../../ui/TapGuard";
import { Text } from "../../../ui/Text";
import { useUnsavedChangesGuard } from "../../../ui/useUnsavedChangesGuard";
import { describeState, describeTarget, IMPORT_TITLE } from "./importText";
import { PreviewList } from "./PreviewList";
import { hasLongGroup } from "./previewRows";
import { useCorrections } from "./useCorrections";
import { useImportJob } from "./useImportJob";

function confirmFileChange(): Promise<boolean> {
  return confirmAction({
    title: "Choose another file?",
    message: "The choices you made for this one will be lost.",
    confirmLabel: "Choose another file",
    cancelLabel: "Keep this file",
  });
}

interface ImportPreviewProps {
  /** The server's version, without the corrections in flight. */
  saved: TaskImport;
  onChooseFile: () => void;
}

/** What the file will become. Every guess can be corrected before the import starts. */
export function ImportPreview({ saved, onChooseFile }: ImportPreviewProps) {
  const isOffline = useIsOffline();
  const { preview, hasCorrections, isSaving, saveCorrections } = useCorrections(saved);
  const { startJob, isStarting } = useImportJob(saved.id, confirmImport);
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  useUnsavedChangesGuard(hasCorrections && !isStarting);

  async function changeFile() {
    if (!hasCorrections || (await confirmFileChange())) onChooseFile();
  }

  return (
    <Screen>
      {query === null ? (
        <ScreenHeader
          title={IMPORT_TITLE}
          subtitle={preview.sessionId ? describeTarget(preview.sessionName) : undefined}
          actions={
            hasLongGroup(preview) && (
              <IconButton icon={Search} label="Find a name" onPress={() => setQuery("")} />
            )
          }
        />
      ) : (
        <ScreenHeader
          onBack={() => setQuery(null)}
          actions={
            <Button
              variant="plain"
              size="small"
              label="Done"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              onPress={() => setQuery(null)}
            />
          }
        >
          <SearchField
            autoFocus
            placeholder="Column, status or person"
            value={query}
            onChangeText={setQuery}
          />
        </ScreenHeader>
      )}
      <OfflineBanner detail="Reconnect to import." />
      <PreviewList
        preview={preview}
        query={query ?? ""}
        onCorrect={saveCorrections}
        onChangeFile={() => void changeFile()}
      />
      {/* The button appears where the upload's Cancel was. */}
      <TapGuard layoutKey={preview.id}>
        <ScreenFooter hasDivider>
          {preview.blocker !== null && (
            <Text
              role="status"
              variant="secondary"
              color="muted"
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {preview.blocker}
            </Text>
          )}
          <Button
            label={describeState(preview)}
            isLoading={isStarting || isSaving}
            isDisabled={isOffline || preview.blocker !== null}
            onPress={startJob}
          />
        </ScreenFooter>
      </TapGuard>
    </Screen>
  );
}
