import fc from "fast-check";

import { findLinks } from "./findLinks";

test.each([
  ["Copy is in example.com/pricing.", "https://example.com/pricing"],
  ["“docs.example.co.uk/a?b=1#c”", "https://docs.example.co.uk/a?b=1#c"],
  ["Try example.com, then tell me", "https://example.com"],
  ["zoom.us/j/123", "https://zoom.us/j/123"],
  ["bun.sh/docs", "https://bun.sh/docs"],
  ["www.example.berlin", "https://www.example.berlin"],
  ["bücher.de", "https://bücher.de"],
  ["请看example.com/a。谢谢", "https://example.com/a"],
  ["在example.com上", "https://example.com"],
  ["https://zh.wikipedia.org/wiki/北京", "https://zh.wikipedia.org/wiki/北京"],
  ["http://192.168.1.2:8000/s/1", "http://192.168.1.2:8000/s/1"],
  ["https://notes.md", "https://notes.md"],
  ["https://ann:secret@example.com/a", "https://ann:secret@example.com/a"],
  ["ann@example.berlin", "mailto:ann@example.berlin"],
])("%j links to %s", (text, expectedUrl) => {
  expect(findLinks(text).map(({ url }) => url)).toEqual([expectedUrl]);
});

test.each([
  "notes.md",
  "README.md/CHANGELOG.md",
  "main.py, deploy.sh, logo.ai, photos.zip and clip.mov",
  "report.pdf and Node.js/Express",
  "src/example.com",
  "user.name and task.id",
  "It works.It really does.so try it",
  "ASP.NET",
  "v1.2.3 costs 3.50, e.g. at 10.30",
  "javascript:alert(1) file:///etc/hosts ftp://host //comment",
])("%j has no link", (text) => {
  expect(findLinks(text)).toEqual([]);
});

test("a link opens the address that it shows, on the web or by email", () => {
  const unit = fc.constantFrom(
    "a.com",
    "https://",
    "www.",
    "/",
    "@",
    " ",
    "(",
    ")",
    "看",
    "，",
    "b",
    ":",
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 12 }), (text) => {
      for (const { startIndex, endIndex, url } of findLinks(text)) {
        const shownText = text.slice(startIndex, endIndex);
        expect([shownText, `https://${shownText}`, `mailto:${shownText}`]).toContain(url);
        expect(url).toMatch(/^(?:https:\/\/|mailto:)/);
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
