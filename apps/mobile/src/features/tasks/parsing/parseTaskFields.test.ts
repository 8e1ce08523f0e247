import { LIMITS } from "../../../api/generated/limits";
import { formatMentionToken } from "../../../lib/mentionTokens";
import { countCodePoints } from "../../../lib/text";
import { parseTaskFields } from "./parseTaskFields";

const USER_IDS: Record<string, string> = {
  Ben: "00000000-0000-4000-8000-000000000001",
  April: "00000000-0000-4000-8000-000000000002",
  Outsider: "00000000-0000-4000-8000-000000000003",
};

function parseText(text: string) {
  const body = text.replace(/@(Ben|April|Outsider)/g, (_match, name: string) =>
    formatMentionToken(USER_IDS[name] ?? ""),
  );
  return parseTaskFields(body, {
    writtenAt: new Date("2027-03-10T14:00Z"),
    isDayFirst: false,
    getName: (userId) => Object.keys(USER_IDS).find((name) => USER_IDS[name] === userId),
    canBeAssigned: (userId) => userId !== USER_IDS.Outsider,
  });
}

test("parses the title, the assignee and the due date", () => {
  expect(parseText("@Ben send the deck by Friday 5pm")).toEqual({
    title: "Send the deck",
    description: "",
    assigneeId: USER_IDS.Ben,
    dueAt: "2027-03-12T17:00:00.000Z",
    dueAllDay: false,
  });
});

test.each([
  ["Hey @Ben, can you please send the deck by Friday? Thanks!", "Send the deck"],
  ["Can we lock pricing by Friday? @Ben", "Lock pricing"],
  ["send the deck @Ben by tomorrow pls", "Send the deck"],
  ["@Ben: by Friday, send the deck.", "Send the deck"],
  ["@Ben and @April - send the deck (due Friday)", "Send the deck"],
  ["@Ben\nsend the **final** deck", "Send the final deck"],
  ["  send   the deck on Friday to legal ", "Send the deck to legal"],
  ["send the deck by Friday, then book the room", "Send the deck, then book the room"],
  ["send the deck, deadline: 15 March", "Send the deck"],
  ["send the deck to @Ben tomorrow", "Send the deck to Ben"],
  ["send the deck to @Ben and @April", "Send the deck to Ben and April"],
  ["@Ben thanks! please send the invoice by 15/3", "Send the invoice"],
  ["please call @Ben", "Call Ben"],
  ["@Ben's deck needs a review", "Ben's deck needs a review"],
  ["@Ben iOS build is broken", "iOS build is broken"],
  ["Why is the build slow?", "Why is the build slow?"],
  ["@Ben 周五之前发送文件", "周五之前发送文件"],
  ["@Ben tomorrow", ""],
])("the title of %j is %j", (text, expected) => {
  expect(parseText(text).title).toBe(expected);
});

test.each([
  ["send the deck", undefined],
  ["@Outsider send the deck", undefined],
  ["@Outsider @Ben send the deck", "Ben"],
  ["@Ben ask @April for the deck", "Ben"],
  ["get the deck from @April today, @Ben", "Ben"],
])("the assignee of %j is %s", (text, expectedName) => {
  expect(parseText(text).assigneeId).toBe(expectedName ? USER_IDS[expectedName] : null);
});

test("a mentioned name is not read as a month", () => {
  expect(parseText("send @April 5 copies").dueAt).toBeNull();
});

test("later lines become the description, and their date still counts", () => {
  expect(parseText("Launch prep:\n- ask @April\n\n- print by Friday")).toMatchObject({
    title: "Launch prep",
    description: "- ask April\n\n- print by Friday",
    dueAt: "2027-03-12T00:00:00.000Z",
  });
});

test("a long line is split after its first sentence", () => {
  const details = "It needs the new pricing table. ".repeat(5).trim();

  expect(parseText(`Rewrite the launch announcement. ${details}`)).toMatchObject({
    title: "Rewrite the launch announcement",
    description: details,
  });
});

test.each([
  ["words", "Word ".repeat(700).trim()],
  ["emoji", "🎉".repeat(4000)],
])("a long run of %s gets a valid title and stays whole in the description", (_name, text) => {
  const { title, description } = parseText(text);

  expect(countCodePoints(title)).toBeLessThanOrEqual(LIMITS.taskTitle);
  expect(description).toBe(text);
});

test("a repeat phrase gives the rule and the first due date", () => {
  expect(parseText("@Ben send the invoice every month on the 1st")).toMatchObject({
    title: "Send the invoice",
    repeatRule: "FREQ=MONTHLY;BYMONTHDAY=1",
    dueAt: "2027-04-01T00:00:00.000Z",
  });
});
