import {
  deleteRow,
  editRow,
  EMPTY_DRAFT,
  getChanges,
  getRowsError,
  insertRows,
  listRows,
  reorderRows,
} from "./draft";

function buildRow(id, fields = {}) {
  return { id, text: id.toUpperCase(), done: false, ...fields };
}

function getItemChanges(items, draft) {
  return getChanges({ title: "Title", items }, "Title", draft);
}

const [A, B, C] = ["a", "b", "c"].map((id) => buildRow(id));

test("a row that is left blank is no change", () => {
  const draft = insertRows(EMPTY_DRAFT, [A, B], 1, [buildRow("c", { text: " " })]);

  expect(getItemChanges([A, B], draft)).toEqual({});
});

test("a row added at the end is sent without an order", () => {
  const draft = insertRows(EMPTY_DRAFT, [A], 1, [B]);

  expect(getItemChanges([A], draft)).toEqual({ items: [B] });
});

test("a row inserted in the middle is sent with the order", () => {
  const draft = insertRows(EMPTY_DRAFT, [A, B], 1, [C]);

  expect(getItemChanges([A, B], draft)).toEqual({ items: [C], itemOrder: ["a", "c", "b"] });
});

test.each([
  ["deleted", deleteRow(EMPTY_DRAFT, "a")],
  ["emptied", editRow(EMPTY_DRAFT, { ...A, text: "" })],
])("a saved row that was %s is sent as a deletion", (_name, draft) => {
  expect(getItemChanges([A, B], draft)).toEqual({ deletedItemIds: ["a"] });
});

describe("an edited row that another user toggled", () => {
  const draft = editRow(EMPTY_DRAFT, { ...A, text: "Edited" });
  const savedItems = [{ ...A, done: true }];

  test("is listed with the saved done value", () => {
    expect(listRows(savedItems, draft)).toEqual([{ id: "a", text: "Edited", done: true }]);
  });

  test("is sent without done", () => {
    expect(getItemChanges(savedItems, draft)).toEqual({ items: [{ id: "a", text: "Edited" }] });
  });
});

test("an item that another user added follows the reordered rows", () => {
  const draft = reorderRows(EMPTY_DRAFT, [B, A]);

  expect(getItemChanges([A, B, C], draft)).toEqual({ itemOrder: ["b", "a", "c"] });
});

test("an edited row that another user deleted is not listed", () => {
  const edited = { ...A, text: "Edited" };

  expect(listRows([B], editRow(EMPTY_DRAFT, edited))).toEqual([B]);
});

test.each([
  ["200 rows", Array(200).fill(A), undefined],
  ["203 rows", Array(203).fill(A), "A checklist holds at most 200 items. Remove 3."],
  ["a long row", [A, buildRow("b", { text: "x".repeat(501) })], "Item 2 is too long."],
])("the limits are checked for %s", (_name, rows, expectedError) => {
  expect(getRowsError(rows)).toBe(expectedError);
});
