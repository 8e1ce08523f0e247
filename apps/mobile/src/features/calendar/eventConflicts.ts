import { isSameDay } from "date-fns/isSameDay";

import type { EditConflict } from "../../api/types";
import { formatDateTime, formatShortDayLabel, formatTime } from "../../lib/dateFormat";
import { toTextConflict, type FieldConflict } from "../items/editing/conflicts";
import { parseSchedule, type EventValues, type ApiSchedule } from "./eventValues";

/** "Mon 12 Jul, 9:00 – 10:00" or "Mon 12 Jul, all day". */
function formatScheduleValue({ schedule: { startAt, endAt, allDay } }: EventValues): string {
  const isOneDay = isSameDay(startAt, endAt);
  if (!allDay) {
    return `${formatDateTime(startAt)} – ${isOneDay ? formatTime(endAt) : formatDateTime(endAt)}`;
  }
  const days = isOneDay ? [startAt] : [startAt, endAt];
  return `${days.map((day) => formatShortDayLabel(day)).join(" – ")}, all day`;
}

export function toFieldConflict(conflict: EditConflict): FieldConflict<EventValues> {
  if (conflict.field !== "schedule") return toTextConflict(conflict);
  const storedValue = parseSchedule(conflict.stored as ApiSchedule);
  return { name: "schedule", storedValue, label: "time", formatValue: formatScheduleValue };
}
