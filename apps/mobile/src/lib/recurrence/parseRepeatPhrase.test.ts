import { format } from "date-fns/format";

import { setTimeZone } from "../../../test/setTimeZone";
import { parseRepeatPhrase } from "./parseRepeatPhrase";

/** Wednesday 10 March 2027, 14:00 local time. */
const createContext = () => ({ writtenAt: new Date(2027, 2, 10, 14), isDayFirst: false });

const WEEKDAYS_RULE = "FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR";

describe.each(["America/Los_Angeles", "Pacific/Auckland"])("in %s", (zone) => {
  beforeEach(() => setTimeZone(zone));

  test.each([
    ["every Monday 9am", "FREQ=WEEKLY;BYDAY=MO", "2027-03-15 09:00"],
    ["EVERY MONDAY AT 9", "FREQ=WEEKLY;BYDAY=MO", "2027-03-15 09:00"],
    ["at 9:30 each mon", "FREQ=WEEKLY;BYDAY=MO", "2027-03-15 09:30"],
    ["every Monday evening at 8", "FREQ=WEEKLY;BYDAY=MO", "2027-03-15 20:00"],
    ["every Wednesday", "FREQ=WEEKLY;BYDAY=WE", "2027-03-10"],
    ["every Wednesday 9am", "FREQ=WEEKLY;BYDAY=WE", "2027-03-17 09:00"],
    ["every Wednesday by 5pm", "FREQ=WEEKLY;BYDAY=WE", "2027-03-10 17:00"],
    ["every sun, tue and thu", "FREQ=WEEKLY;BYDAY=TU,TH,SU", "2027-03-11"],
    ["every Mon-Fri", WEEKDAYS_RULE, "2027-03-10"],
    ["on Mondays and Thursdays", "FREQ=WEEKLY;BYDAY=MO,TH", "2027-03-11"],
    ["weekdays", WEEKDAYS_RULE, "2027-03-10"],
    ["every weekday at 8am", WEEKDAYS_RULE, "2027-03-11 08:00"],
    ["daily", "FREQ=DAILY", "2027-03-10"],
    ["every 3 days", "FREQ=DAILY;INTERVAL=3", "2027-03-10"],
    ["every night at 10", "FREQ=DAILY", "2027-03-10 22:00"],
    ["every 2 weeks", "FREQ=WEEKLY;INTERVAL=2;BYDAY=WE", "2027-03-10"],
    ["every other Friday", "FREQ=WEEKLY;INTERVAL=2;BYDAY=FR", "2027-03-12"],
    ["every two weeks on Monday", "FREQ=WEEKLY;INTERVAL=2;BYDAY=MO", "2027-03-15"],
    ["every month", "FREQ=MONTHLY;BYMONTHDAY=10", "2027-03-10"],
    ["every month on the 28th", "FREQ=MONTHLY;BYMONTHDAY=28", "2027-03-28"],
    ["every month on the 1st", "FREQ=MONTHLY;BYMONTHDAY=1", "2027-04-01"],
    ["on the 1st of every month", "FREQ=MONTHLY;BYMONTHDAY=1", "2027-04-01"],
    ["every 15th", "FREQ=MONTHLY;BYMONTHDAY=15", "2027-03-15"],
    ["monthly on the 30th", "FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1", "2027-03-30"],
    ["monthly on the 31st", "FREQ=MONTHLY;BYMONTHDAY=-1", "2027-03-31"],
    ["at the end of each month", "FREQ=MONTHLY;BYMONTHDAY=-1", "2027-03-31"],
    ["every last Friday of the month", "FREQ=MONTHLY;BYDAY=-1FR", "2027-03-26"],
    ["on the first Monday of every month", "FREQ=MONTHLY;BYDAY=1MO", "2027-04-05"],
    ["every quarter on the 5th", "FREQ=MONTHLY;INTERVAL=3;BYMONTHDAY=5", "2027-04-05"],
    ["yearly", "FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=10", "2027-03-10"],
    ["every year on 3 March", "FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=3", "2028-03-03"],
    ["every Feb 29th", "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1", "2028-02-29"],
    ["every Monday until August 30", "FREQ=WEEKLY;BYDAY=MO;UNTIL=20270830", "2027-03-15"],
    ["every day 5 times", "FREQ=DAILY;COUNT=5", "2027-03-10"],
    ["every day for 2 weeks", "FREQ=DAILY;UNTIL=20270323", "2027-03-10"],
    ["every week starting April 2 at 10am", "FREQ=WEEKLY;BYDAY=FR", "2027-04-02 10:00"],
  ])("%s", (phrase, rule, due) => {
    const text = `Send the report ${phrase} @Ben`;

    const match = parseRepeatPhrase(text, createContext());

    expect({
      phrase: text.slice(match.startIndex, match.endIndex),
      rule: match.rule,
      due: match.dueAllDay ? match.dueAt.slice(0, 10) : format(match.dueAt, "yyyy-MM-dd HH:mm"),
    }).toEqual({ phrase, rule, due });
  });
});

test.each([
  "Write the weekly report",
  "Daily stand-up notes",
  "Change billing to monthly",
  "Check every room",
  "Check every 3rd invoice",
  "Thank everyone on Monday",
  "Plan a menu for each day",
  "Check each day's totals",
  "Test every monitor",
  "Ping every 5 minutes",
])("%s states no repeat", (text) => {
  expect(parseRepeatPhrase(text, createContext())).toBeUndefined();
});

test("a quantity after the phrase is not a time", () => {
  const match = parseRepeatPhrase("Inspect every Monday at 3 sites", createContext());

  expect(match.dueAllDay).toBe(true);
});

test("no part of an ignored phrase is read as a repeat", () => {
  const phrase = "every month on the 28th";

  expect(parseRepeatPhrase(`Pay ${phrase}`, createContext(), [phrase])).toBeUndefined();
});
