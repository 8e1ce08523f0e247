import { buildPhoto } from "../../../../test/fileFactories";
import { setTimeZone } from "../../../../test/setTimeZone";
import { getPreviewSize, groupIntoRows } from "./photoLayout";

test.each([
  [2048, 1536, { width: 260, height: 195 }],
  [1536, 2048, { width: 210, height: 280 }],
  [120, 100, { width: 120, height: 100 }],
  [2048, 10, { width: 260, height: 88 }],
])("a %i×%i photo reserves %j", (width, height, expectedSize) => {
  expect(getPreviewSize({ width, height }, { width: 260, height: 280 })).toEqual(expectedSize);
});

test("each local month starts a row", () => {
  setTimeZone("America/Los_Angeles");
  const days = ["03-05", "03-04", "03-03", "03-02", "03-01"];

  const rows = groupIntoRows(days.map((day) => buildPhoto({ createdAt: `2027-${day}T02:00:00Z` })));

  expect(rows.map(({ photos, startsMonth }) => [photos.length, startsMonth])).toEqual([
    [3, true],
    [1, false],
    [1, true],
  ]);
});
