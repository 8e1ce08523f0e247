import type { CalendarEvent } from "../../api/types";
import { getDayKey, parseApiDate } from "../../lib/calendarDate";
import type { DeviceEvent } from "../../platform/types";
import { buildShareUrl } from "../items/sessionLinks";
import { getZonedDay } from "./zonedDay";

const HOUR_MS = 3_600_000;
/** The reminder of an all-day event counts back from 09:00 of its first day. */
const ALL_DAY_REMINDER_MINUTES = 9 * 60;
/** Exceeds any clock change, and is less than the time to the next occurrence. */
const UNTIL_MARGIN_MS = 3 * HOUR_MS;

/** RFC 5545 requires the UNTIL of a timed series to be a UTC time. The server also takes a date. */
function convertUntil(rule: string, startAt: string, timeZone: string): string {
  return rule.replace(/UNTIL=(\d{4})(\d\d)(\d\d)(?!T)/, (_, year, month, day) => {
    const firstDay = getDayKey(getZonedDay(startAt, timeZone));
    const spanMs = Date.parse(`${year}-${month}-${day}`) - Date.parse(firstDay);
    const until = new Date(Date.parse(startAt) + spanMs + UNTIL_MARGIN_MS);
    return `UNTIL=${until.toISOString().replace(/[-:]|\.\d+/g, "")}`;
  });
}

/** With `event.recurrence`, its times must be those of the first occurrence. */
export function toDeviceEvent(event: CalendarEvent, serverUrl: string): DeviceEvent {
  const { id, sessionId, allDay, startAt, recurrence, reminderMinutes } = event;
  const timeZone = allDay ? null : (recurrence?.timeZone ?? null);
  const rule = recurrence?.rule ?? null;
  const reminderBase = allDay ? ALL_DAY_REMINDER_MINUTES : 0;
  return {
    title: event.title,
    notes: event.notes,
    location: event.location,
    url: buildShareUrl(serverUrl, { sessionId, item: { kind: "event", id } }),
    isAllDay: allDay,
    start: parseApiDate(startAt, allDay),
    end: parseApiDate(event.endAt, allDay),
    alarmOffsetMinutes: reminderMinutes === null ? null : reminderBase - reminderMinutes,
    timeZone,
    rule: rule && timeZone ? convertUntil(rule, startAt, timeZone) : rule,
  };
}
