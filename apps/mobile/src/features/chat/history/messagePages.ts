import { LIMITS } from "../../../api/generated/limits";
import type { Api } from "../../../api/http";
import type { Schemas } from "../../../api/types";
import { buildItemLists, listItems, type ItemLists } from "../../../client/items";
import { continuesCardGroup } from "../../../client/unread";

type MessagePage = Schemas["MessagePage"];

/** The server's default `limit`. */
const DEFAULT_PAGE_SIZE = 50;
/** Bounds the pages that a failed request discards. */
const MAX_PAGE_COUNT = 12;

export interface PageParameters {
  limit?: number;
  around?: string;
  beforeSequence?: number;
  afterSequence?: number;
}

/** The page that continues `query` in its direction, if `page` is full and is one group of cards. */
function getGroupContinuation(
  query: PageParameters,
  { results }: MessagePage,
): PageParameters | undefined {
  const isInsideGroup =
    results.length === (query.limit ?? DEFAULT_PAGE_SIZE) &&
    results.slice(0, -1).every((message, index) => continuesCardGroup(results[index + 1], message));
  if (!isInsideGroup) return undefined;
  const limit = LIMITS.messagePage;
  if (query.beforeSequence !== undefined)
    return { beforeSequence: results.at(-1)?.sequence, limit };
  if (query.afterSequence !== undefined) return { afterSequence: results[0]?.sequence, limit };
  return undefined;
}

/** The page of `query`. A long group of cards folds into a few rows, so it is fetched to its end. */
export async function fetchMessagePages(
  api: Api,
  sessionId: string,
  firstQuery: PageParameters,
): Promise<MessagePage[]> {
  const pages: MessagePage[] = [];
  let query: PageParameters | undefined = firstQuery;
  while (query && pages.length < MAX_PAGE_COUNT) {
    const page = await api.get("/sessions/{sessionId}/messages", { path: { sessionId }, query });
    pages.push(page);
    query = getGroupContinuation(query, page);
  }
  return pages;
}

/** The messages of `pages` and the items of their cards, in the content cache's list format. */
export function collectItems(
  pages: MessagePage[],
): ItemLists & { messages: MessagePage["results"] } {
  return {
    ...buildItemLists((kind) => pages.flatMap((page) => listItems(page, kind))),
    messages: pages.flatMap((page) => page.results),
  };
}
