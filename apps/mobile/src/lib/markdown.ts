/**
 * The chat's markdown: **bold**, *italic*, _italic_, ~~strike~~, `code`, fenced code and bare
 * links. CommonMark would alter ordinary messages (`2*3*4`, `__init__`, "1986. A good year"), so a
 * pair of markers counts only around whole words and everything else stays as typed. A link always
 * shows its own address.
 */
import { findLinks } from "./findLinks";
import { MENTION_TOKEN } from "./mentionTokens";

export type Mark = "bold" | "italic" | "strike" | "code";

export interface Span {
  text: string;
  marks: Mark[];
  url?: string;
  /** Set for a mention, whose `text` is its token. */
  userId?: string;
  /** Set for the word "@everyone" outside code and links. */
  isEveryone?: boolean;
}

interface RuleMatch {
  startIndex: number;
  endIndex: number;
  toSpans: (marks: Mark[]) => Span[];
}

type Rule = (text: string) => RuleMatch[];

function createPatternRule(
  pattern: RegExp,
  toSpans: (match: RegExpExecArray, marks: Mark[]) => Span[],
): Rule {
  return (text) =>
    Array.from(text.matchAll(pattern), (match) => ({
      startIndex: match.index,
      endIndex: match.index + match[0].length,
      toSpans: (marks) => toSpans(match, marks),
    }));
}

/** Whitespace, long dashes, CJK punctuation and emoji. */
const SEPARATOR = String.raw`[\s–—\u3000-\u303f\uff01-\uff1f\u2600-\u27bf\ufe0f\u{1f000}-\u{1faff}]`;
const WORD_START = String.raw`(?<=(?:^|${SEPARATOR})[(\["'“‘«¿¡]{0,3})`;
const WORD_END = String.raw`(?=-\p{L}|(?:['’]s)?[)\]"'”’».,;:!?…]*(?:$|${SEPARATOR}))`;
/** Formatted text has a letter, a digit or an emoji. `*_*` and `_-_` are faces. */
const FORMATTABLE_TEXT = /[\p{L}\p{N}\u2600-\u27bf\u{1f000}-\u{1faff}]/u;

function createMarkRule(marker: string, mark: Mark): Rule {
  const symbol = marker.charAt(0);
  const delimiter = `(?<![${symbol}])[${symbol}]{${marker.length}}(?![${symbol}])`;
  // The punctuation beside each delimiter excludes `(*)`, `*.ts`, `*^o^*` and `src/*`.
  const opening = String.raw`${WORD_START}${delimiter}(?![\s.,;:!?)\]}^/\\=])`;
  const closing = String.raw`(?<![\s(\[{^/\\=])${delimiter}${WORD_END}`;
  const pattern = new RegExp(`${opening}((?:(?!${delimiter}).)+)${closing}`, "gu");
  return createPatternRule(pattern, ([text, content = ""], marks) =>
    FORMATTABLE_TEXT.test(content)
      ? parseSpans(content, RULES, [...marks, mark])
      : [{ text, marks }],
  );
}

function createCodeRule(pattern: RegExp): Rule {
  return createPatternRule(pattern, ([, content = ""], marks) =>
    parseSpans(content, [MENTION_RULE], [...marks, "code"]),
  );
}

const MENTION_RULE = createPatternRule(MENTION_TOKEN, ([text, userId], marks) => [
  { text, marks, userId },
]);

const EVERYONE_RULE = createPatternRule(
  /(?<![\p{L}\p{N}@])@everyone(?![\p{L}\p{N}_@-]|\.\p{L})/giu,
  ([text], marks) => [{ text, marks, isEveryone: true }],
);

const LINK_RULE: Rule = (text) =>
  findLinks(text).map(({ startIndex, endIndex, url }) => ({
    startIndex,
    endIndex,
    toSpans: (marks) => [{ text: text.slice(startIndex, endIndex), marks, url }],
  }));

const RULES: Rule[] = [
  createCodeRule(/```\n?([^]+?)\n?```/g),
  // A backtick inside a word is an apostrophe or part of a password.
  createCodeRule(/(?<![\p{Lu}\p{Ll}\p{N}`$%^&#@!+\\])`([^`\n]+)`(?![\p{Lu}\p{Ll}\p{N}`$%^&#@])/gu),
  MENTION_RULE,
  LINK_RULE,
  EVERYONE_RULE,
  createMarkRule("**", "bold"),
  createMarkRule("~~", "strike"),
  createMarkRule("*", "italic"),
  createMarkRule("_", "italic"),
];

function parseSpans(text: string, rules: Rule[], marks: Mark[]): Span[] {
  const matches = rules.flatMap((rule) => rule(text)).sort((a, b) => a.startIndex - b.startIndex);
  const spans: Span[] = [];
  let position = 0;
  for (const { startIndex, endIndex, toSpans } of matches) {
    if (startIndex < position) continue;
    spans.push({ text: text.slice(position, startIndex), marks }, ...toSpans(marks));
    position = endIndex;
  }
  spans.push({ text: text.slice(position), marks });
  return spans.filter((span) => span.text !== "");
}

export function parseMarkdown(body: string): Span[] {
  return parseSpans(body, RULES, []);
}

export function hasEveryoneMention(body: string): boolean {
  return parseMarkdown(body).some((span) => span.isEveryone);
}

/** Splits text that has no formatting, such as a description, into links and the text between. */
export function parseLinks(text: string): Span[] {
  return parseSpans(text, [LINK_RULE], []);
}
