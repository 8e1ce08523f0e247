import { buildImport } from "../../../../test/buildImport";
import { buildPreviewRows } from "./previewRows";

const people = Array.from({ length: 200 }, (_, index) => ({
  name: index === 199 ? "Zoë" : `Person ${index}`,
  taskCount: 1,
  userId: null,
}));

function listRows(options = {}) {
  return buildPreviewRows(buildImport({ people }), { expandedGroups: [], query: "", ...options });
}

test("a long group shows 8 rows and offers the rest", () => {
  expect(listRows().map(({ type }) => type)).toEqual([
    "heading",
    ...Array(8).fill("person"),
    "expander",
  ]);
});

test("an expanded group shows every row", () => {
  const rows = listRows({ expandedGroups: ["people"] });

  expect(rows.filter(({ type }) => type === "person")).toHaveLength(200);
});

test("a query finds a row beyond the first 8", () => {
  expect(listRows({ query: "zoe" }).map(({ key }) => key)).toEqual([
    "heading:people",
    "person:Zoë",
  ]);
});
