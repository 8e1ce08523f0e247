import { minutesInDay, minutesInHour } from "date-fns/constants";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { set } from "date-fns/set";
import { subMinutes } from "date-fns/subMinutes";

import { formatDateTime, formatShortDayLabel, formatTime } from "../../lib/dateFormat";
import { pluralize } from "../../lib/text";
import type { Option } from "../../ui/overlays/OptionList";
import type { Schedule } from "./eventValues";

const MINUTES_PER_WEEK = 7 * minutesInDay;
const TIMED_PRESETS = [0, 5, 15, 30, minutesInHour, minutesInDay, MINUTES_PER_WEEK];
const ALL_DAY_PRESETS = [0, minutesInDay, 2 * minutesInDay, MINUTES_PER_WEEK];
/** The reminder of an all-day event counts back from this time on its first day. */
const ALL_DAY_REFERENCE_TIME = { hours: 9, minutes: 0, seconds: 0, milliseconds: 0 };
/** No time zone has a DST transition in the four weeks before this date. */
const SAMPLE_DAY = new Date(2001, 6, 31);

function formatOffset(minutes: number): string {
  if (minutes % MINUTES_PER_WEEK === 0) return pluralize(minutes / MINUTES_PER_WEEK, "week");
  if (minutes % minutesInDay === 0) return pluralize(minutes / minutesInDay, "day");
  if (minutes % minutesInHour === 0) return pluralize(minutes / minutesInHour, "hour");
  return pluralize(minutes, "minute");
}

/** "15 minutes before", or for an all-day event "1 day before at 9:00". */
export function formatReminder(minutes: number, isAllDay = false): string {
  if (!isAllDay) return minutes === 0 ? "When it starts" : `${formatOffset(minutes)} before`;
  const time = subMinutes(set(SAMPLE_DAY, ALL_DAY_REFERENCE_TIME), minutes);
  const dayCount = differenceInCalendarDays(SAMPLE_DAY, time);
  const day = dayCount === 0 ? "On the day" : `${formatOffset(dayCount * minutesInDay)} before`;
  return `${day} at ${formatTime(time)}`;
}

/** The presets and `selectedMinutes`, each with the moment that it means for `schedule`. */
export function listReminderOptions(
  { startAt, allDay }: Schedule,
  selectedMinutes: number | null,
): Option<number | null>[] {
  const offsets = new Set(allDay ? ALL_DAY_PRESETS : TIMED_PRESETS);
  if (selectedMinutes !== null) offsets.add(selectedMinutes);
  const options = [...offsets]
    .sort((first, second) => first - second)
    .map((minutes) => ({
      value: minutes,
      label: formatReminder(minutes, allDay),
      description: allDay
        ? formatShortDayLabel(subMinutes(set(startAt, ALL_DAY_REFERENCE_TIME), minutes))
        : formatDateTime(subMinutes(startAt, minutes)),
    }));
  return [{ value: null, label: "No reminder" }, ...options];
}
