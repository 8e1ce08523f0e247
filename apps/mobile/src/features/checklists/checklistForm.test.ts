import fc from "fast-check";

import { buildItem } from "../../../test/factories";
import { createEditableItem } from "../../../test/mockEditableItem";
import { createEditState } from "../items/editing/editState";
import {
  deleteRow,
  getChanges,
  getRowsError,
  insertRows,
  listRows,
  rebaseChecklistEdits,
  reorderRows,
  setRowText,
  toChecklistValues,
} from "./checklistForm";

function buildRow(id, fields = {}) {
  return { id, text: id.toUpperCase(), done: false, ...fields };
}

function buildValues(items) {
  return toChecklistValues({ title: "Title", items });
}

function getItemChanges(items, edit) {
  return getChanges(buildValues(items), { ...buildValues(items), ...edit });
}

/** The state of an editor that opened `items`, made `edit` and then received `storedItems`. */
function receiveAfterEdit(items, edit, storedItems) {
  const state = {
    ...createEditState(buildValues(items)),
    values: { ...buildValues(items), ...edit },
  };
  return rebaseChecklistEdits(state, buildValues(storedItems));
}

function listIdsAfter(storedItems, changes) {
  const [, checklist] = createEditableItem(buildItem({ items: storedItems })).applyPatch(changes);
  return checklist.items.map(({ id }) => id);
}

const [A, B, C, D] = ["a", "b", "c", "d"].map((id) => buildRow(id));

test("a row that is left blank is no change", () => {
  const edit = insertRows([A, B], 1, [buildRow("c", { text: " " })]);

  expect(getItemChanges([A, B], edit)).toEqual({});
});

test("a row added at the end is sent without a move", () => {
  const edit = insertRows([A], 1, [B]);

  expect(getItemChanges([A], edit)).toEqual({ items: [{ ...B, previous: { text: "" } }] });
});

test("moving one row sends one move", () => {
  const edit = reorderRows([B, C, D, A]);

  expect(getItemChanges([A, B, C, D], edit)).toEqual({ itemMoves: [{ id: "a", afterId: "d" }] });
});

test("the moves give any order of stored and new rows", () => {
  const property = fc.property(fc.shuffledSubarray([..."abcdefg"]), (ids) => {
    const changes = getChanges(
      buildValues([A, B, C, D]),
      buildValues(ids.map((id) => buildRow(id))),
    );

    expect(listIdsAfter([A, B, C, D], changes)).toEqual(ids);
  });

  fc.assert(property, { seed: 20270312 });
});

test("an inserted row and another user's reordering both hold", () => {
  const { baseValues, values } = receiveAfterEdit([A, B, C], insertRows([A, B, C], 1, [D]), [
    C,
    A,
    B,
  ]);

  expect(listIdsAfter([C, A, B], getChanges(baseValues, values))).toEqual(["c", "a", "d", "b"]);
});

test.each([
  ["deleted", deleteRow("a")],
  ["emptied", setRowText("a", "")],
])("a stored row that was %s is sent as a deletion of its text", (_name, edit) => {
  expect(getItemChanges([A, B], edit)).toEqual({
    deletedItemIds: ["a"],
    previous: { deletedItems: [{ id: "a", text: "A" }] },
  });
});

test("an edited row that another user toggled is sent without done", () => {
  const { baseValues, values } = receiveAfterEdit([A], setRowText("a", "Edited"), [
    { ...A, done: true },
  ]);

  expect(getChanges(baseValues, values)).toEqual({
    items: [{ id: "a", text: "Edited", previous: { text: "A" } }],
  });
});

test("an item that another user added follows the reordered rows", () => {
  const { values } = receiveAfterEdit([A, B], reorderRows([B, A]), [A, B, C]);

  expect(listRows(values)).toEqual([B, A, C]);
});

test.each([
  ["an edited row keeps its index", setRowText("a", "Edited"), [{ ...A, text: "Edited" }, B]],
  ["an unedited row goes", {}, [B]],
])("when another user deletes it, %s", (_name, edit, expectedRows) => {
  expect(listRows(receiveAfterEdit([A, B], edit, [B]).values)).toEqual(expectedRows);
});

test.each([
  ["200 rows", Array(200).fill(A), undefined],
  ["203 rows", Array(203).fill(A), "A checklist holds at most 200 items. Remove 3."],
  ["a long row", [A, buildRow("b", { text: "x".repeat(501) })], "Item 2 is too long."],
])("the limits are checked for %s", (_name, rows, expectedError) => {
  expect(getRowsError(rows)).toBe(expectedError);
});
