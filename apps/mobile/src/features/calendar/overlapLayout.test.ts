import fc from "fast-check";

import { layOutIntervals } from "./overlapLayout";

const PROPERTY_OPTIONS = { seed: 20270312, numRuns: 300 };

function buildIntervals(bounds) {
  return bounds.map(([start, end], item) => ({ item, start, end }));
}

function describeBlock({ items, lane, laneSpan, laneCount }) {
  return `${items.join("+")} in ${lane}..${lane + laneSpan} of ${laneCount}`;
}

// prettier-ignore
test.each([
  ["adjacent intervals each get the full width", [[0, 2], [2, 4]], ["0 in 0..1 of 1", "1 in 0..1 of 1"]],
  ["overlapping intervals are side by side", [[0, 2], [1, 4]], ["0 in 0..1 of 2", "1 in 1..2 of 2"]],
  [
    "an interval widens into free lanes",
    [[0, 9], [0, 2], [1, 2], [5, 6]],
    ["0 in 0..1 of 3", "1 in 1..2 of 3", "3 in 1..3 of 3", "2 in 2..3 of 3"],
  ],
  [
    "intervals beyond the last lane share a block",
    [[0, 9], [0, 8], [0, 7], [0, 6]],
    ["0 in 0..1 of 3", "1 in 1..2 of 3", "2+3 in 2..3 of 3"],
  ],
])("%s", (_name, bounds, expectedBlocks) => {
  expect(layOutIntervals(buildIntervals(bounds), 3).map(describeBlock)).toEqual(expectedBlocks);
});

function assertForAllLayouts(assertLayout) {
  const bounds = fc
    .tuple(fc.nat(40), fc.integer({ min: 1, max: 12 }))
    .map(([start, length]) => [start, start + length]);
  const property = fc.property(
    fc.array(bounds, { maxLength: 30, size: "max" }).map(buildIntervals),
    fc.integer({ min: 1, max: 5 }),
    (intervals, maxLaneCount) =>
      assertLayout(layOutIntervals(intervals, maxLaneCount), intervals, maxLaneCount),
  );
  fc.assert(property, PROPERTY_OPTIONS);
}

function hasOverlap(a, b) {
  return (
    a.start < b.end &&
    b.start < a.end &&
    a.lane / a.laneCount < (b.lane + b.laneSpan) / b.laneCount &&
    b.lane / b.laneCount < (a.lane + a.laneSpan) / a.laneCount
  );
}

test("no two blocks intersect", () => {
  assertForAllLayouts((blocks) => {
    expect(blocks.filter((a) => blocks.some((b) => a !== b && hasOverlap(a, b)))).toEqual([]);
  });
});

test("each interval is in exactly one block, which covers it", () => {
  assertForAllLayouts((blocks, intervals) => {
    const coveredItems = blocks.flatMap(({ items, start, end }) =>
      items.filter((item) => start <= intervals[item].start && intervals[item].end <= end),
    );
    expect(coveredItems.sort((a, b) => a - b)).toEqual(intervals.map(({ item }) => item));
  });
});

test("blocks stay within the lane limit", () => {
  assertForAllLayouts((blocks, _intervals, maxLaneCount) => {
    const invalidBlocks = blocks.filter(
      ({ lane, laneSpan, laneCount }) =>
        laneSpan < 1 || lane + laneSpan > laneCount || laneCount > maxLaneCount,
    );
    expect(invalidBlocks).toEqual([]);
  });
});
