import { describeIdentity, findNamesakeIds } from "./identity";

test.each([
  ["Zoë Adams", "zoe adams", 2],
  ["Ben Okafor", "Ben  Okafor ", 2],
  ["Ben Okafor", "BenOkafor", 2],
  ["Ben Okafor", "Ben\u200b Okafor.", 2],
  ["Ben Okafor", "Ben Okada", 0],
  ["王小明", "王小红", 0],
])("%j and %j are %i namesakes", (first, second, expectedCount) => {
  const users = [first, second].map((displayName, index) => ({ id: `${index}`, displayName }));

  expect(findNamesakeIds(users).size).toBe(expectedCount);
});

test.each([
  [{ id: "unique", email: "a@example.com", isOutside: false }, undefined],
  [{ id: "unique", email: "a@example.com", isOutside: true }, "Outside the account"],
  [{ id: "namesake", email: "a@example.com", isOutside: false }, "a@example.com"],
  [{ id: "namesake", email: null, isOutside: true }, "Outside the account"],
])("the line under the name of %j is %j", (user, expected) => {
  expect(describeIdentity(user, new Set(["namesake"]))).toBe(expected);
});
