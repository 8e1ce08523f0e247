import { foldText } from "../../lib/text";

export interface Segment {
  text: string;
  isMatch: boolean;
}

// A character with its combining marks, or an emoji sequence. A highlight never splits one.
const CLUSTER = /.(?:\p{M}|\uff9e|\uff9f|[\u{1f3fb}-\u{1f3ff}]|\u200d.)*/gsu;
// Hebrew points, Arabic vowel marks and variation selectors, which the server also ignores.
const IGNORED_MARKS = /[\u0591-\u05bd]|\u05bf|\u05c1|\u05c2|[\u064b-\u065f]|[\ufe00-\ufe0f]/g;
/** The clusters kept before the first match of a snippet, and the clusters of a whole snippet. */
const CONTEXT_LENGTH = 24;
const SNIPPET_LENGTH = 240;

function splitClusters(text: string): string[] {
  return text.normalize("NFC").replace(/\s+/g, " ").trim().match(CLUSTER) ?? [];
}

/** Mirrors `fold_text` in the server's core/text.py. */
function foldCluster(cluster: string): string {
  return foldText(cluster.normalize("NFKD").replace(IGNORED_MARKS, ""))
    .replace(/ħ/g, "h")
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

/** Folding changes lengths ("ß" becomes "ss"), so each folded offset is mapped to its cluster. */
function findMatches(clusters: string[], query: string): boolean[] {
  const foldedQuery = splitClusters(query).map(foldCluster).join("");
  const foldedClusters = clusters.map(foldCluster);
  const foldedText = foldedClusters.join("");
  const clusterIndexes = foldedClusters.flatMap(({ length }, index) =>
    Array<number>(length).fill(index),
  );
  const matches = clusters.map(() => false);
  let start = foldedQuery === "" ? -1 : foldedText.indexOf(foldedQuery);
  while (start !== -1) {
    const end = start + foldedQuery.length;
    for (const index of clusterIndexes.slice(start, end)) matches[index] = true;
    start = foldedText.indexOf(foldedQuery, end);
  }
  return matches;
}

/** Returns the start of a word if the text has spaces, which Chinese and Japanese do not. */
function findSnippetStart(clusters: string[], matchIndex: number): number {
  const earliestIndex = matchIndex - CONTEXT_LENGTH;
  if (earliestIndex < CONTEXT_LENGTH / 2) return 0;
  const spaceIndex = clusters.indexOf(" ", earliestIndex);
  return spaceIndex !== -1 && spaceIndex < matchIndex ? spaceIndex + 1 : earliestIndex;
}

/** Splits `text` at the matches of `query`. A long text is truncated to the part around the first one. */
export function buildSnippet(text: string, query: string): Segment[] {
  const clusters = splitClusters(text);
  const matches = findMatches(clusters, query);
  const start = findSnippetStart(clusters, matches.indexOf(true));
  const end = start + SNIPPET_LENGTH;
  const segments: Segment[] = [];

  function appendText(addedText: string, isMatch: boolean) {
    const last = segments.at(-1);
    if (last?.isMatch === isMatch) last.text += addedText;
    else segments.push({ text: addedText, isMatch });
  }

  if (start > 0) appendText("…", false);
  clusters
    .slice(start, end)
    .forEach((cluster, offset) => appendText(cluster, matches[start + offset] ?? false));
  if (end < clusters.length) appendText("…", false);
  return segments;
}
