import type { CalendarEntry } from "./entries";
import type { Period } from "./periods";

/** What `Calendar` passes to the component of each mode. */
export interface ModeProps {
  period: Period;
  now: Date;
  entries: readonly CalendarEntry[];
  onDateChange: (date: Date) => void;
  onEntryPress: (entry: CalendarEntry) => void;
  onCreateEvent?: (startAt: Date) => void;
}
