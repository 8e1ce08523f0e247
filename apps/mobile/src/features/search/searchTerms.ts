import { foldText } from "../../lib/text";

// Hebrew points, Arabic vowel marks and variation selectors, which the server also ignores.
const IGNORED_MARKS = /[\u0591-\u05bd]|\u05bf|\u05c1|\u05c2|[\u064b-\u065f]|[\ufe00-\ufe0f]/g;
const OTHER_QUOTES = /[„‟«»「」]/g;
const TERM = /"([^"]*)"|(?<!\S)'([^"]+?)'(?!\S)|([^\s"]+)/g;

/** Mirrors `fold_text` in the server's core/text.py, except that it does not trim. */
export function foldSearchText(text: string): string {
  return foldText(text.normalize("NFKD").replace(IGNORED_MARKS, ""))
    .replace(/ħ/g, "h")
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, " ");
}

/** The distinct folded words and quoted phrases. Mirrors `parse_terms` in search/queries.py. */
export function parseTerms(query: string): string[] {
  const matches = foldSearchText(query).replace(OTHER_QUOTES, '"').matchAll(TERM);
  const terms = Array.from(matches, ([, ...groups]) => groups.join("").trim());
  return [...new Set(terms.filter((term) => term !== ""))];
}

/** The `details` that explain a hit: each has a term that `title` and the earlier ones lack. */
export function selectMatchedDetails<Detail extends { text: string }>(
  title: string,
  details: readonly Detail[],
  query: string,
): Detail[] {
  const foldedTitle = foldSearchText(title);
  const terms = parseTerms(query).filter((term) => !foldedTitle.includes(term));
  if (terms.length === 0) return [];
  const foldedTexts = details.map(({ text }) => foldSearchText(text));
  const indexes = terms.map((term) => foldedTexts.findIndex((text) => text.includes(term)));
  return details.filter((_detail, index) => indexes.includes(index));
}
