import { combineLines } from "./textMerge";

test.each([
  ["an added line each", "Agenda\nBudget", "Agenda\nVenue", "Agenda\nBudget\nVenue"],
  ["changes in the middle", "A\nB\nZ", "A\nC\nZ", "A\nB\nC\nZ"],
  ["one text that contains the other", "A", "A\nB", "A\nB"],
  ["a repeated line", "A\nA", "A", "A\nA"],
  ["no common line", "One", "Two", "One\nTwo"],
])("texts with %s are combined", (_name, firstText, secondText, expectedText) => {
  expect(combineLines(firstText, secondText)).toBe(expectedText);
});
