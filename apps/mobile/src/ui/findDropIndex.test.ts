import { findDropIndex } from "./findDropIndex";

test.each([
  [0, 50, 0],
  [0, 51, 1],
  [0, 121, 2],
  [0, 999, 2],
  [2, -51, 1],
  [0, -999, 0],
])("row %d dragged by %d drops at index %d", (fromIndex, offset, expected) => {
  expect(findDropIndex([40, 100, 40], fromIndex, offset)).toBe(expected);
});
