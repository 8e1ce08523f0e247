import { createStore } from "zustand/vanilla";

import { createContent, mergeItems, removeItems, type SessionContent } from "./content";
import { toItemLists, type Item, type ItemKind, type ItemLists } from "./items";

export type ContentState = Readonly<Record<string, SessionContent>>;
export type ContentCache = ReturnType<typeof createContentCache>;

/**
 * The items of the sessions that the user has opened, by session id. Once an item is here, events
 * and sync keep it current, so a view loads each list only once.
 */
export function createContentCache(getSessionRevision: (sessionId: string) => number | undefined) {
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

  /** Caches the items that `request` returns. The first load starts tracking the session. */
  function loadItems<Lists extends ItemLists>(sessionId: string, request: () => Promise<Lists>) {
    // The revision is taken before the request, so that no later change can be skipped.
    const revision = getSessionRevision(sessionId);
    if (!getContent(sessionId) && revision !== undefined) {
      store.setState({ [sessionId]: createContent(revision) });
    }
    return applyResponse(sessionId, request, mergeItems);
  }

  function mergeItem<Kind extends ItemKind>(kind: Kind, item: Item<Kind>) {
    updateContent(item.sessionId, (content) => mergeItems(content, toItemLists(kind, item)));
  }

  function removeItem({ id, sessionId }: { id: string; sessionId: string }) {
    updateContent(sessionId, (content) => removeItems(content, [id]));
  }

  function dropSession(sessionId: string) {
    dropCounts.set(sessionId, (dropCounts.get(sessionId) ?? 0) + 1);
    store.setState(({ [sessionId]: _dropped, ...remaining }) => remaining, true);
  }

  return {
    store,
    getContent,
    updateContent,
    applyResponse,
    loadItems,
    mergeItem,
    removeItem,
    dropSession,
  };
}
