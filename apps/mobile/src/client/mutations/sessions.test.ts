import { getSessionChanges } from "./sessions";

const VALUES = { name: "Q3 Launch", type: "full", description: "Pricing", labelIds: ["a", "b"] };

test.each([
  [{ labelIds: ["b", "a"] }, {}],
  [{ name: "Q4" }, { name: "Q4", previous: { name: "Q3 Launch" } }],
  [{ description: "" }, { description: "", previous: { description: "Pricing" } }],
  [{ labelIds: ["a"] }, { labelIds: ["a"] }],
])("the edit %j sends %j", (edit, expectedChanges) => {
  expect(getSessionChanges(VALUES, { ...VALUES, ...edit })).toEqual(expectedChanges);
});
