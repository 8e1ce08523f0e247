import { insertLines, listDescendants } from "./discussionRows";

const buildReply = (id, sequence, parentId) => ({ id, sequence, replyTo: { id: parentId } });
const buildRow = (id, time) => ({ id, createdAt: time, hasHeader: false, message: {} });
const buildLine = (id, time) => ({ id, createdAt: new Date(time).toISOString() });
const listIds = (items) => items.map(({ id }) => id);

test("a discussion has the replies of every depth, and no others", () => {
  const messages = [
    buildReply("nested", 4, "direct"),
    buildReply("other", 3, "other card"),
    buildReply("direct", 2, "card"),
    buildReply("card", 1, "source"),
  ];

  expect(listIds(listDescendants(messages, "card"))).toEqual(["direct", "nested"]);
});

test("lines are placed among the comments by time", () => {
  const lines = [buildLine("a", 1), buildLine("c", 3), buildLine("e", 5)];

  const merged = insertLines([buildRow("b", 2), buildRow("d", 4)], lines);

  expect(listIds(merged)).toEqual(["a", "b", "c", "d", "e"]);
});

test("a comment after a line shows its author again", () => {
  const merged = insertLines([buildRow("a", 1), buildRow("c", 3)], [buildLine("b", 2)]);

  expect(merged[2]).toMatchObject({ id: "c", hasHeader: true });
});

test("an unsent comment stays last", () => {
  const unsentRow = { id: "unsent", createdAt: 1, entry: {} };

  expect(listIds(insertLines([unsentRow], [buildLine("line", 2)]))).toEqual(["line", "unsent"]);
});
