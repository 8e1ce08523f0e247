import { createStore } from "zustand/vanilla";

import type { Deletion } from "../api/types";
import {
  createContent,
  mergeCompleteList,
  mergeItems,
  mergeItemsAtRevision,
  removeItems,
  type SessionContent,
} from "./content";
import { filterBySession, toItemReferences } from "./itemReferences";
import { toItemLists, type Item, type ItemKind, type ItemLists } from "./items";
import type { SessionList } from "./sessionList";

export type ContentState = Readonly<Record<string, SessionContent>>;
export type ContentCache = ReturnType<typeof createContentCache>;

/**
 * The only store of items, by session id. Once a session has content here, events and sync keep
 * its items current, so a view loads each list only once.
 */
export function createContentCache(sessions: SessionList) {
  const store = createStore<ContentState>(() => ({}));
  const dropCounts = new Map<string, number>();

  function getContent(sessionId: string): SessionContent | undefined {
    return store.getState()[sessionId];
  }

  /** Does nothing for a session that has no cached content. */
  function updateContent(
    sessionId: string,
    transform: (content: SessionContent) => SessionContent,
  ) {
    const content = getContent(sessionId);
    if (!content) return;
    const updated = transform(content);
    if (updated !== content) store.setState({ [sessionId]: updated });
  }

  /** Runs `request`, then applies its result unless the content was dropped in the meantime. */
  async function applyResponse<Response>(
    sessionId: string,
    request: () => Promise<Response>,
    merge: (content: SessionContent, response: Response) => SessionContent,
  ): Promise<Response> {
    const dropCount = dropCounts.get(sessionId);
    const response = await request();
    if (dropCounts.get(sessionId) === dropCount) {
      updateContent(sessionId, (content) => merge(content, response));
    }
    return response;
  }

  /** Starts to cache the session's items. The first of them includes changes up to `itemRevision`. */
  function trackSession(sessionId: string, itemRevision = Infinity) {
    const revision = sessions.getSession(sessionId)?.revision;
    if (!getContent(sessionId) && revision !== undefined) {
      store.setState({ [sessionId]: createContent(Math.min(revision, itemRevision)) });
    }
  }

  /**
   * Caches the items that `request` returns. The first load starts tracking the session. With
   * `listKey`, the response is recorded as a complete list.
   */
  function loadItems<Lists extends ItemLists>(
    sessionId: string,
    request: () => Promise<Lists>,
    listKey?: unknown[],
  ) {
    // The revision is taken before the request, so that no later change can be skipped.
    trackSession(sessionId);
    return applyResponse(sessionId, request, (content, lists) =>
      listKey ? mergeCompleteList(content, listKey, lists) : mergeItems(content, lists),
    );
  }

  /**
   * Like `loadItems`, for a request whose sessions are known only from its response. Items of a
   * session that was not in the Session List are skipped; adding it refetches the overview queries.
   */
  async function loadItemsAcrossSessions<Lists extends ItemLists>(request: () => Promise<Lists>) {
    await sessions.ensureLoaded();
    const sessionsBefore = sessions.store.getState().sessions;
    const contentBefore = store.getState();
    const dropCountsBefore = new Map(dropCounts);
    const lists = await request();

    const sessionIds = new Set(toItemReferences(lists).map(({ sessionId }) => sessionId));
    const changedContent: Record<string, SessionContent> = {};
    for (const sessionId of sessionIds) {
      const revision = sessionsBefore[sessionId]?.revision;
      const wasDropped = dropCounts.get(sessionId) !== dropCountsBefore.get(sessionId);
      if (revision === undefined || wasDropped) continue;
      const items = filterBySession(lists, sessionId);
      const cached = getContent(sessionId);
      // Content that was tracked throughout the request has every later change of these items.
      changedContent[sessionId] =
        cached && sessionId in contentBefore
          ? mergeItems(cached, items)
          : mergeItemsAtRevision(cached, items, revision);
    }
    store.setState(changedContent);
    return lists;
  }

  function mergeItem<Kind extends ItemKind>(kind: Kind, item: Item<Kind>) {
    updateContent(item.sessionId, (content) => mergeItems(content, toItemLists(kind, item)));
  }

  function removeItem(deletion: Omit<Deletion, "kind">) {
    updateContent(deletion.sessionId, (content) => removeItems(content, [deletion]));
  }

  function dropSession(sessionId: string) {
    dropCounts.set(sessionId, (dropCounts.get(sessionId) ?? 0) + 1);
    store.setState(({ [sessionId]: _dropped, ...remaining }) => remaining, true);
  }

  return {
    store,
    getContent,
    updateContent,
    trackSession,
    applyResponse,
    loadItems,
    loadItemsAcrossSessions,
    mergeItem,
    removeItem,
    dropSession,
  };
}
