import { buildMessage, buildPage, buildTask } from "../../../test/factories";
import { buildResultRows, getNextPage } from "./resultRows";

function buildResults({ messageCount = 0, taskCount = 0, nextCursor = null }) {
  const messages = Array.from({ length: messageCount }, () => buildMessage());
  const tasks = Array.from({ length: taskCount }, () => buildTask());
  return {
    sessions: buildPage([]),
    messages: buildPage(messages, { nextCursor }),
    tasks: buildPage(tasks),
    events: buildPage([]),
    checklists: buildPage([]),
    files: buildPage([]),
  };
}

test("with several groups, a long one is truncated and followed by Show all", () => {
  const rows = buildResultRows([buildResults({ messageCount: 5, taskCount: 1 })]);

  expect(rows.map(({ type }) => type).join(" ")).toBe(
    "header message message message message showAll header task",
  );
});

test("a single group shows the hits of every page", () => {
  const pages = [buildResults({ messageCount: 5 }), buildResults({ messageCount: 2 })];

  expect(buildResultRows(pages).filter(({ type }) => type === "message")).toHaveLength(7);
});

test.each([
  [
    { messageCount: 1, nextCursor: "next" },
    { kind: "messages", cursor: "next" },
  ],
  [{ messageCount: 1, nextCursor: "next", taskCount: 1 }, undefined],
  [{ messageCount: 1 }, undefined],
  [{}, undefined],
])("the page after %j is %j", (fields, expected) => {
  expect(getNextPage(buildResults(fields))).toEqual(expected);
});
