import type { Row } from "./draft";

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
/** A bullet or number, a Markdown checkbox, or both. */
const LIST_MARKER = /^\s*(?:(?:[-*+•–]|\d{1,3}[.)])\s+)?(?:\[([ xX])\]\s*)?/;

export function hasLineBreak(text: string): boolean {
  return LINE_BREAK.test(text);
}

/**
 * Splits pasted text into items, without list markers and blank lines. A final line break gives a
 * blank last item, as Enter does.
 */
export function parseLines(text: string): Omit<Row, "id">[] {
  const lines = text.split(LINE_BREAK).map((line) => ({
    text: line.replace(LIST_MARKER, "").trim(),
    done: LIST_MARKER.exec(line)?.[1]?.toLowerCase() === "x",
  }));
  return lines.filter((line, index) => line.text !== "" || index === lines.length - 1);
}
