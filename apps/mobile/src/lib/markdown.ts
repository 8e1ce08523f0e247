/**
 * The chat's markdown: **bold**, *italic*, _italic_, ~~strike~~, `code`, fenced code and bare
 * links. CommonMark would alter ordinary messages (`2*3*4`, `__init__`, "1986. A good year"), so a
 * marker counts only at a word boundary and everything else stays as typed. A link always shows
 * its own address.
 */
import { MENTION_TOKEN } from "./mentionTokens";

export type Mark = "bold" | "italic" | "strike" | "code";

export interface Span {
  text: string;
  marks: Mark[];
  url?: string;
  /** Set for a mention, whose `text` is its token. */
  userId?: string;
}

interface Rule {
  pattern: RegExp;
  toSpans: (match: RegExpExecArray, marks: Mark[]) => Span[];
}

const WORD_CHARACTER = String.raw`\p{L}\p{N}`;

function createMarkRule(marker: string, mark: Mark): Rule {
  const symbol = marker.charAt(0);
  const delimiter = `[${symbol}]{${marker.length}}`;
  const opening = String.raw`(?<![${WORD_CHARACTER}${symbol}\\/])${delimiter}(?![\s${symbol}.])`;
  const closing = String.raw`(?<![\s${symbol}])${delimiter}(?![${WORD_CHARACTER}${symbol}])`;
  return {
    pattern: new RegExp(`${opening}(.+?)${closing}`, "gu"),
    toSpans: ([, content = ""], marks) => parseSpans(content, RULES, [...marks, mark]),
  };
}

function createCodeRule(pattern: RegExp): Rule {
  return {
    pattern,
    toSpans: ([, content = ""], marks) => parseSpans(content, [MENTION_RULE], [...marks, "code"]),
  };
}

const MENTION_RULE: Rule = {
  pattern: MENTION_TOKEN,
  toSpans: ([text, userId], marks) => [{ text, marks, userId }],
};

// Parentheses belong to an address only in pairs. Trailing punctuation is excluded.
const URL_CHARACTER = String.raw`[^\s<>()"\u3000-\u303f\uff00-\uff1f]`;
const URL_PATTERN = String.raw`\b(?:https?://|www\.)(?:${URL_CHARACTER}|\(${URL_CHARACTER}*\))+(?<![.,:;!?'’”\]*])`;

const RULES: Rule[] = [
  createCodeRule(/```\n?([^]+?)\n?```/g),
  createCodeRule(/`([^`\n]+)`/g),
  MENTION_RULE,
  {
    pattern: new RegExp(URL_PATTERN, "gi"),
    toSpans: ([text], marks) => [
      { text, marks, url: /^www/i.test(text) ? `https://${text}` : text },
    ],
  },
  {
    pattern: /(?<![\p{L}\p{N}_.+-])[a-z0-9][\w.+-]*@[a-z0-9-]+(?:\.[a-z0-9-]+)*\.[a-z]{2,}/giu,
    toSpans: ([text], marks) => [{ text, marks, url: `mailto:${text}` }],
  },
  createMarkRule("**", "bold"),
  createMarkRule("~~", "strike"),
  createMarkRule("*", "italic"),
  createMarkRule("_", "italic"),
];

function parseSpans(text: string, rules: Rule[], marks: Mark[]): Span[] {
  const matches = rules
    .flatMap((rule) => Array.from(text.matchAll(rule.pattern), (match) => ({ rule, match })))
    .sort((a, b) => a.match.index - b.match.index);
  const spans: Span[] = [];
  let position = 0;
  for (const { rule, match } of matches) {
    if (match.index < position) continue;
    spans.push({ text: text.slice(position, match.index), marks }, ...rule.toSpans(match, marks));
    position = match.index + match[0].length;
  }
  spans.push({ text: text.slice(position), marks });
  return spans.filter((span) => span.text !== "");
}

export function parseMarkdown(body: string): Span[] {
  return parseSpans(body, RULES, []);
}
