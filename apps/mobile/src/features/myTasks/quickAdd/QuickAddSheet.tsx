import Calendar from "lucide-react-native/icons/calendar";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { LIMITS } from "../../../api/generated/limits";
import type { Task } from "../../../api/types";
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
import { TextField } from "../../../ui/TextField";
import { getDueDate, type DueFields } from "../../tasks/dueDate";
import { canCreateTasks, toSessionOptions, useSessionNames } from "../taskSessions";
import { NO_DUE_DATE, parseQuickTask, type DueOverride } from "./quickTask";
import { useQuickTaskCreation } from "./useQuickTaskCreation";

interface QuickAddSheetProps {
  initialSessionId: string;
  onAdded: (task: Task) => void;
}

/** Creates a task assigned to the user from one line of text. */
export function QuickAddSheet({ initialSessionId, onAdded }: QuickAddSheetProps) {
  const { drafts } = useClient();
  const sessionNames = useSessionNames(canCreateTasks);
  // The text is a draft, so it persists after the sheet is dismissed.
  const text = useStore(drafts.store, (state) => state.quickAddText);
  const [sessionId, setSessionId] = useState(initialSessionId);
  const [override, setOverride] = useState<DueOverride>();
  const creation = useQuickTaskCreation(onAdded);

  const dateContext = { writtenAt: new Date(), isDayFirst: isDayFirstLocale() };
  const { title, due, phrase } = parseQuickTask(text, override, dateContext);
  const lengthError = getLengthError(title, LIMITS.taskTitle);
  const isValid = title !== "" && !lengthError;
  const isDueParsed = phrase !== "" && override?.phrase !== phrase;
  const hasTime = due.dueAt !== null && !due.dueAllDay;

  function changeDue(nextDue: DueFields) {
    setOverride({ phrase, due: nextDue });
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
        <TextField
          autoFocus
          label="Task"
          placeholder="Send the deck by Friday 5pm"
          value={text}
          hint={isDueParsed ? `“${phrase}” sets the due date.` : "It's assigned to you."}
          error={lengthError}
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={drafts.setQuickAddText}
          onSubmitEditing={submitTask}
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
        onClear={() => changeDue(NO_DUE_DATE)}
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
