import Check from "lucide-react-native/icons/check";
import Share from "lucide-react-native/icons/share";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useIsOffline } from "../../../client/hooks/useClient";
import { formatFileSize } from "../../../lib/fileSize";
import type { LocalFile } from "../../../platform/types";
import { useTheme } from "../../../theme/ThemeProvider";
import { spacing } from "../../../theme/tokens";
import { Button } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { FieldError } from "../../../ui/FieldError";
import { IconTile } from "../../../ui/IconTile";
import { ScreenFooter } from "../../../ui/ScreenFooter";
import { TapGuard } from "../../../ui/TapGuard";
import { Text } from "../../../ui/Text";
import { formatTypeAndSize } from "../../files/fileText";
import type { ExportControls } from "./useExport";

const TILE_SIZE = 40;

// The server sends an export while it writes it, so the total size is unknown.
function ProgressCard({ receivedBytes }: { receivedBytes: number }) {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <ActivityIndicator aria-label="Exporting" color={colors.accent} style={styles.spinner} />
      <View style={styles.texts}>
        <Text variant="row" weight="semibold">
          {receivedBytes > 0 ? `${formatFileSize(receivedBytes)} so far…` : "Starting…"}
        </Text>
        <Text variant="secondary" color="muted">
          Keep this screen open.
        </Text>
      </View>
    </Card>
  );
}

function FileCard({ file }: { file: LocalFile }) {
  return (
    <Card style={styles.card}>
      <IconTile icon={Check} tone="success" size={TILE_SIZE} />
      <View role="status" aria-live="polite" style={styles.texts}>
        <Text variant="row" weight="semibold" numberOfLines={2} ellipsizeMode="middle">
          {file.name}
        </Text>
        <Text variant="secondary" color="muted">
          {formatTypeAndSize(file)}
        </Text>
      </View>
    </Card>
  );
}

/** The state of an export, above the one button that applies to it. */
export function ExportFooter({ state, startExport, cancelExport, shareExport }: ExportControls) {
  const isOffline = useIsOffline();

  if (state.status === "running") {
    return (
      <ScreenFooter hasDivider>
        <ProgressCard receivedBytes={state.receivedBytes} />
        <TapGuard layoutKey={state.status}>
          <Button label="Cancel" variant="secondary" onPress={cancelExport} />
        </TapGuard>
      </ScreenFooter>
    );
  }
  if (state.status === "ready") {
    return (
      <ScreenFooter hasDivider>
        <FileCard file={state.file} />
        <Button label="Save or share" icon={Share} onPress={() => void shareExport(state.file)} />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter hasDivider>
      {state.status === "failed" && <FieldError message={state.message} />}
      <Button
        label={state.status === "failed" ? "Retry" : "Export"}
        isDisabled={isOffline}
        onPress={() => void startExport()}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  spinner: { width: TILE_SIZE, height: TILE_SIZE },
  texts: { flex: 1 },
});
