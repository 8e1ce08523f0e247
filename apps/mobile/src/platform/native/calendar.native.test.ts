import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { startActivityAsync } from "expo-intent-launcher";
import { Platform } from "react-native";

import { calendar } from "./calendar";

jest.mock("expo-calendar/legacy", () => ({
  CalendarDialogResultActions: { saved: "saved" },
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const SERIES = {
  title: "Stand-up",
  notes: "Bring the list",
  location: "Studio",
  url: "https://threadwork.test/s/1",
  isAllDay: false,
  start: new Date("2027-03-01T09:00:00Z"),
  end: new Date("2027-03-01T09:15:00Z"),
  alarmOffsetMinutes: -10,
  rule: "FREQ=WEEKLY;BYDAY=MO,WE",
  timeZone: "Europe/Lisbon",
};
const TWO_DAYS = { isAllDay: true, start: new Date(2027, 2, 1), end: new Date(2027, 2, 3) };

if (Platform.OS === "ios") {
  const setVersion = (version) => jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  const getFormFields = () => createEventInCalendarAsync.mock.lastCall[0];

  beforeEach(() => {
    setVersion("18.1");
    createEventInCalendarAsync.mockReset().mockResolvedValue({ action: "saved" });
    requestCalendarPermissionsAsync.mockReset().mockResolvedValue({ granted: false });
  });

  test("from iOS 17 on, the form opens without a permission", async () => {
    expect(await calendar.showEventForm(SERIES)).toBe("saved");
  });

  test("before iOS 17, a denied permission opens no form", async () => {
    setVersion("16.7");

    expect(await calendar.showEventForm(SERIES)).toBe("denied");
    expect(createEventInCalendarAsync).not.toHaveBeenCalled();
  });

  test("an all-day event ends within its last day", async () => {
    await calendar.showEventForm({ ...SERIES, ...TWO_DAYS });

    expect(getFormFields().endDate).toEqual(new Date(2027, 2, 2, 23, 59, 59));
  });

  test.each([
    ["FREQ=DAILY;INTERVAL=3;COUNT=5", { frequency: "daily", interval: 3, occurrence: 5 }],
    ["FREQ=WEEKLY;BYDAY=MO", { daysOfTheWeek: [{ dayOfTheWeek: 2, weekNumber: 0 }] }],
    ["FREQ=MONTHLY;BYDAY=-1SU", { daysOfTheWeek: [{ dayOfTheWeek: 1, weekNumber: -1 }] }],
    ["FREQ=MONTHLY;BYMONTHDAY=28,29;BYSETPOS=-1", { daysOfTheMonth: [28, 29], setPositions: [-1] }],
    ["FREQ=DAILY;UNTIL=20270310T120000Z", { endDate: "2027-03-10T12:00:00.000Z" }],
  ])("%s reaches EventKit", async (rule, expected) => {
    await calendar.showEventForm({ ...SERIES, rule });

    expect(getFormFields().recurrenceRule).toMatchObject(expected);
  });
} else {
  const getExtras = () => startActivityAsync.mock.lastCall[1].extra;

  test("the intent has the whole rule and its zone", async () => {
    await calendar.showEventForm(SERIES);

    expect(getExtras()).toMatchObject({ rrule: SERIES.rule, eventTimezone: "Europe/Lisbon" });
  });

  test("an all-day event starts on its first day and ends on its last", async () => {
    await calendar.showEventForm({ ...SERIES, ...TWO_DAYS });

    const { beginTime, endTime } = getExtras();
    expect([beginTime, endTime].map((time) => new Date(time).getDate())).toEqual([1, 2]);
  });
}
