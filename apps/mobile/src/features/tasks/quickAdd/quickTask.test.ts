import fc from "fast-check";

import { getTasksError, parseAsOneTask, parseQuickTasks } from "./quickTask";

jest.mock("expo-localization", () => ({ getCalendars: () => [{ timeZone: "UTC" }] }));

const PEOPLE = [
  { id: "ana", displayName: "Ana Silva" },
  { id: "ben", displayName: "Ben Okafor" },
  { id: "benita", displayName: "Benita Müller" },
  { id: "sun", displayName: "Sun Li" },
  { id: "jo-kim", displayName: "Jo Kim" },
  { id: "jo-park", displayName: "Jo O'Park" },
  { id: "chen", displayName: "陈伟" },
];
const CONTEXT = {
  writtenAt: new Date("2027-03-10T14:00Z"),
  isDayFirst: false,
  people: PEOPLE,
  currentUserId: "ana",
  pickedUserIds: [],
  ignoredPhrases: [],
  defaultDay: null,
};
const TOMORROW = { dueAt: "2027-03-11T00:00:00.000Z", dueAllDay: true };

function parseTask(text, context = {}) {
  return parseQuickTasks(text, { ...CONTEXT, ...context })[0];
}

function listMarkedTexts(text) {
  return parseQuickTasks(text, CONTEXT)
    .flatMap(({ phrases }) => phrases)
    .map(({ startIndex, endIndex }) => text.slice(startIndex, endIndex));
}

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
  ["Call Ben Today", "Call Ben", "2027-03-10"],
  ["Book Ruby Tuesday for Friday", "Book Ruby Tuesday", "2027-03-12"],
  ["Play Ruby Tuesday loudly tomorrow", "Play Ruby Tuesday loudly", "2027-03-11"],
  ["Lunch at Ruby Tuesday tomorrow", "Lunch at Ruby Tuesday", "2027-03-11"],
  ["• Book flights tomorrow", "Book flights", "2027-03-11"],
  ["Pitch USA Today by Friday", "Pitch USA Today", "2027-03-12"],
])("%j is %j, due on %s", (text, expectedTitle, expectedDay) => {
  const { title, properties } = parseTask(text);

  expect([title, properties.dueAt?.slice(0, 10)]).toEqual([expectedTitle, expectedDay]);
});

test.each([
  ["Send it @Ben", "ben"],
  ["@ben okafor Send it", "ben"],
  ["Send @Okafor it", "ben"],
  ["Send it, @BEN", "ben"],
  ["@Ben: Send it", "ben"],
  ["Send it @muller", "benita"],
  ["Send it @Beni", "benita"],
  ["Send it @Jo O’Park", "jo-park"],
  ["Send it @Sun Li", "sun"],
  ["Send it ＠陈伟", "chen"],
  ["Send it @me", "ana"],
])("%j is assigned to %s", (text, assigneeId) => {
  const { title, properties } = parseTask(text);

  expect([title, properties]).toEqual(["Send it", { assigneeId }]);
});

test.each([
  "Write to ann@ben.example",
  "Ask @Zed",
  "Repair @Ben's laptop",
  "Follow example.com/@ben",
  "Meet @ reception",
])("%j names no assignee and keeps every word", (text) => {
  expect(parseTask(text)).toMatchObject({ title: text, phrases: [], ambiguousMention: undefined });
});

test.each([
  "Send it @Ben tomorrow",
  "Send it by tomorrow @Ben Okafor",
  "tomorrow @Ben Send it",
  "@Ben Send it by the 11th",
  "Send it by the 11th @Ben",
])("%j has an assignee and a due date", (text) => {
  const { title, properties } = parseTask(text);

  expect([title, properties]).toEqual(["Send it", { assigneeId: "ben", ...TOMORROW }]);
});

test.each([
  ["Pay @Ben every month on the 28th", "FREQ=MONTHLY;BYMONTHDAY=28", "2027-03-28"],
  ["Pay every Monday 9am @Ben", "FREQ=WEEKLY;BYDAY=MO", "2027-03-15"],
  ["Pay by Friday, every week", "FREQ=WEEKLY;BYDAY=FR", "2027-03-12"],
])("%j repeats by %s from %s", (text, rule, firstDay) => {
  expect(parseTask(text)).toMatchObject({
    title: "Pay",
    properties: { recurrence: { rule }, dueAt: expect.stringContaining(firstDay) },
  });
});

test("a time apart from the repeat is the time of its first date", () => {
  const { dueAt } = parseTask("At 4pm call the bank every Monday").properties;

  expect(new Date(dueAt)).toEqual(new Date(2027, 2, 15, 16));
});

test("an @name after a preposition is assigned and stays in the title", () => {
  expect(parseTask("Send it to @Ben tomorrow")).toMatchObject({
    title: "Send it to Ben",
    properties: { assigneeId: "ben" },
  });
});

test.each([
  ["Call at 3pm", 20],
  ["Call tomorrow at 3pm", 11],
])("with the 20th as the default day, %j is due on the %ith", (text, dayOfMonth) => {
  const { dueAt } = parseTask(text, { defaultDay: new Date(2027, 2, 20) }).properties;

  expect(new Date(dueAt)).toEqual(new Date(2027, 2, dayOfMonth, 15));
});

test("a second @name stays in the title", () => {
  expect(parseTask("@Ben call @Ana")).toMatchObject({
    title: "call @Ana",
    properties: { assigneeId: "ben" },
  });
});

test("a name that two people share assigns neither", () => {
  const { properties, ambiguousMention } = parseTask("Send it @Jo");

  expect(properties).toEqual({});
  expect(ambiguousMention.candidates.map(({ id }) => id)).toEqual(["jo-kim", "jo-park"]);
});

test("the picked suggestion decides between equal names", () => {
  const people = [...PEOPLE, { id: "other-ben", displayName: "Ben Okafor" }];

  const task = parseTask("Send it @Ben Okafor", { people, pickedUserIds: ["other-ben"] });

  expect(task.properties).toEqual({ assigneeId: "other-ben" });
});

test.each(["by tomorrow", "@Ben"])("the ignored phrase %j stays in the title", (phrase) => {
  const { title, properties } = parseTask(`Book flights ${phrase}`, { ignoredPhrases: [phrase] });

  expect([title, properties]).toEqual([`Book flights ${phrase}`, {}]);
});

test("ignoring one phrase lets the next one set the date", () => {
  const task = parseTask("Move Friday lunch tomorrow", { ignoredPhrases: ["Friday"] });

  expect(task).toMatchObject({ title: "Move Friday lunch", properties: TOMORROW });
});

test.each([
  "Book venue\nOrder food",
  "\r\n- Book venue\r\n\r\n- Order food\r\n",
  "1. Book venue\n2) Order food",
  "\t• Book venue\n\t• Order food",
  "☐ Book venue\n☐ Order food",
  "- [ ] Book venue\n- [ ] Order food",
])("%j is two tasks", (text) => {
  const titles = parseQuickTasks(text, CONTEXT).map(({ title }) => title);

  expect(titles).toEqual(["Book venue", "Order food"]);
});

test("a ticked line is a completed task", () => {
  expect(parseTask("- [x] Book venue").properties).toEqual({ status: "completed" });
});

test("the phrases of every line are marked in the whole text", () => {
  const text = "- Book venue @Ben\r\n\r\n- Book venue @Ben\r\n- Pay by Friday @Ana";

  expect(listMarkedTexts(text)).toEqual(["@Ben", "@Ben", "by Friday", "@Ana"]);
});

test("as one task, the later lines are the description", () => {
  expect(parseAsOneTask("Book venue tomorrow\r\n- 40 seats\r\n- by Friday", CONTEXT)).toMatchObject(
    [{ title: "Book venue", description: "- 40 seats\n- by Friday", properties: TOMORROW }],
  );
});

test.each([
  ["a".repeat(201), "Too long by 1 character. The limit is 200."],
  [`Pay\n${"a".repeat(201)}`, "Task 2: Too long by 1 character. The limit is 200."],
  ["Pay\n@Ben tomorrow", "Task 2: Add a title to “@Ben tomorrow”."],
])("the error of invalid text %# names its task", (text, expectedError) => {
  expect(getTasksError(parseQuickTasks(text, CONTEXT), text)).toBe(expectedError);
});

test("every typed word is in the title or in a marked phrase", () => {
  const word = fc.constantFrom(
    ..."call Li by on the or end of Feb Sun Friday Night 20th 5pm so tomorrow every week @Ben Okafor".split(
      " ",
    ),
  );
  fc.assert(
    fc.property(fc.array(word, { minLength: 1, maxLength: 7 }), (words) => {
      const text = words.join(" ");
      const parts = [parseTask(text).title, ...listMarkedTexts(text)];

      expect(parts.join(" ").split(" ").filter(Boolean).sort()).toEqual([...words].sort());
    }),
    { seed: 1, numRuns: 1000 },
  );
});
