import { KIND_OPTIONS, type SearchKind, type SearchResults } from "./searchFilters";

/** The hits shown per group while several groups have some. */
const PREVIEW_COUNT = 4;

const HIT_TYPES = {
  sessions: "session",
  messages: "message",
  tasks: "task",
  events: "event",
  checklists: "checklist",
  files: "file",
} as const;

/** A hit's row reads it from the Session List or the content cache. */
interface HitReference {
  id: string;
  sessionId: string;
}

export type HitPage = Record<SearchKind, { results: HitReference[]; nextCursor: string | null }>;

export interface Hit extends HitReference {
  type: (typeof HIT_TYPES)[SearchKind];
  key: string;
}

export type ResultRow =
  Hit | { type: "header" | "showAll"; key: string; kind: SearchKind; label: string };

export interface NextPage {
  kind: SearchKind;
  cursor: string;
}

export function toHitPage(results: SearchResults): HitPage {
  const { sessions, messages, tasks, events, checklists, files } = results;
  const toReference = ({ id, sessionId }: HitReference) => ({ id, sessionId });
  return {
    sessions: { ...sessions, results: sessions.results.map(({ id }) => ({ id, sessionId: id })) },
    messages: { ...messages, results: messages.results.map(toReference) },
    tasks: { ...tasks, results: tasks.results.map(toReference) },
    events: { ...events, results: events.results.map(toReference) },
    checklists: { ...checklists, results: checklists.results.map(toReference) },
    files: { ...files, results: files.results.map(toReference) },
  };
}

function listHits(page: HitPage, kind: SearchKind): Hit[] {
  return page[kind].results.map((hit) => ({
    ...hit,
    type: HIT_TYPES[kind],
    key: `${kind}:${hit.id}`,
  }));
}

export function hasHit(pages: HitPage[], id: string): boolean {
  return pages.some((page) =>
    KIND_OPTIONS.some(({ value }) => page[value].results.some((hit) => hit.id === id)),
  );
}

function listMatchedKinds(page: HitPage) {
  return KIND_OPTIONS.filter(({ value }) => page[value].results.length > 0);
}

/** The list pages on scroll only while it has a single group. */
export function getNextPage(page: HitPage): NextPage | undefined {
  const [first, ...others] = listMatchedKinds(page);
  if (!first || others.length > 0) return undefined;
  const cursor = page[first.value].nextCursor;
  return cursor === null ? undefined : { kind: first.value, cursor };
}

export function buildResultRows(pages: HitPage[]): ResultRow[] {
  const kinds = pages[0] ? listMatchedKinds(pages[0]) : [];
  return kinds.flatMap(({ value: kind, label }): ResultRow[] => {
    const header: ResultRow = { type: "header", key: `header:${kind}`, kind, label };
    const hits = pages.flatMap((page) => listHits(page, kind));
    if (kinds.length === 1 || hits.length <= PREVIEW_COUNT) return [header, ...hits];
    const showAll: ResultRow = { type: "showAll", key: `showAll:${kind}`, kind, label };
    return [header, ...hits.slice(0, PREVIEW_COUNT), showAll];
  });
}
