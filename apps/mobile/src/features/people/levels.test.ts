import { listHigherLevels } from "./levels";

test.each([
  [undefined, ["read", "comment", "edit"]],
  ["read", ["comment", "edit"]],
  ["comment", ["edit"]],
  ["edit", []],
  ["owner", []],
])("the levels above %s are %j", (level, expectedLevels) => {
  expect(listHigherLevels(level)).toEqual(expectedLevels);
});
