import fc from "fast-check";

import { NO_DUE_DATE } from "../dueDate";
import { parseQuickTask } from "./quickTask";

const CONTEXT = { writtenAt: new Date("2027-03-10T14:00Z"), isDayFirst: false };
const TOMORROW = { dueAt: "2027-03-11T00:00:00.000Z", dueAllDay: true };
const FRIDAY = { dueAt: "2027-03-12T00:00:00.000Z", dueAllDay: true };

test.each([
  [" Book  flights by tomorrow ", "Book flights", "2027-03-11"],
  ["Send it by the 20th so we can review", "Send it so we can review", "2027-03-20"],
  ["Send it by the 20th for review", "Send it for review", "2027-03-20"],
  ["Send it by the 20th of next month", "Send it", "2027-04-20"],
  ["Pay by end of Feb", "Pay", "2028-02-29"],
  ["Pay by the end of March", "Pay", "2027-03-31"],
  ["Pay by end of may so we can go", "Pay so we can go", "2027-05-31"],
  ["Pay by end of June 2029", "Pay", "2029-06-30"],
  ["Pay by end of year", "Pay", "2027-12-31"],
  ["Send it by Thursday or Friday", "Send it", "2027-03-11"],
  ["Send it by Thursday or Friday 5pm", "Send it", "2027-03-12"],
  ["Send it by Thu/Fri so we can print", "Send it so we can print", "2027-03-11"],
  ["Send it by Friday or Sat", "Send it", "2027-03-12"],
  ["Send it by Monday, Tuesday or Wednesday", "Send it", "2027-03-15"],
  ["Send it by the 20th or 21st", "Send it", "2027-03-20"],
  ["Send it by Friday at the latest", "Send it", "2027-03-12"],
  ["Send it on or before Friday", "Send it", "2027-03-12"],
  ["Send it by Friday or call Ben", "Send it or call Ben", "2027-03-12"],
  ["Book a room for Sun Li tomorrow", "Book a room for Sun Li", "2027-03-11"],
  ["Book a room for Sun", "Book a room", "2027-03-14"],
  ["Watch Saturday Night Live on Friday", "Watch Saturday Night Live", "2027-03-12"],
  ["On Friday Ben presents", "Ben presents", "2027-03-12"],
  ["Call Ben Friday", "Call Ben", "2027-03-12"],
])("%j is %j, due on %s", (text, expectedTitle, expectedDay) => {
  const { title, due } = parseQuickTask(text, { ignoredPhrases: [] }, CONTEXT);

  expect([title, due.dueAt?.slice(0, 10)]).toEqual([expectedTitle, expectedDay]);
});

test.each([
  [
    "an ignored phrase stays in the title",
    { ignoredPhrases: ["by tomorrow"] },
    "Book flights by tomorrow",
    NO_DUE_DATE,
  ],
  [
    "an ignored phrase stays in the title when a date is picked",
    { ignoredPhrases: ["by tomorrow"], override: { phrase: "", due: FRIDAY } },
    "Book flights by tomorrow",
    FRIDAY,
  ],
  [
    "a picked date replaces the parsed date",
    { ignoredPhrases: [], override: { phrase: "by tomorrow", due: FRIDAY } },
    "Book flights",
    FRIDAY,
  ],
  [
    "a new date phrase cancels an override",
    { ignoredPhrases: [], override: { phrase: "today", due: FRIDAY } },
    "Book flights",
    TOMORROW,
  ],
])("%s", (_name, corrections, title, due) => {
  const task = parseQuickTask("Book flights by tomorrow", corrections, CONTEXT);

  expect(task).toMatchObject({ title, due });
});

test("ignoring one phrase lets the next one set the date", () => {
  const task = parseQuickTask(
    "Play Ruby Tuesday loudly tomorrow",
    { ignoredPhrases: ["Tuesday"] },
    CONTEXT,
  );

  expect(task).toMatchObject({ title: "Play Ruby Tuesday loudly", due: TOMORROW });
});

test("every typed word is in the title or in the marked phrase", () => {
  const word = fc.constantFrom(
    ..."call Li by on the or end of Feb Sun Friday Night 20th 5pm so tomorrow".split(" "),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 7 }), (words) => {
      const { title, phrase } = parseQuickTask(words.join(" "), { ignoredPhrases: [] }, CONTEXT);

      expect(`${title} ${phrase}`.split(" ").filter(Boolean).sort()).toEqual([...words].sort());
    }),
    { seed: 1, numRuns: 1000 },
  );
});
