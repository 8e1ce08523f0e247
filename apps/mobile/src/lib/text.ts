const ZERO_WIDTH_NON_JOINER = "\u200c";
const LEFT_TO_RIGHT_MARK = "\u200e";
const RIGHT_TO_LEFT_MARK = "\u200f";

/** Matches the server's count: an emoji outside the BMP is one character, not two UTF-16 units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

// Letters that Unicode normalization does not decompose.
const LETTER_FOLDS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ł: "l",
  ı: "i",
  ς: "σ",
};

/** Removes case and accents for matching. The result can differ in length from `text`. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[ßæœøđłıς]/g, (letter) => LETTER_FOLDS[letter] ?? letter)
    .normalize("NFC");
}

// `localeCompare` makes Hermes construct a native collator for every comparison.
const collator = new Intl.Collator(undefined, { numeric: true });

/** Alphabetical order in the device's locale, with "Step 2" before "Step 10". */
export function compareAlphabetically(first: string, second: string): number {
  return collator.compare(first, second);
}

function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

/** Whether every word of `query` occurs in `text`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return splitWords(foldText(query)).every((word) => foldedText.includes(word));
}

/** Returns the first letters of the first and last words, or the first symbol if there are none. */
export function getInitials(name: string, maxCount: 1 | 2 = 2): string {
  const letters = splitWords(name.normalize("NFC")).flatMap(
    (word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? [],
  );
  const first = letters[0] ?? Array.from(name.trim())[0] ?? "?";
  const last = maxCount === 2 && letters.length > 1 ? letters.at(-1) : "";
  // Adjacent Arabic letters would join, and could read as a word.
  const separator = last && isRightToLeft(first) ? ZERO_WIDTH_NON_JOINER : "";
  return `${first}${separator}${last}`.toUpperCase();
}

// Honorifics that are also written without a period.
const HONORIFICS = new Set(["dr", "miss", "mr", "mrs", "ms", "mx", "prof", "rev", "sir"]);

/** The first word of `name`, or all of it if that word is an honorific or an initial. */
export function getFirstName(name: string): string {
  const firstWord = splitWords(name)[0] ?? "";
  const isName =
    countCodePoints(firstWord) > 1 &&
    !firstWord.includes(".") &&
    !HONORIFICS.has(firstWord.toLowerCase());
  return isName ? firstWord : name.trim();
}

/** Groups the thousands of the integer `value` as the device's locale does: "2,200". */
export function formatNumber(value: number): string {
  // `toLocaleString` makes Hermes construct a native formatter for every call.
  return value < 1000 ? String(value) : value.toLocaleString();
}

/** Returns the count with its noun: "1 task", "3 people", "2,200 tasks". */
export function pluralize(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Whether the first letter of `text` belongs to a right-to-left script. */
export function isRightToLeft(text: string): boolean {
  const firstLetter = /\p{L}/u.exec(text)?.[0] ?? "";
  return /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/.test(firstLetter);
}

/** Keeps a right-to-left `name` from reordering the English sentence that contains it. */
export function isolateName(name: string): string {
  return isRightToLeft(name) ? `${LEFT_TO_RIGHT_MARK}${name}${LEFT_TO_RIGHT_MARK}` : name;
}

/** Makes `phrase` wrap as a whole, with no-break spaces and a word joiner after an en dash. */
export function preventLineBreaks(phrase: string): string {
  return phrase.replaceAll(" ", "\u00a0").replaceAll("–", "–\u2060");
}

/**
 * Returns the prefix that gives a line the direction of the `text` in it. In a left-to-right line,
 * the ellipsis can replace the beginning of right-to-left text.
 */
export function getDirectionMark(text: string): string {
  return isRightToLeft(text) ? RIGHT_TO_LEFT_MARK : "";
}

/** Shortens `text` to at most `maxLength` code points, including the ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (countCodePoints(text) <= maxLength) return text;
  const prefix = Array.from(text).slice(0, maxLength - 1);
  return `${prefix.join("").trimEnd()}…`;
}

/** Returns the user-facing error for text over `maxLength` code points, else undefined. */
export function getLengthError(text: string, maxLength: number): string | undefined {
  const excessCount = countCodePoints(text.trim()) - maxLength;
  if (excessCount <= 0) return undefined;
  return `Too long by ${pluralize(excessCount, "character")}. The limit is ${formatNumber(maxLength)}.`;
}
