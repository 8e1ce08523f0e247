/** The notification feed's queries, and the events that change them without a request. */
import {
  queryOptions,
  type InfiniteData,
  type Query,
  type QueryClient,
} from "@tanstack/react-query";

import type { Api } from "../api/http";
import type { Schemas } from "../api/types";
import type { Queries } from "./queries";
import { FEED_KEY } from "./queryKeys";
import type { SessionList } from "./sessionList";
import type { AppSocket, ServerEventName } from "./socket";

type FeedEntry = Schemas["FeedEntry"];
type FeedPage = Schemas["FeedPage"];

/** The server's `feedDigest` covers as many entries. */
const LATEST_ENTRY_COUNT = 20;
const LATEST_PAGE_KEY = [...FEED_KEY, "latest"];
const FEED_FILTERS = ["all", "unread", "mentions"] as const;

export type FeedFilter = (typeof FEED_FILTERS)[number];

export const FEED_EVENTS: ServerEventName[] = [
  "notification:new",
  "notification:renew",
  "notification:update",
];

export function getFeedKey(filter: FeedFilter): unknown[] {
  return [...FEED_KEY, filter];
}

/** The unread counts and the newest entries: all that the badges and pushes need. */
export function fetchLatestPage(api: Api): Promise<FeedPage> {
  return api.get("/notifications", { query: { limit: LATEST_ENTRY_COUNT } });
}

export function getLatestPageQuery(api: Api) {
  return queryOptions({
    queryKey: LATEST_PAGE_KEY,
    queryFn: () => fetchLatestPage(api),
    meta: { refetchOnMissed: FEED_EVENTS, isPersisted: true },
  });
}

export function getLatestPage(queryClient: QueryClient): FeedPage | undefined {
  return queryClient.getQueryData<FeedPage>(LATEST_PAGE_KEY);
}

/** Whether `first` and `second` are versions of one row. A session has one `new_messages` row. */
function isSameRow(first: FeedEntry, second: FeedEntry): boolean {
  const isChatRow = first.kind === "new_messages" && second.kind === "new_messages";
  return first.id === second.id || (isChatRow && first.sessionId === second.sessionId);
}

function matchesFilter({ read, kind }: FeedEntry, filter: FeedFilter): boolean {
  return filter === "all" || (filter === "unread" ? !read : kind === "mentioned");
}

/** The server's order. Its timestamps have one format, so they compare as text. */
function sortNewestFirst(entries: FeedEntry[]): FeedEntry[] {
  const getKey = ({ createdAt, id }: FeedEntry) => `${createdAt} ${id}`;
  return entries.sort((first, second) => (getKey(first) < getKey(second) ? 1 : -1));
}

/** Replaces the rows of `changed` in `entries`, and adds those that are not there. */
function mergeEntries(entries: FeedEntry[], changed: FeedEntry[]): FeedEntry[] {
  const others = entries.filter((entry) => !changed.some((row) => isSameRow(row, entry)));
  return sortNewestFirst([...others, ...changed]);
}

function mergeIntoPages(pages: FeedPage[], changed: FeedEntry[], filter: FeedFilter): FeedPage[] {
  const entries = mergeEntries(
    pages.flatMap((page) => page.results),
    changed,
  );
  const results = entries.filter((entry) => matchesFilter(entry, filter));
  // The pages keep their cursors. Their entries are only ever read as one list.
  return pages.map((page, index) => ({ ...page, results: index === 0 ? results : [] }));
}

interface Dependencies {
  socket: AppSocket;
  sessions: SessionList;
  queries: Queries;
}

/** Applies an event if the latest page has the entries that it changes, and otherwise refetches. */
export function subscribeToFeedEvents({ socket, sessions, queries }: Dependencies) {
  const { queryClient } = queries;

  function refetchFeed() {
    queryClient.getQueryCache().findAll({ queryKey: FEED_KEY }).forEach(queries.scheduleRefetch);
  }

  function updateQuery<Data>(queryKey: unknown[], update: (data: Data) => Data) {
    const query: Query | undefined = queryClient.getQueryCache().find({ queryKey });
    if (!query) return;
    // Setting data clears `isInvalidated`, and a response in flight may predate the event.
    if (query.state.isInvalidated || query.state.fetchStatus === "fetching") {
      queries.scheduleRefetch(query);
    }
    queryClient.setQueryData<Data>(queryKey, (data) => data && update(data));
  }

  function mergeIntoLatestPage(page: FeedPage, changed: FeedEntry[]): FeedPage {
    const merged = mergeEntries(page.results, changed);
    function countDifference(isCounted: (entry: FeedEntry) => boolean) {
      const countUnread = (entries: FeedEntry[]) =>
        entries.filter((entry) => !entry.read && isCounted(entry)).length;
      return countUnread(merged) - countUnread(page.results);
    }
    const isOnBadge = ({ sessionId }: FeedEntry) =>
      sessions.getSession(sessionId)?.notify !== "none";
    return {
      ...page,
      results: merged.slice(0, LATEST_ENTRY_COUNT),
      unreadCount: page.unreadCount + countDifference(() => true),
      badgeCount: page.badgeCount + countDifference(isOnBadge),
      unreadMentionCount:
        page.unreadMentionCount + countDifference(({ kind }) => kind === "mentioned"),
    };
  }

  function applyChanges(changed: FeedEntry[]) {
    updateQuery<FeedPage>(LATEST_PAGE_KEY, (page) => mergeIntoLatestPage(page, changed));
    for (const filter of FEED_FILTERS) {
      updateQuery<InfiniteData<FeedPage>>(getFeedKey(filter), (data) => ({
        ...data,
        pages: mergeIntoPages(data.pages, changed, filter),
      }));
    }
  }

  function listLatestEntries(): FeedEntry[] {
    return getLatestPage(queryClient)?.results ?? [];
  }

  socket.on("notification:new", (entry) => {
    const cached = listLatestEntries().find((row) => isSameRow(row, entry));
    // A response that came first can have a newer version.
    applyChanges([cached && cached.createdAt >= entry.createdAt ? cached : entry]);
  });

  socket.on("notification:renew", (renewal) => {
    const cached = listLatestEntries().find(
      ({ kind, sessionId }) => kind === "new_messages" && sessionId === renewal.sessionId,
    );
    if (!cached || cached.read) return refetchFeed();
    applyChanges([cached.createdAt > renewal.createdAt ? cached : { ...cached, ...renewal }]);
  });

  socket.on("notification:update", ({ readIds }) => {
    const entries = listLatestEntries().filter(({ id }) => readIds?.includes(id));
    if (entries.length !== readIds?.length) return refetchFeed();
    applyChanges(entries.map((entry) => ({ ...entry, read: true, shouldPush: false })));
  });
}
