import { NO_DUE_DATE, parseQuickTask } from "./quickTask";

const CONTEXT = { writtenAt: new Date("2027-03-10T14:00Z"), isDayFirst: false };
const TOMORROW = { dueAt: "2027-03-11T00:00:00.000Z", dueAllDay: true };
const FRIDAY = { dueAt: "2027-03-12T00:00:00.000Z", dueAllDay: true };

test.each([
  ["a parsed date phrase is removed from the title", undefined, "Book flights", TOMORROW],
  [
    "the phrase of a cleared date stays in the title",
    { phrase: "by tomorrow", due: NO_DUE_DATE },
    "Book flights by tomorrow",
    NO_DUE_DATE,
  ],
  [
    "a picked date replaces the parsed date",
    { phrase: "by tomorrow", due: FRIDAY },
    "Book flights",
    FRIDAY,
  ],
  [
    "a new date phrase cancels an override",
    { phrase: "today", due: NO_DUE_DATE },
    "Book flights",
    TOMORROW,
  ],
])("%s", (_name, override, title, due) => {
  const task = parseQuickTask(" Book  flights by tomorrow ", override, CONTEXT);

  expect(task).toMatchObject({ title, due });
});
