import { foldSearchText, parseTerms } from "./searchTerms";

export interface Segment {
  text: string;
  isMatch: boolean;
}

/** Cluster indexes. `end` is exclusive. */
interface Range {
  start: number;
  end: number;
}

// A character with its combining marks, or an emoji sequence. A highlight never splits one.
const CLUSTER = /.(?:\p{M}|\uff9e|\uff9f|[\u{1f3fb}-\u{1f3ff}]|\u200d.)*/gsu;
/** The clusters kept beside a match, and the clusters of a snippet that is one excerpt. */
const CONTEXT_LENGTH = 24;
const SNIPPET_LENGTH = 240;

function splitClusters(text: string): string[] {
  return text.normalize("NFC").replace(/\s+/g, " ").trim().match(CLUSTER) ?? [];
}

/** The matches of each term. Folding changes lengths ("ß" is "ss"), so offsets map to clusters. */
function findMatches(clusters: string[], terms: string[]): Range[][] {
  const folds = new Map(
    [...new Set(clusters)].map((cluster) => [cluster, foldSearchText(cluster)]),
  );
  const foldedClusters = clusters.map((cluster) => folds.get(cluster) ?? cluster);
  const foldedText = foldedClusters.join("");
  const clusterIndexes = foldedClusters.flatMap(({ length }, index) =>
    Array<number>(length).fill(index),
  );
  return terms.map((term) => {
    const matches: Range[] = [];
    let offset = foldedText.indexOf(term);
    while (offset !== -1) {
      const indexes = clusterIndexes.slice(offset, offset + term.length);
      matches.push({ start: Math.min(...indexes), end: Math.max(...indexes) + 1 });
      offset = foldedText.indexOf(term, offset + term.length);
    }
    return matches;
  });
}

/** `match` with its context, in whole words if the text has spaces, as Chinese does not. */
function addContext(clusters: string[], match: Range): Range {
  const start = match.start - CONTEXT_LENGTH;
  const end = match.end + CONTEXT_LENGTH;
  const firstSpaceIndex = clusters.indexOf(" ", start);
  const lastSpaceIndex = clusters.lastIndexOf(" ", end);
  const wordStart =
    firstSpaceIndex !== -1 && firstSpaceIndex < match.start ? firstSpaceIndex + 1 : start;
  const wordEnd = lastSpaceIndex >= match.end ? lastSpaceIndex : end;
  return {
    start: start < CONTEXT_LENGTH / 2 ? 0 : wordStart,
    end: end >= clusters.length ? clusters.length : wordEnd,
  };
}

/** The parts of the text that show each of `matches`, in order. */
function selectExcerpts(clusters: string[], matches: Range[]): Range[] {
  const excerpts: Range[] = [];
  for (const match of [...matches].sort((first, second) => first.start - second.start)) {
    const excerpt = addContext(clusters, match);
    const last = excerpts.at(-1);
    if (last && excerpt.start <= last.end + CONTEXT_LENGTH / 2) {
      last.end = Math.max(last.end, excerpt.end);
    } else {
      excerpts.push(excerpt);
    }
  }
  if (excerpts.length > 1) return excerpts;
  const { start, end } = excerpts[0] ?? { start: 0, end: 0 };
  return [{ start, end: Math.max(end, start + SNIPPET_LENGTH) }];
}

/** Splits `text` at the matches of `query`. A long text is cut to the first match of each term. */
export function buildSnippet(text: string, query: string): Segment[] {
  const clusters = splitClusters(text);
  const matchesByTerm = findMatches(clusters, parseTerms(query));
  const isMatched = clusters.map(() => false);
  for (const { start, end } of matchesByTerm.flat()) isMatched.fill(true, start, end);
  const firstMatches = matchesByTerm.flatMap((matches) => matches.slice(0, 1));
  const segments: Segment[] = [];

  function appendText(addedText: string, isMatch: boolean) {
    const last = segments.at(-1);
    if (last?.isMatch === isMatch) last.text += addedText;
    else segments.push({ text: addedText, isMatch });
  }

  let position = 0;
  for (const { start, end } of selectExcerpts(clusters, firstMatches)) {
    if (start > 0) appendText(position === 0 ? "…" : " … ", false);
    clusters
      .slice(start, end)
      .forEach((cluster, offset) => appendText(cluster, isMatched[start + offset] ?? false));
    position = end;
  }
  if (position < clusters.length) appendText("…", false);
  return segments;
}

/** Enough lines for the excerpt of each term. */
export function getSnippetLineCount(query: string): number {
  return 1 + 2 * Math.max(1, parseTerms(query).length);
}
