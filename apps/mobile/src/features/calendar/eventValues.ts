/** The Event Editor's values, and their conversion to and from the API. */
import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameDay } from "date-fns/isSameDay";
import { set } from "date-fns/set";
import { startOfHour } from "date-fns/startOfHour";
import { subMinutes } from "date-fns/subMinutes";

import type { CalendarEvent } from "../../api/types";
import { getEventChanges, type EventChanges } from "../../client/mutations/events";
import { parseCalendarDate, serializeApiDate } from "../../lib/calendarDate";

const DEFAULT_START_TIME = { hours: 9, minutes: 0, seconds: 0, milliseconds: 0 };

/**
 * Local times. With `allDay`, `endAt` is on the last day (inclusive), and the times of day are
 * kept only for when `allDay` is turned off.
 */
export interface Schedule {
  startAt: Date;
  endAt: Date;
  allDay: boolean;
}

type PlainFields = Pick<
  CalendarEvent,
  "title" | "notes" | "location" | "attendeeIds" | "reminderMinutes" | "recurrence"
>;

export interface EventValues extends PlainFields {
  /** One field, so that it is never combined with a part of another user's schedule. */
  schedule: Schedule;
}

export type ApiSchedule = Pick<CalendarEvent, keyof Schedule>;
export type EventFields = ApiSchedule & PlainFields;

/** The next full hour when `day` is today, and otherwise 9:00. */
export function getDefaultStart(day: Date, now: Date): Date {
  return isSameDay(day, now) ? addHours(startOfHour(now), 1) : set(day, DEFAULT_START_TIME);
}

export function createEventValues(startAt: Date): EventValues {
  return {
    title: "",
    notes: "",
    location: "",
    attendeeIds: [],
    reminderMinutes: null,
    recurrence: null,
    schedule: { startAt, endAt: addHours(startAt, 1), allDay: false },
  };
}

export function parseSchedule({ startAt, endAt, allDay }: ApiSchedule): Schedule {
  if (!allDay) return { allDay, startAt: new Date(startAt), endAt: new Date(endAt) };
  const lastDay = addDays(parseCalendarDate(endAt), -1);
  return {
    allDay,
    startAt: set(parseCalendarDate(startAt), DEFAULT_START_TIME),
    endAt: addHours(set(lastDay, DEFAULT_START_TIME), 1),
  };
}

export function parseEvent(event: EventFields): EventValues {
  const { title, notes, location, attendeeIds, reminderMinutes, recurrence } = event;
  const schedule = parseSchedule(event);
  return { title, notes, location, attendeeIds, reminderMinutes, recurrence, schedule };
}

export function serializeEvent({ schedule, ...fields }: EventValues): EventFields {
  const { startAt, endAt, allDay } = schedule;
  return {
    ...fields,
    allDay,
    startAt: serializeApiDate(startAt, allDay),
    endAt: serializeApiDate(allDay ? addDays(endAt, 1) : endAt, allDay),
  };
}

export function getChanges(baseValues: EventValues, values: EventValues): EventChanges {
  return getEventChanges(serializeEvent(baseValues), serializeEvent(values));
}

export function getEndError({ startAt, endAt, allDay }: Schedule): string | undefined {
  if (!allDay) return endAt > startAt ? undefined : "The end must be after the start.";
  const isValid = differenceInCalendarDays(endAt, startAt) >= 0;
  return isValid ? undefined : "The last day can't be before the first.";
}

function moveToDay(date: Date, day: Date): Date {
  return addDays(date, differenceInCalendarDays(day, date));
}

/** Keeps the duration. An invalid `endAt` is unchanged, so that a new `startAt` can fix it. */
export function setStart(schedule: Schedule, value: Date): Schedule {
  const { startAt, endAt, allDay } = schedule;
  const nextStartAt = allDay ? moveToDay(startAt, value) : value;
  if (getEndError(schedule)) return { startAt: nextStartAt, endAt, allDay };
  const nextEndAt = allDay
    ? addDays(endAt, differenceInCalendarDays(value, startAt))
    : new Date(value.getTime() + endAt.getTime() - startAt.getTime());
  return { startAt: nextStartAt, endAt: nextEndAt, allDay };
}

export function setEnd({ startAt, endAt, allDay }: Schedule, value: Date): Schedule {
  return { startAt, endAt: allDay ? moveToDay(endAt, value) : value, allDay };
}

export function setAllDay({ startAt, endAt }: Schedule, allDay: boolean): Schedule {
  // An event that ends at midnight does not include the next day.
  const endsAtMidnight = endAt > startAt && endAt.getHours() === 0 && endAt.getMinutes() === 0;
  return { startAt, endAt: allDay && endsAtMidnight ? subMinutes(endAt, 1) : endAt, allDay };
}
