import Calendar from "lucide-react-native/icons/calendar";
import Repeat from "lucide-react-native/icons/repeat";

import { serializeApiDate } from "../../../lib/calendarDate";
import { describeRecurrenceShort } from "../../../lib/recurrence/describeRecurrence";
import { FieldRow } from "../../../ui/FieldRow";
import { PropertyChip } from "../../../ui/PropertyChip";
import { pickRecurrence } from "../../items/repeat/pickRecurrence";
import { getDueDate } from "../dueDate";
import { applyDueChoice } from "../dueDateSheet/dueChoice";
import { pickDueDate } from "../dueDateSheet/pickDueDate";
import { formatDueDate } from "../formatDueDate";
import type { TaskProperties } from "./quickTask";
import type { QuickAddForm } from "./useQuickAddForm";

/** "Fri 9 Jul" or "Monthly, from Wed 28 Jul"; null without a due date. */
function formatSchedule({ recurrence, ...due }: TaskProperties): string | null {
  const dueText = formatDueDate(due);
  if (!recurrence || dueText === null) return dueText;
  const startText = dueText.replace(/^(?:Today|Tomorrow|Yesterday)/, (word) => word.toLowerCase());
  return `${describeRecurrenceShort(recurrence)}, from ${startText}`;
}

/** The due date and the repeat, which one typed phrase can set together. */
export function ScheduleChip({ form }: { form: QuickAddForm }) {
  const { properties, replacePhrases, cancelPhrases } = form;
  const { dueAt, dueAllDay, recurrence } = properties;

  async function editRecurrence() {
    const startDate = getDueDate(properties) ?? new Date();
    const picked = await pickRecurrence({ recurrence, startDate });
    if (picked === undefined) return;
    if (picked === null) return cancelPhrases("due", { recurrence: null });
    const due =
      dueAt === null
        ? { dueAt: serializeApiDate(startDate, true), dueAllDay: true }
        : { dueAt, dueAllDay };
    replacePhrases("due", { ...due, recurrence: picked });
  }

  async function editDueDate() {
    const choice = await pickDueDate({
      due: properties,
      renderExtraRows: (dismissSheet) => (
        <FieldRow
          icon={Repeat}
          label="Repeat"
          value={recurrence && describeRecurrenceShort(recurrence)}
          placeholder="Never"
          onPress={() => {
            dismissSheet();
            void editRecurrence();
          }}
        />
      ),
    });
    if (!choice) return;
    const due = applyDueChoice(properties, choice);
    if (due.dueAt === null) cancelPhrases("due", { ...due, recurrence: null });
    else replacePhrases("due", { ...due, recurrence });
  }

  return (
    <PropertyChip
      label="Due"
      value={formatSchedule(properties)}
      icon={recurrence ? Repeat : Calendar}
      tone={dueAt === null ? "neutral" : "accent"}
      onPress={() => void editDueDate()}
    />
  );
}
