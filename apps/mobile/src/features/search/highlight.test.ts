import fc from "fast-check";

import { buildSnippet } from "./highlight";

function markMatches(text, query) {
  return buildSnippet(text, query)
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join("");
}

test.each([
  ["L'ÉCOLE", "ecole", "L'[ÉCOLE]"],
  ["L'ÉCOLE", "école", "L'[ÉCOLE]"],
  ["cafe\u0301 noir", "noir", "café [noir]"],
  ["50% done, 500 left", "50%", "[50%] done, 500 left"],
  ["Große Straße 5", "strasse", "Große [Straße] 5"],
  ["ﬁle plan", "plan", "ﬁle [plan]"],
  ["Отчёт 100%.pdf", "отчет", "[Отчёт] 100%.pdf"],
  ["ΟΔΟΣ", "οδος", "[ΟΔΟΣ]"],
  ["في مَدْرَسَة", "مدرسة", "في [مَدْرَسَة]"],
  ["下周讨论预算", "预算", "下周讨论[预算]"],
  ["It’s ready", "it's", "[It’s] ready"],
  ["Nice 👍🏽 work", "👍", "Nice [👍🏽] work"],
  ["press\n  kit", "“press kit”", "[press kit]"],
  ["The venue contract for Lisbon", "lisbon contract", "The venue [contract] for [Lisbon]"],
  ["A contract, a venue contract", '"venue contract"', "A contract, a [venue contract]"],
  ["Relaunch", "relau launch", "[Relaunch]"],
  ["Plan the plan", "plan", "[Plan] the [plan]"],
  ["abc", "a.c", "abc"],
  ["école", "\u0301", "école"],
])("%s searched for %s is highlighted as %s", (text, query, expected) => {
  expect(markMatches(text, query)).toBe(expected);
});

test("a long text is truncated to whole words before its first match", () => {
  const text = `${"lorem ipsum ".repeat(100)}budget`;

  expect(markMatches(text, "budget")).toBe("…ipsum lorem ipsum [budget]");
});

test("terms that are far apart each get an excerpt", () => {
  const text = `Lisbon ${"lorem ipsum ".repeat(100)}contract`;

  expect(markMatches(text, "contract lisbon")).toBe(
    "[Lisbon] lorem ipsum lorem ipsum … ipsum lorem ipsum [contract]",
  );
});

test("a long text without spaces is truncated at both ends", () => {
  const text = `${"会".repeat(500)}预算${"会".repeat(500)}`;

  expect(markMatches(text, "预算")).toMatch(/^…会{24}\[预算\]会+…$/);
});

test("highlighting keeps every character of a short text", () => {
  const word = fc.string({ unit: fc.constantFrom("a", "É", "ß", "ﬁ", "预", "🚀"), maxLength: 20 });
  fc.assert(
    fc.property(word, word, (text, query) => {
      expect(markMatches(text, query).replace(/[[\]]/g, "")).toBe(text);
    }),
    { seed: 1 },
  );
});
