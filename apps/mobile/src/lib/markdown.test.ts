import fc from "fast-check";

import { OTHER_USER_ID } from "../../test/factories";
import { hasEveryoneMention, parseMarkdown } from "./markdown";

test.each([
  "2*3*4",
  "2 * 3 * 4",
  "2**8 and 2**16",
  "snake_case_name and __init__",
  "#1 priority",
  "1986. A good year\n- one\n  - two",
  "*.ts or src/*.tsx and lib/*",
  "<b>bold</b> &amp; <img src=x>",
  "[open](javascript:alert(1)) file:///etc/hosts",
  "C:\\temp\\_cache_",
  "*first line\nsecond line*",
  "aB$*k9#x*!2",
  "*k9#x*!2 and p@_ss_#1 and x$`y`!2",
  "(*) and (*)",
  "count(*) , max(*)",
  "f(*args) or g(**kwargs) or h(x*)",
  "^_^ hi ^_^",
  "-_- fine -_- (*^o^*) *_* ¯\\_(ツ)_/¯",
  "/* a comment */ and 0 */5 * * *",
  "$5* or $6*",
  "_draft_.txt and _a_b_",
  "don`t and can`t",
  "长*宽*高",
])("%j stays as typed", (body) => {
  const spans = parseMarkdown(body);

  expect(spans.map(({ text }) => text).join("")).toBe(body);
  expect(spans.flatMap(({ marks }) => marks)).toEqual([]);
});

test.each([
  ["a **big** day", "big", ["bold"]],
  ["a *big* day", "big", ["italic"]],
  ["“*big*”!", "big", ["italic"]],
  ["**Note:** read it", "Note:", ["bold"]],
  ["**Ann**'s turn", "Ann", ["bold"]],
  ["**non**-refundable", "non", ["bold"]],
  ["it costs **$5**.", "$5", ["bold"]],
  ["🎉**Launch**🎉", "Launch", ["bold"]],
  ["注意，**重要**。", "重要", ["bold"]],
  ["使用`ls`命令", "ls", ["code"]],
  ["count(*) is *slow*", "slow", ["italic"]],
  ["(_big_)", "big", ["italic"]],
  ["~~Monday~~, Tuesday", "Monday", ["strike"]],
  ["**_both_**", "both", ["bold", "italic"]],
  ["run `rm *a* _b_`", "rm *a* _b_", ["code"]],
  ["```\nif a:\n  *b*\n```", "if a:\n  *b*", ["code"]],
])("%j marks %j as %j", (body, text, marks) => {
  expect(parseMarkdown(body).filter((span) => span.marks.length > 0)).toEqual([{ text, marks }]);
});

test.each([
  ["See https://example.com/a_b_c.", "https://example.com/a_b_c"],
  ["(https://example.com/wiki/Go_(game))", "https://example.com/wiki/Go_(game)"],
  ["**https://example.com**", "https://example.com"],
  ["*example.com/pricing*", "https://example.com/pricing"],
  ["www.example.com, then", "https://www.example.com"],
  ["请看https://example.com，谢谢", "https://example.com"],
  ["![logo](https://example.com/a.png)", "https://example.com/a.png"],
  ["Write to ann_lee@example.com.", "mailto:ann_lee@example.com"],
])("%j links to %s", (body, expectedUrl) => {
  expect(parseMarkdown(body).flatMap((span) => span.url ?? [])).toEqual([expectedUrl]);
});

test.each([`**<@${OTHER_USER_ID}>**`, `\`<@${OTHER_USER_ID}>\``])(
  "%s keeps its mention",
  (body) => {
    expect(parseMarkdown(body).map((span) => span.userId)).toEqual([OTHER_USER_ID]);
  },
);

test("parsing removes nothing but markers", () => {
  const fragments = fc.constantFrom("*", "**", "_", "~~", "`", " ", "a", "é", "(", ")", "www.a.io");
  const removeMarkers = (text) => text.replace(/[*_~`]/g, "");
  fc.assert(
    fc.property(fc.string({ unit: fragments, maxLength: 20 }), (body) => {
      const text = parseMarkdown(body)
        .map((span) => span.text)
        .join("");
      expect(removeMarkers(text)).toBe(removeMarkers(body));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("a word that starts with a letter or digit keeps its markers", () => {
  const unit = fc.constantFrom(..."aZ9*_~$#!()^-.");
  const word = fc
    .tuple(fc.constantFrom(..."aZ9"), fc.string({ unit }))
    .map((parts) => parts.join(""));
  fc.assert(
    fc.property(fc.array(word, { maxLength: 4 }), (words) => {
      const body = words.join(" ");
      expect(
        parseMarkdown(body)
          .map(({ text }) => text)
          .join(""),
      ).toBe(body);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ["@everyone call me", true],
  ["Thanks, **@Everyone**.", true],
  ["Type `@everyone` to reach the team", false],
  ["team@everyone.com", false],
  ["https://example.com/@everyone", false],
  ["@everyones", false],
])("%j mentions everyone: %s", (body, expected) => {
  expect(hasEveryoneMention(body)).toBe(expected);
});
