import type { Row } from "./checklistForm";

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
/** A bullet or a number. A `+` or a dash before a phone number is part of it: "+ 44 20 7946 0000". */
const LIST_MARKER = /^(?:([*•◦▪]|[-+–](?!\s+\d[\d\s]{6}))|(\d{1,3})[.)])\s+/;
/** A Markdown or Unicode checkbox, with or without a bullet or number. It is never ordinary text. */
const CHECKBOX = /^(?:(?:[-*+•–]|\d{1,3}[.)])\s+)?(\[[ xX]\]|[☐☑☒]\ufe0f?)(?:\s+|$)/;

export function hasLineBreak(text: string): boolean {
  return LINE_BREAK.test(text);
}

/**
 * The markers that make `lines` a list: bullets on two or more adjacent lines, or numbers that count
 * up from 1. Returns the length of each line's marker, which is 0 for an ordinary line.
 */
function measureListMarkers(lines: string[]): number[] {
  const matches = lines.map((line) => LIST_MARKER.exec(line));
  const numbers = matches.flatMap((match) => (match?.[2] ? Number(match[2]) : []));
  // A nested list restarts at 1, and Markdown allows 1 on every line.
  const isNumbered =
    numbers.length > 1 &&
    numbers.every((number, index) => number === 1 || numbers.slice(0, index).includes(number - 1));
  const isListLine = (line: string | undefined) =>
    line !== undefined && (LIST_MARKER.test(line) || CHECKBOX.test(line));

  return matches.map((match, index) => {
    const hasAdjacentItem = isListLine(lines[index - 1]) || isListLine(lines[index + 1]);
    const isMarker = match?.[2] ? isNumbered : hasAdjacentItem;
    return match && isMarker ? match[0].length : 0;
  });
}

/**
 * Splits pasted text into items, without blank lines and the markers of a real list. A final line
 * break gives a blank last item, as Enter does.
 */
export function parseLines(text: string): Omit<Row, "id">[] {
  const allLines = text.split(LINE_BREAK).map((line) => line.trim());
  const lines = allLines.filter((line, index) => line !== "" || index === allLines.length - 1);
  const markerLengths = measureListMarkers(lines);
  return lines.map((line, index) => {
    const checkbox = CHECKBOX.exec(line);
    return {
      text: line.slice(checkbox?.[0].length ?? markerLengths[index]),
      done: /[xX☑☒]/.test(checkbox?.[1] ?? ""),
    };
  });
}
