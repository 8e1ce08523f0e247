import { setHours } from "date-fns/setHours";
import { subSeconds } from "date-fns/subSeconds";
// The current API opens the form only for a calendar, which takes a permission to get.
import {
  CalendarDialogResultActions,
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from "expo-calendar/legacy";
import { startActivityAsync } from "expo-intent-launcher";
import { Platform } from "react-native";

import type { DeviceCalendar, DeviceEvent, EventFormResult } from "../types";
import { toEventKitRule } from "./eventKitRule";

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

async function showIosEventForm(event: DeviceEvent): Promise<EventFormResult> {
  if (parseInt(String(Platform.Version), 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION) {
    const { granted } = await requestCalendarPermissionsAsync();
    if (!granted) return "denied";
  }
  const { action } = await createEventInCalendarAsync({
    title: event.title,
    notes: event.notes,
    location: event.location,
    url: event.url,
    allDay: event.isAllDay,
    startDate: event.start,
    // EventKit includes the day of an all-day event's end.
    endDate: event.isAllDay ? subSeconds(event.end, 1) : event.end,
    alarms: event.alarmOffsetMinutes === null ? [] : [{ relativeOffset: event.alarmOffsetMinutes }],
    ...(event.timeZone && { timeZone: event.timeZone }),
    ...(event.rule && { recurrenceRule: toEventKitRule(event.rule) }),
  });
  return action === CalendarDialogResultActions.saved ? "saved" : "closed";
}

/** Sends the intent itself, because expo-calendar drops a rule's days on Android. */
async function showAndroidEventForm(event: DeviceEvent): Promise<EventFormResult> {
  // Calendar apps read an all-day time as either UTC or local. Near noon, both give the same day.
  const start = event.isAllDay ? setHours(event.start, 12) : event.start;
  const end = event.isAllDay ? setHours(subSeconds(event.end, 1), 12) : event.end;
  await startActivityAsync("android.intent.action.INSERT", {
    data: "content://com.android.calendar/events",
    extra: {
      title: event.title,
      description: `${event.notes}\n\n${event.url}`.trim(),
      eventLocation: event.location,
      allDay: event.isAllDay,
      beginTime: start.getTime(),
      endTime: end.getTime(),
      ...(event.timeZone && { eventTimezone: event.timeZone }),
      ...(event.rule && { rrule: event.rule }),
    },
  });
  // The result code does not tell whether the event was saved.
  return "closed";
}

export const calendar: DeviceCalendar = {
  showEventForm: Platform.OS === "ios" ? showIosEventForm : showAndroidEventForm,
};
