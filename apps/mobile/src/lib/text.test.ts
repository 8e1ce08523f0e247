import {
  countCodePoints,
  foldText,
  getFirstName,
  getInitials,
  getLengthError,
  isolateName,
  isRightToLeft,
  matchesQuery,
  pluralize,
  truncateText,
} from "./text";

test("an emoji outside the BMP counts as one code point", () => {
  expect(countCodePoints("a🎉")).toBe(2);
});

test.each([
  ["ÉCOLE", "ecole"],
  ["Gae\u0308l", "gael"],
  ["Łukasz Søren", "lukasz soren"],
  ["Straße", "strasse"],
  ["İpek", "ipek"],
  ["한국어", "한국어"],
])("%s folds to %s", (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test.each([
  [" mar  GAEL ", true],
  ["", true],
  ["gael smith", false],
])("the query %j matching Gaël Martin is %s", (query, expected) => {
  expect(matchesQuery("Gaël Martin", query)).toBe(expected);
});

test.each([
  ["ana maria silva", "AS"],
  ["  Ben ", "B"],
  ["🚀 Launch (draft)", "LD"],
  ["陈伟", "陈"],
  ["ليلى حداد", "ل\u200cح"],
  ["🚀", "🚀"],
  ["", "?"],
])("the initials of %j are %s", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  ["Ana", "Ana"],
  ["ليلى", "\u200eليلى\u200e"],
])("only a right-to-left name gets direction marks: %s", (name, expected) => {
  expect(isolateName(name)).toBe(expected);
});

test.each([
  ["Launch", "Launch"],
  ["Beta launch", "Beta…"],
  ["🎉🎉🎉🎉🎉🎉🎉", "🎉🎉🎉🎉🎉…"],
])("%s truncated to 6 code points is %s", (text, expected) => {
  expect(truncateText(text, 6)).toBe(expected);
});

test("the first name ignores leading whitespace", () => {
  expect(getFirstName(" Ana Silva")).toBe("Ana");
});

test.each([
  [0, "0 people"],
  [1, "1 person"],
  [2200, "2,200 people"],
])("a count of %d reads %s", (count, expected) => {
  expect(pluralize(count, "person", "people")).toBe(expected);
});

test.each([
  ["12 مرحبا hello", true],
  ["שלום", true],
  ["hello مرحبا", false],
  ["123", false],
])("%s being right-to-left is %s", (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});

test.each([
  [" 🎉🎉🎉 ", undefined],
  ["abcd", "Too long by 1 character. The limit is 3."],
])("the length error of %j at a limit of 3 is %s", (text, expected) => {
  expect(getLengthError(text, 3)).toBe(expected);
});

test.each(["Dr. Olga Petrova", "Dr Olga Petrova", "J. R. Ewing", "J Ewing"])(
  "getFirstName does not shorten %s",
  (name) => {
    expect(getFirstName(name)).toBe(name);
  },
);
