import { setHours } from "date-fns/setHours";
import Calendar from "lucide-react-native/icons/calendar";
import CalendarArrowUp from "lucide-react-native/icons/calendar-arrow-up";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Clock from "lucide-react-native/icons/clock";
import Sun from "lucide-react-native/icons/sun";
import Sunrise from "lucide-react-native/icons/sunrise";
import type { ReactNode } from "react";

import { serializeApiDate } from "../../../lib/calendarDate";
import { formatDate } from "../../../lib/dateFormat";
import { DateTimeField } from "../../../ui/DateTimeField";
import { Divider } from "../../../ui/Divider";
import { ListRow } from "../../../ui/ListRow";
import { presentOverlay } from "../../../ui/overlays/overlayStore";
import { SheetBody } from "../../../ui/overlays/SheetBody";
import { Text } from "../../../ui/Text";
import { getDueDate, NO_DUE_DATE, type DueFields } from "../dueDate";
import { getShortcutDays, type DueChoice } from "./dueChoice";

const DEFAULT_DUE_HOUR = 9;

const SHORTCUTS = [
  { name: "today", label: "Today", icon: Sun },
  { name: "tomorrow", label: "Tomorrow", icon: Sunrise },
  { name: "nextWeek", label: "Next week", icon: CalendarArrowUp },
] as const;

interface DueDateOptions {
  title?: string;
  /** The current value. Omit it for several tasks. */
  due?: DueFields;
  /** Rows after the time. `dismissSheet` closes the sheet without a choice. */
  renderExtraRows?: (dismissSheet: () => void) => ReactNode;
}

/** Resolves with the choice for `applyDueChoice`, or with undefined if dismissed. */
export function pickDueDate({
  title = "Due date",
  due = NO_DUE_DATE,
  renderExtraRows,
}: DueDateOptions = {}): Promise<DueChoice | undefined> {
  return presentOverlay<DueChoice>({ label: title }, (close) => (
    <DueDateSheet title={title} due={due} onChoose={close}>
      {renderExtraRows?.(() => close())}
    </DueDateSheet>
  ));
}

interface DueDateSheetProps {
  title: string;
  due: DueFields;
  children: ReactNode;
  onChoose: (choice: DueChoice) => void;
}

function DueDateSheet({ title, due, children, onChoose }: DueDateSheetProps) {
  const days = getShortcutDays(new Date());
  const dueDate = getDueDate(due);

  function chooseDue(date: Date, dueAllDay: boolean) {
    onChoose({ due: { dueAt: serializeApiDate(date, dueAllDay), dueAllDay } });
  }

  return (
    <SheetBody title={title}>
      {SHORTCUTS.map(({ name, label, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={label}
          accessibilityLabel={label}
          trailing={
            <Text color="muted">
              {formatDate(days[name], { weekday: "short", day: "numeric", month: "short" })}
            </Text>
          }
          onPress={() => onChoose({ day: days[name] })}
        />
      ))}
      <ListRow icon={CalendarOff} title="None" onPress={() => onChoose({ due: NO_DUE_DATE })} />
      <Divider />
      <DateTimeField
        icon={Calendar}
        label="Date"
        placeholder="Pick a date"
        mode="date"
        value={dueDate}
        onChange={(day) => onChoose({ day })}
      />
      <DateTimeField
        icon={Clock}
        label="Time"
        placeholder="Add a time"
        mode={dueDate ? "time" : "datetime"}
        value={due.dueAllDay ? null : dueDate}
        defaultValue={dueDate ? setHours(dueDate, DEFAULT_DUE_HOUR) : undefined}
        onChange={(date) => chooseDue(date, false)}
        onClear={dueDate ? () => chooseDue(dueDate, true) : undefined}
      />
      {children}
    </SheetBody>
  );
}
