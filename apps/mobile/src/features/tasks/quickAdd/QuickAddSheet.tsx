import Calendar from "lucide-react-native/icons/calendar";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { LIMITS } from "../../../api/generated/limits";
import { useClient } from "../../../client/hooks/useClient";
import { serializeApiDate } from "../../../lib/calendarDate";
import { isDayFirstLocale } from "../../../lib/dateParsing/dateOrder";
import { getLengthError } from "../../../lib/text";
import { spacing } from "../../../theme/tokens";
import { Button } from "../../../ui/Button";
import { DateTimeField } from "../../../ui/DateTimeField";
import { FieldRow } from "../../../ui/FieldRow";
import { pickOption } from "../../../ui/overlays/pickOption";
import { SheetBody } from "../../../ui/overlays/SheetBody";
import { getDueDate, type DueFields } from "../dueDate";
import { canCreateTasks, toSessionOptions, useSessionNames } from "../taskSessions";
import { parseQuickTask, type DueCorrections } from "./quickTask";
import { QuickTaskField } from "./QuickTaskField";
import { useQuickTaskCreation, type CreatedTask } from "./useQuickTaskCreation";

interface QuickAddSheetProps {
  initialSessionId: string;
  onAdded: (task: CreatedTask) => void;
}

/** Creates a task assigned to the user from one line of text. */
export function QuickAddSheet({ initialSessionId, onAdded }: QuickAddSheetProps) {
  const { drafts } = useClient();
  const sessionNames = useSessionNames(canCreateTasks);
  // The text is a draft, so it persists after the sheet is dismissed.
  const text = useStore(drafts.store, (state) => state.quickAddText);
  const [sessionId, setSessionId] = useState(initialSessionId);
  const [corrections, setCorrections] = useState<DueCorrections>({ ignoredPhrases: [] });
  const creation = useQuickTaskCreation(onAdded);

  const dateContext = { writtenAt: new Date(), isDayFirst: isDayFirstLocale() };
  const { title, due, phrase, phraseIndex } = parseQuickTask(text, corrections, dateContext);
  const lengthError = getLengthError(title, LIMITS.taskTitle);
  const isValid = title !== "" && !lengthError;
  const hasTime = due.dueAt !== null && !due.dueAllDay;

  function changeDue(nextDue: DueFields) {
    setCorrections({ ...corrections, override: { phrase, due: nextDue } });
  }

  /** Also clears a picked date. */
  function ignorePhrase() {
    setCorrections({ ignoredPhrases: [...corrections.ignoredPhrases, phrase] });
  }

  async function pickSession() {
    const options = toSessionOptions(sessionNames);
    const pickedId = await pickOption({ title: "Session", options, selected: sessionId });
    if (pickedId !== undefined) setSessionId(pickedId);
  }

  function submitTask() {
    if (isValid && !creation.isPending) creation.mutate({ sessionId, title, due });
  }

  return (
    <SheetBody title="New task">
      <View style={styles.section}>
        <QuickTaskField
          text={text}
          phrase={phrase}
          phraseIndex={phraseIndex}
          error={lengthError}
          isReadOnly={creation.isPending}
          onChangeText={drafts.setQuickAddText}
          onIgnorePhrase={ignorePhrase}
          onSubmit={submitTask}
        />
      </View>
      <DateTimeField
        icon={Calendar}
        label="Due"
        mode={hasTime ? "datetime" : "date"}
        value={getDueDate(due)}
        onChange={(date) =>
          changeDue({ dueAt: serializeApiDate(date, !hasTime), dueAllDay: !hasTime })
        }
        onClear={ignorePhrase}
      />
      <FieldRow
        icon={MessagesSquare}
        label="Session"
        value={sessionNames[sessionId]}
        onPress={() => void pickSession()}
      />
      <View style={styles.section}>
        <Button
          label="Add task"
          isLoading={creation.isPending}
          isDisabled={!isValid}
          onPress={submitTask}
        />
      </View>
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
