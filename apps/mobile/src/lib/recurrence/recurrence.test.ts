import {
  describeRecurrence,
  describeRecurrenceChange,
  describeRecurrenceShort,
} from "./describeRecurrence";
import { moveRecurrence } from "./recurrence";
import { buildRule, readRule } from "./repeatPattern";

jest.mock("expo-localization", () => ({
  getCalendars: () => [{ firstWeekday: 2 }],
  getLocales: () => [{ languageTag: "en-GB" }],
}));

const MONDAY = new Date(2027, 2, 8);

const EDITABLE_RULES = [
  ["FREQ=DAILY", "Every day", "Daily"],
  ["FREQ=DAILY;INTERVAL=3;COUNT=5", "Every 3 days, 5 times", "Every 3 days"],
  ["FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR", "Every weekday", "Weekdays"],
  ["FREQ=WEEKLY;BYDAY=MO,WE,SU", "Every week on Mon, Wed and Sun", "Weekly"],
  [
    "FREQ=WEEKLY;INTERVAL=2;BYDAY=MO;UNTIL=20270830",
    "Every 2 weeks on Monday, until 30 August",
    "Every 2 weeks",
  ],
  [
    "FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,SU;WKST=SU",
    "Every 2 weeks on Monday and Sunday",
    "Every 2 weeks",
  ],
  ["FREQ=MONTHLY;BYMONTHDAY=12", "Every month on the 12th", "Monthly"],
  ["FREQ=MONTHLY;BYMONTHDAY=22", "Every month on the 22nd", "Monthly"],
  ["FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1", "Every month on the 30th", "Monthly"],
  ["FREQ=MONTHLY;BYMONTHDAY=-1", "Every month on the last day", "Monthly"],
  ["FREQ=MONTHLY;BYDAY=-1FR", "Every month on the last Friday", "Monthly"],
  ["FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1", "Every year on 29 February", "Yearly"],
];

const toRecurrence = (rule) => ({ rule, timeZone: "Europe/Berlin" });

test.each(EDITABLE_RULES)("%s is described", (rule, long, short) => {
  expect(describeRecurrence(toRecurrence(rule), MONDAY)).toBe(long);
  expect(describeRecurrenceShort(toRecurrence(rule))).toBe(short);
});

test.each(EDITABLE_RULES)("%s is built again from its pattern", (rule) => {
  expect(buildRule(readRule(rule, MONDAY))).toBe(rule);
});

test("a rule without days is described without a day", () => {
  expect(describeRecurrence(toRecurrence("FREQ=WEEKLY"), MONDAY)).toBe("Every week");
});

test("an end in UTC is read as an instant", () => {
  const { end } = readRule("FREQ=DAILY;UNTIL=20270830T215959Z", MONDAY);

  expect(end.lastDay).toEqual(new Date("2027-08-30T21:59:59Z"));
});

test.each([
  "FREQ=MONTHLY;BYMONTHDAY=2,15",
  "FREQ=MONTHLY;BYMONTHDAY=31",
  "FREQ=MONTHLY;BYMONTHDAY=-2",
  "FREQ=MONTHLY;BYDAY=5FR",
  "FREQ=DAILY;BYMONTH=1",
  "FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO",
  "FREQ=HOURLY",
])("%s, which the app cannot edit, is described neutrally", (rule) => {
  expect(describeRecurrence(toRecurrence(rule), MONDAY)).toBe("Repeats on a custom schedule");
});

test.each([
  ["FREQ=WEEKLY;BYDAY=MO,WE;COUNT=4", "FREQ=WEEKLY;BYDAY=TU,TH;COUNT=4"],
  ["FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR", "FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR"],
  ["FREQ=MONTHLY;BYMONTHDAY=8", "FREQ=MONTHLY;BYMONTHDAY=9"],
  ["FREQ=MONTHLY;BYDAY=2MO", "FREQ=MONTHLY;BYDAY=2TU"],
  ["FREQ=MONTHLY;BYMONTHDAY=8,15", "FREQ=MONTHLY;BYMONTHDAY=8,15"],
])("moving %s by a day gives %s", (rule, expected) => {
  const moved = moveRecurrence(toRecurrence(rule), MONDAY, new Date(2027, 2, 9));

  expect(moved).toEqual(toRecurrence(expected));
});

test.each([
  ["FREQ=WEEKLY;BYDAY=FR;COUNT=3", "set it to repeat every week on Friday, 3 times"],
  ["FREQ=WEEKLY", "set it to repeat every week"],
  ["FREQ=MONTHLY;BYMONTHDAY=2,15", "set it to repeat on a custom schedule"],
  [null, "stopped it from repeating"],
])("the activity line for %s is “%s”", (rule, expected) => {
  expect(describeRecurrenceChange(rule && toRecurrence(rule))).toBe(expected);
});
