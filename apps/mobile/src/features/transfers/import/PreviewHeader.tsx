import MessagesSquare from "lucide-react-native/icons/messages-square";
import Pencil from "lucide-react-native/icons/pencil";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "../../../api/generated/limits";
import { useIsOffline } from "../../../client/hooks/useClient";
import type { ImportCorrections, TaskImport } from "../../../client/mutations/imports";
import { COMPACT_FONT_SCALE, spacing } from "../../../theme/tokens";
import { Button } from "../../../ui/Button";
import { Icon } from "../../../ui/Icon";
import { IconTile } from "../../../ui/IconTile";
import { ListRow } from "../../../ui/ListRow";
import { promptText } from "../../../ui/overlays/promptText";
import { showError } from "../../../ui/overlays/showError";
import { FileSummary } from "./FileSummary";
import { QuestionCard } from "./QuestionCard";

interface PreviewHeaderProps {
  preview: TaskImport;
  onCorrect: (corrections: ImportCorrections) => Promise<void>;
  onChangeFile: () => void;
}

/** The file, the name of a new session, and the questions. */
export function PreviewHeader({ preview, onCorrect, onChangeFile }: PreviewHeaderProps) {
  const isOffline = useIsOffline();

  function renameSession() {
    void promptText({
      title: "Name the new session",
      label: "Name",
      initialValue: preview.sessionName,
      maxLength: LIMITS.sessionName,
      onSubmit: (sessionName) => onCorrect({ sessionName }),
    });
  }

  return (
    <View style={styles.header}>
      <FileSummary
        taskImport={preview}
        action={
          <Button
            variant="plain"
            size="small"
            label="Change"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            accessibilityLabel="Change file"
            onPress={onChangeFile}
            style={styles.action}
          />
        }
      />
      {preview.sessionId === null && (
        <ListRow
          title={preview.sessionName}
          subtitle="New session"
          accessibilityLabel={`New session: ${preview.sessionName}`}
          leading={<IconTile icon={MessagesSquare} />}
          trailing={<Icon icon={Pencil} size={18} color="muted" />}
          isDisabled={isOffline}
          onPress={renameSession}
        />
      )}
      {preview.questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          isDisabled={isOffline}
          onAnswer={(value) =>
            void onCorrect({ answers: [{ id: question.id, value }] }).catch(showError)
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
  action: { paddingHorizontal: spacing.xs },
});
