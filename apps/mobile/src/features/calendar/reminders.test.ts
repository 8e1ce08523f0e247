import { formatReminder, listReminderOptions } from "./reminders";

jest.mock("expo-localization", () => ({
  getCalendars: () => [{ firstWeekday: 2 }],
  getLocales: () => [{ languageTag: "en-GB" }],
}));

test.each([
  [0, false, /^When it starts$/],
  [90, false, /^90 minutes before$/],
  [60, false, /^1 hour before$/],
  [20160, false, /^2 weeks before$/],
  [0, true, /^On the day at 0?9:00/],
  [15, true, /^On the day at 0?8:45/],
  [1440, true, /^1 day before at 0?9:00/],
])("%i minutes with allDay=%s reads as %s", (minutes, isAllDay, expectedText) => {
  expect(formatReminder(minutes, isAllDay)).toMatch(expectedText);
});

test("the options include a stored value that is not a preset", () => {
  const schedule = { startAt: new Date(2027, 2, 12), endAt: new Date(2027, 2, 12), allDay: true };

  const values = listReminderOptions(schedule, 15).map(({ value }) => value);

  expect(values).toEqual([null, 0, 15, 1440, 2880, 10080]);
});
