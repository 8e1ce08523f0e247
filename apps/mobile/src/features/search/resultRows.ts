import type { FileItem, Message, Task } from "../../api/types";
import { KIND_OPTIONS, type SearchKind, type SearchResults } from "./searchFilters";

/** The hits shown per group while several groups have some. */
const PREVIEW_COUNT = 4;

export type Hit = { key: string; sessionId: string } & (
  | { type: "session" }
  | { type: "message"; message: Message }
  | { type: "task"; task: Task }
  | { type: "file"; file: FileItem }
);

export type ResultRow =
  Hit | { type: "header" | "showAll"; key: string; kind: SearchKind; label: string };

export interface NextPage {
  kind: SearchKind;
  cursor: string;
}

function listHits(page: SearchResults, kind: SearchKind): Hit[] {
  const getHitIds = ({ id, sessionId }: Message | Task | FileItem) => ({
    key: `${kind}:${id}`,
    sessionId,
  });
  switch (kind) {
    case "sessions":
      return page.sessions.results.map(({ id }) => ({ type: "session", key: id, sessionId: id }));
    case "messages":
      return page.messages.results.map((message) => ({
        type: "message",
        message,
        ...getHitIds(message),
      }));
    case "tasks":
      return page.tasks.results.map((task) => ({ type: "task", task, ...getHitIds(task) }));
    case "files":
      return page.files.results.map((file) => ({ type: "file", file, ...getHitIds(file) }));
  }
}

function listMatchedKinds(page: SearchResults) {
  return KIND_OPTIONS.filter(({ value }) => page[value].results.length > 0);
}

/** The list pages on scroll only while it has a single group. */
export function getNextPage(page: SearchResults): NextPage | undefined {
  const [first, ...others] = listMatchedKinds(page);
  if (!first || others.length > 0) return undefined;
  const cursor = page[first.value].nextCursor;
  return cursor === null ? undefined : { kind: first.value, cursor };
}

export function buildResultRows(pages: SearchResults[]): ResultRow[] {
  const kinds = pages[0] ? listMatchedKinds(pages[0]) : [];
  return kinds.flatMap(({ value: kind, label }): ResultRow[] => {
    const header: ResultRow = { type: "header", key: `header:${kind}`, kind, label };
    const hits = pages.flatMap((page) => listHits(page, kind));
    if (kinds.length === 1 || hits.length <= PREVIEW_COUNT) return [header, ...hits];
    const showAll: ResultRow = { type: "showAll", key: `showAll:${kind}`, kind, label };
    return [header, ...hits.slice(0, PREVIEW_COUNT), showAll];
  });
}
