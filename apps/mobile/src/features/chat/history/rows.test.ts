import { buildMessage, OTHER_USER_ID, USER_ID } from "../../../../test/factories";
import { buildRows } from "./rows";

const createMessage = (time, fields) =>
  buildMessage({ createdAt: `2027-07-${time}:00Z`, ...fields });
const createEntry = (id, queuedAt) => ({ message: { id }, queuedAt });

test.each([
  ["four minutes later", {}, "12T23:59", {}, false],
  ["by another author", {}, "12T23:56", { authorId: USER_ID }, true],
  ["that quotes another", {}, "12T23:56", { replyTo: { id: "quoted" } }, true],
  ["after a system message", { kind: "system" }, "12T23:56", {}, true],
])("the header of a message %s", (_name, firstFields, time, fields, expected) => {
  const messages = [createMessage("12T23:55", firstFields), createMessage(time, fields)];

  expect(buildRows({ messages, entries: [], userId: USER_ID })[1].hasHeader).toBe(expected);
});

test.each([
  ["12T09:00", "12T09:05", false],
  ["12T09:00", "12T09:06", true],
  ["12T23:59", "13T00:01", true],
])("messages at %s and %s start separate groups: %s", (firstTime, secondTime, expected) => {
  const messages = [createMessage(firstTime), createMessage(secondTime)];

  expect(buildRows({ messages, entries: [], userId: USER_ID })[1].hasHeader).toBe(expected);
});

test("an unsent message is last even if the device's clock is behind", () => {
  const message = createMessage("12T09:00");
  const entries = [createEntry("unsent", "2027-07-11T09:00:00Z")];

  const rows = buildRows({ messages: [message], entries, userId: OTHER_USER_ID });

  expect(rows[1]).toMatchObject({ _id: "unsent", createdAt: Date.parse(message.createdAt) });
});

test("a delivered message that is still in the outbox has one row", () => {
  const message = createMessage("12T09:00");
  const entries = [createEntry(message.id, message.createdAt)];

  expect(buildRows({ messages: [message], entries, userId: USER_ID })).toHaveLength(1);
});

test("the first row of each day starts it", () => {
  const messages = ["12T09:00", "12T23:59", "13T00:01"].map((time) => createMessage(time));

  const rows = buildRows({ messages, entries: [], userId: USER_ID });

  expect(rows.map(({ isDayStart }) => isDayStart)).toEqual([true, false, true]);
});
