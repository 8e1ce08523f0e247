import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import { fetchAllResults, type Api } from "../../api/http";
import type { Section } from "../../api/types";
import { useCachedItem, useContentQuery, useItems } from "../../client/hooks/useContent";
import type { ItemKind, ItemsById } from "../../client/items";

/**
 * The cached items of the list that `query` loads. A change of very many items drops the session's
 * cache and resets `query`. The last complete list stays until it has loaded again, so that a view
 * keeps its rows and its scroll offset.
 */
function useListItems<Kind extends ItemKind>(sessionId: string, kind: Kind, query: UseQueryResult) {
  const cachedItems = useItems(sessionId, kind);
  const [complete, setComplete] = useState<{ sessionId: string; items: ItemsById<Kind> }>();
  if (query.isSuccess && cachedItems !== complete?.items) {
    setComplete({ sessionId, items: cachedItems });
  }
  const isReloading = query.isLoading && complete?.sessionId === sessionId;
  const items = useMemo(
    () => (isReloading ? { ...complete.items, ...cachedItems } : cachedItems),
    [cachedItems, complete, isReloading],
  );
  return { items, isReloading };
}

/** Every task of the session. */
export function useSessionTasks(sessionId: string) {
  const query = useContentQuery({
    sessionId,
    key: ["tasks", "all"],
    async load(api) {
      const tasks = await fetchAllResults((cursor) =>
        api.get("/sessions/{sessionId}/tasks", { path: { sessionId }, query: { cursor } }),
      );
      return { tasks };
    },
  });
  const { items: tasksById, isReloading } = useListItems(sessionId, "task", query);
  return { tasksById, query, isReloading };
}

function getSectionsOptions(sessionId: string) {
  return {
    sessionId,
    key: ["sections"],
    async load(api: Api) {
      const page = await api.get("/sessions/{sessionId}/sections", { path: { sessionId } });
      return { sections: page.results };
    },
  };
}

/** Loads the session's sections only for a `sectionId` that is not cached. */
export function useSectionName(sessionId: string, sectionId: string | null): string | undefined {
  const section = useCachedItem(sessionId, "section", sectionId);
  const enabled = sectionId !== null && !section;
  useContentQuery({ ...getSectionsOptions(sessionId), enabled, notifyOnChangeProps: [] });
  return section?.name;
}

/** The session's sections in their order. */
export function useSections(sessionId: string) {
  const query = useContentQuery(getSectionsOptions(sessionId));
  const { items: sectionsById, isReloading } = useListItems(sessionId, "section", query);
  const sections: Section[] = useMemo(
    () => Object.values(sectionsById).sort((a, b) => a.order - b.order),
    [sectionsById],
  );
  return { sections, query, isReloading };
}
