import {
  findColumnIndex,
  findNearestSlot,
  findStatusBarIndex,
  getCardShift,
  getEdgeDirection,
  getVerticalScrollSpeed,
  listSlots,
} from "./dragGeometry";

const SIZE = { width: 390, height: 600, columnWidth: 296 };
const CELLS = [
  { task: { id: "a", boardOrder: 1 }, y: 0, height: 80 },
  { task: { id: "b", boardOrder: 2 }, y: 80, height: 120 },
  { task: { id: "c", boardOrder: 3 }, y: 200, height: 80 },
];
const SOURCE = { taskId: "b", columnIndex: 0, boardOrder: 2, cellHeight: 120 };

const summarizeSlots = (slots) => slots.map(({ top, next }) => `${top} ${next?.id ?? "end"}`);

test.each([
  {
    name: "another column",
    cells: CELLS,
    source: null,
    expected: ["0 a", "80 b", "200 c", "280 end"],
  },
  { name: "the source column", cells: CELLS, source: SOURCE, expected: ["0 a", "80 c", "160 end"] },
  { name: "an empty column", cells: [], source: null, expected: ["0 end"] },
])("the slots of $name", ({ cells, source, expected }) => {
  expect(summarizeSlots(listSlots(cells, true, source))).toEqual(expected);
});

test("cells from the middle of a column have no end slot", () => {
  expect(summarizeSlots(listSlots(CELLS.slice(2), false, SOURCE))).toEqual(["80 c"]);
});

test.each([
  [-50, "a"],
  [39, "a"],
  [41, "b"],
  [900, undefined],
])("a card at %d is dropped before %s", (cellTop, expectedId) => {
  expect(findNearestSlot(listSlots(CELLS, true, null), cellTop).next?.id).toBe(expectedId);
});

test.each([
  {
    name: "the top",
    target: { columnIndex: 0, slot: { next: CELLS[0].task } },
    expected: [120, 0],
  },
  {
    name: "its own slot",
    target: { columnIndex: 0, slot: { next: CELLS[2].task } },
    expected: [0, 0],
  },
  { name: "the end", target: { columnIndex: 0, slot: { next: null } }, expected: [0, -120] },
  { name: "the status bar", target: { columnIndex: 3, slot: null }, expected: [0, -120] },
])("with b over $name, a and c shift by $expected", ({ target, expected }) => {
  expect([1, 3].map((boardOrder) => getCardShift(0, boardOrder, SOURCE, target))).toEqual(expected);
});

test.each([
  { x: 0, scrollX: 0, expectedIndex: 0 },
  { x: 330, scrollX: 0, expectedIndex: 1 },
  { x: 100, scrollX: 612, expectedIndex: 2 },
  { x: 389, scrollX: 1162, expectedIndex: 4 },
])("x $x at scroll $scrollX is in column $expectedIndex", ({ x, scrollX, expectedIndex }) => {
  expect(findColumnIndex(x, SIZE, scrollX)).toBe(expectedIndex);
});

test.each([
  [{ x: 273, y: 599 }, null],
  [{ x: 273, y: 630 }, 3],
  [{ x: 390, y: 630 }, 4],
])("%j is over status button %s", (pointer, expectedIndex) => {
  expect(findStatusBarIndex(pointer, SIZE)).toBe(expectedIndex);
});

test.each([
  [10, -1],
  [195, 0],
  [380, 1],
])("x %d scrolls horizontally in direction %d", (x, expectedDirection) => {
  expect(getEdgeDirection(x, SIZE)).toBe(expectedDirection);
});

test.each([
  [10, -1],
  [300, 0],
  [590, 1],
])("y %d scrolls vertically in direction %d", (y, expectedDirection) => {
  expect(Math.sign(getVerticalScrollSpeed(y, SIZE))).toBe(expectedDirection);
});
