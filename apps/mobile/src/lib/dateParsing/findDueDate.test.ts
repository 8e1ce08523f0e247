import { format } from "date-fns/format";

import { setTimeZone } from "../../../test/setTimeZone";
import { findDueDate } from "./findDueDate";

/** Wednesday 10 March 2027, 14:00 local time. */
const getWrittenAt = () => new Date(2027, 2, 10, 14);

function findLocalDueDate(text: string, { writtenAt = getWrittenAt(), isDayFirst = false } = {}) {
  const match = findDueDate(text, { writtenAt, isDayFirst });
  if (!match) return undefined;
  return match.dueAllDay ? match.dueAt.slice(0, 10) : format(match.dueAt, "yyyy-MM-dd HH:mm");
}

describe.each(["America/Los_Angeles", "Europe/Vienna", "Pacific/Auckland"])("in %s", (zone) => {
  beforeEach(() => setTimeZone(zone));

  test.each([
    ["send the deck by Friday 5pm", "2027-03-12 17:00"],
    ["send it BY FRI 5PM!!", "2027-03-12 17:00"],
    ["send it Friday by 5pm", "2027-03-12 17:00"],
    ["send it friday @ 5.30pm", "2027-03-12 17:30"],
    ["send it by 5pm on Friday", "2027-03-12 17:00"],
    ["send it by Friday 17:00", "2027-03-12 17:00"],
    ["call the venue at 5", "2027-03-10 17:00"],
    ["call the venue by 5:30", "2027-03-10 17:30"],
    ["call the venue at 9", "2027-03-11 09:00"],
    ["deploy tomorrow 06:30", "2027-03-11 06:30"],
    ["deploy tomorrow morning at 7", "2027-03-11 07:00"],
    ["deploy tmrw 10am", "2027-03-11 10:00"],
    ["deploy by noon", "2027-03-11 12:00"],
    ["deploy tonight at 8", "2027-03-10 20:00"],
    ["deploy in 2 hours", "2027-03-10 16:00"],
    ["by 5pm get it signed", "2027-03-10 17:00"],
    ["review it Monday 9am", "2027-03-15 09:00"],
    ["review it Wednesday 9am", "2027-03-17 09:00"],
    ["review it today", "2027-03-10"],
    ["review it by Wednesday", "2027-03-10"],
    ["review it by March 10", "2027-03-10"],
    ["review it by midnight", "2027-03-10"],
    ["review it this afternoon", "2027-03-10"],
    ["review it by EOD", "2027-03-10"],
    ["review it by EOD Friday", "2027-03-12"],
    ["review it tomorrow by eod", "2027-03-11"],
    ["review it tomorrow morning", "2027-03-11"],
    ["review it by Monday", "2027-03-15"],
    ["review it by sat", "2027-03-13"],
    ["review it by the weekend", "2027-03-13"],
    ["review it next Friday", "2027-03-19"],
    ["review it next week", "2027-03-15"],
    ["review it next week friday", "2027-03-19"],
    ["review it this week", "2027-03-12"],
    ["review it by the end of the week", "2027-03-12"],
    ["review it by end of month", "2027-03-31"],
    ["review it in 3 days", "2027-03-13"],
    ["review it by the 5th", "2027-04-05"],
    ["review it Friday the 19th", "2027-03-19"],
    ["review it by the 15th of March", "2027-03-15"],
    ["review it by may 3", "2027-05-03"],
    ["renew it by Jan 21", "2028-01-21"],
    ["renew it 2027-04-01", "2027-04-01"],
    ["print by Friday 10 copies", "2027-03-12"],
    ["we meet tomorrow so send the agenda by today", "2027-03-10"],
    ["today is busy, do it on Friday", "2027-03-12"],
    ["check rows 10-12 today", "2027-03-10"],
    ["send by EOD 3 drafts", "2027-03-10"],
    ["fix the Monday report by Thursday", "2027-03-11"],
  ])("%s is due %s", (text, expected) => {
    expect(findLocalDueDate(text)).toBe(expected);
  });
});

test.each([
  "ship v2",
  "bump to 1.2.10",
  "cut the price by 50%",
  "increase it by 5",
  "may I see the draft",
  "10 may be wrong",
  "we sat down with legal",
  "get a second opinion",
  "back in a second",
  "march on",
  "ask April",
  "look at 3 options",
  "book the room for 2 hours",
  "add 1/2 cup",
  "support must be 24/7",
  "test 16:10 screens",
  "fix it now",
  "good morning team",
  "update Friday's agenda",
  "prepare for the Monday meeting",
  "share the notes from Tuesday",
  "plan the Black Friday sale",
  "water the plants every Monday",
  "it broke yesterday",
  "it broke last Friday",
  "pay the March 2 invoice",
  "it failed on March 2",
  "meet on the 3rd floor",
  "read https://example.com/2027/04/01/today",
  "rename friday.pdf",
  "Book a room for Sun Li",
  "Get it signed by Sun Li",
  "Call Mon Lee",
  "Pitch USA Today",
  "Buy an ad in Psychology Today",
  'Play "Ruby Tuesday"',
  "Lunch at Ruby Tuesday",
  "Plan Giving Tuesday",
  "Play “Friday” again",
  "Watch Friday Night Lights",
  "Friday Night Lights tickets",
  "Write a report on Friday Night Lights",
  "buy a mount for sat nav",
  "plan end of June party",
  "wait by the 3rd floor",
])("%s has no due date", (text) => {
  expect(findLocalDueDate(text)).toBeUndefined();
});

test.each([
  ["by 4/5", false, "2027-04-05"],
  ["by 4/5", true, "2027-05-04"],
  ["by 25/3", false, "2027-03-25"],
  ["by 4.5.2027", true, "2027-05-04"],
  ["by 2027-04-05", true, "2027-04-05"],
  ["by April 21", true, "2027-04-21"],
])("%s with isDayFirst %s is due %s", (text, isDayFirst, expected) => {
  expect(findLocalDueDate(text, { isDayFirst })).toBe(expected);
});

test.each([
  ["America/New_York", "2027-03-13T15:00Z", "tomorrow 5pm", "2027-03-14T21:00:00.000Z"],
  ["America/New_York", "2027-11-06T15:00Z", "tomorrow 5pm", "2027-11-07T22:00:00.000Z"],
  ["America/Los_Angeles", "2027-03-12T07:30Z", "tomorrow", "2027-03-12T00:00:00.000Z"],
  ["Pacific/Auckland", "2027-03-12T11:30Z", "tomorrow", "2027-03-14T00:00:00.000Z"],
  ["Europe/Vienna", "2027-03-10T09:00Z", "Friday 5pm EST", "2027-03-12T22:00:00.000Z"],
])("in %s, written at %s, %s is stored as %s", (zone, writtenAt, text, expected) => {
  setTimeZone(zone);

  const match = findDueDate(text, { writtenAt: new Date(writtenAt), isDayFirst: false });

  expect(match?.dueAt).toBe(expected);
});
