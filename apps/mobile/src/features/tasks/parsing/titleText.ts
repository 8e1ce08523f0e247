/** Text operations that leave a readable title. */

/** Above this many code points, the text overflows into the description. */
const MAX_TITLE_LENGTH = 120;
const MIN_TITLE_LENGTH = 20;

/** Removes a range of `text`, with the spaces and punctuation that only it needed. */
export function removeRange(text: string, startIndex: number, endIndex: number): string {
  const before = text.slice(0, startIndex).trimEnd();
  const after = text.slice(endIndex).trimStart();
  if (before.endsWith("(") && after.startsWith(")")) {
    return removeRange(before + after, before.length - 1, before.length + 1);
  }
  if (before === "" || /[.!?]$/.test(before)) {
    return `${before} ${after.replace(/^[\s.,;:!?–—-]+/, "")}`.trim();
  }
  const endsClause = after === "" || /^[.,;:!?)]/.test(after);
  return endsClause ? before.replace(/[\s,;:–—-]+$/, "") + after : `${before} ${after}`;
}

/** Leaves words such as "iOS" and "example.com" as they are. */
export function capitalizeTitle(title: string): string {
  return title.replace(/^\p{Ll}(?=[\p{Ll}'’-]*[,:]?(?:\s|$))/u, (letter) => letter.toUpperCase());
}

/** Splits a long line after its first sentence, or else shortens it and keeps it whole too. */
export function splitLongLine(line: string): { title: string; overflow: string } {
  const codePoints = Array.from(line);
  if (codePoints.length <= MAX_TITLE_LENGTH) return { title: line, overflow: "" };
  const start = codePoints.slice(0, MAX_TITLE_LENGTH).join("");
  const sentence = new RegExp(`^.{${MIN_TITLE_LENGTH},}?(?:[.!?] |[。！？])`).exec(start)?.[0];
  if (sentence) return { title: sentence.trim(), overflow: line.slice(sentence.length).trim() };
  const wholeWords = new RegExp(`^.{${MIN_TITLE_LENGTH},}(?= )`).exec(start)?.[0] ?? start;
  return { title: `${wholeWords.replace(/[\s,;:]+$/, "")}…`, overflow: line };
}
