import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useEffect, useRef } from "react";
import { StyleSheet, View, type TextInput } from "react-native";

import { useIsOffline } from "../../../client/hooks/useClient";
import { formatNumber } from "../../../lib/text";
import { spacing } from "../../../theme/tokens";
import { Button } from "../../../ui/Button";
import { FieldError } from "../../../ui/FieldError";
import { IconButton } from "../../../ui/IconButton";
import { SheetBody } from "../../../ui/overlays/SheetBody";
import { Text } from "../../../ui/Text";
import { AssigneeSuggestions } from "./AssigneeSuggestions";
import { QuickAddChips } from "./QuickAddChips";
import { useIsQuickAddTopmost } from "./quickAddOverlay";
import { QuickTaskField } from "./QuickTaskField";
import { SubmissionStatus } from "./SubmissionStatus";
import { UnsentTasksCard } from "./UnsentTasksCard";
import { useQuickAddForm, type QuickAddContext } from "./useQuickAddForm";
import { useQuickAddSubmission, type DetailsRequest } from "./useQuickAddSubmission";

interface QuickAddSheetProps {
  context: QuickAddContext;
  /** The default session when `context` has none. */
  lastSessionId: string | null;
  onOpenDetails: (request: DetailsRequest) => void;
}

/** Creates tasks from typed or pasted lines, and stays open for more. */
export function QuickAddSheet({ context, lastSessionId, onOpenDetails }: QuickAddSheetProps) {
  const form = useQuickAddForm(context, lastSessionId);
  const submission = useQuickAddSubmission(form, onOpenDetails);
  const { ambiguousMention, lineCount, isOneTask } = form;
  const hasSeveralTasks = lineCount > 1 && !isOneTask;
  const isOffline = useIsOffline();
  const isSubmitDisabled = !form.isValid || submission.isPreparing || isOffline;
  const inputRef = useRef<TextInput>(null);

  // A picker dismisses the keyboard, which returns when that picker has closed.
  const isTopmost = useIsQuickAddTopmost();
  useEffect(() => {
    if (isTopmost) inputRef.current?.focus();
  }, [isTopmost]);

  function submitTasks() {
    if (!isSubmitDisabled) submission.submitTasks();
    inputRef.current?.focus();
  }

  return (
    <SheetBody>
      <View style={styles.content}>
        {submission.failedEntries.map((entry) => (
          <UnsentTasksCard
            key={entry.id}
            entry={entry}
            onEdit={() => submission.editEntry(entry)}
            onDiscard={() => submission.discardEntry(entry)}
          />
        ))}
        {isOffline && (
          <Text role="status" variant="secondary" color="muted">
            You're offline. Your text is kept, so you can add it when you reconnect.
          </Text>
        )}
        <QuickTaskField
          ref={inputRef}
          text={form.text}
          phrases={form.tasks.flatMap(({ phrases }) => phrases)}
          isShared={form.isShared}
          onChangeText={form.changeText}
          onIgnorePhrase={form.ignorePhrase}
          onSubmit={submitTasks}
        />
        <FieldError message={form.error} />
        {ambiguousMention ? (
          <AssigneeSuggestions
            people={ambiguousMention.candidates}
            onPick={(person) => form.completeMention(ambiguousMention, person)}
            onIgnore={() => form.ignorePhrase(ambiguousMention)}
          />
        ) : (
          <QuickAddChips form={form} hasSessionChip={context.sessionId === undefined} />
        )}
        <View style={styles.footer}>
          <SubmissionStatus
            addedCount={submission.addedCount}
            pendingCount={submission.pendingCount}
          />
          {lineCount > 1 && (
            <Button
              variant="plain"
              size="small"
              label={isOneTask ? `Split into ${formatNumber(lineCount)}` : "Keep as one"}
              onPress={() => form.setIsOneTask(!isOneTask)}
            />
          )}
          {hasSeveralTasks ? (
            <Button
              size="small"
              label={`Add ${formatNumber(lineCount)} tasks`}
              isDisabled={isSubmitDisabled}
              onPress={submitTasks}
            />
          ) : (
            <>
              <Button
                variant="plain"
                size="small"
                label="More details"
                isDisabled={isOffline}
                onPress={submission.requestDetails}
              />
              <IconButton
                icon={ArrowUp}
                label="Add task"
                variant="primary"
                isDisabled={isSubmitDisabled}
                onPress={submitTasks}
              />
            </>
          )}
        </View>
      </View>
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingHorizontal: spacing.gutter },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
  },
});
