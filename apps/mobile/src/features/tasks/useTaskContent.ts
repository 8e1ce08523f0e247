import { useMemo } from "react";

import { fetchAllResults, type Api } from "../../api/http";
import type { Section } from "../../api/types";
import { useCachedItem, useContentQuery, useItems } from "../../client/hooks/useContent";

/** Loads every task of the session into the cache. */
export function useTasksQuery(sessionId: string) {
  return useContentQuery({
    sessionId,
    key: ["tasks", "all"],
    async load(api) {
      const tasks = await fetchAllResults((cursor) =>
        api.get("/sessions/{sessionId}/tasks", { path: { sessionId }, query: { cursor } }),
      );
      return { tasks };
    },
  });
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
  const sectionsById = useItems(sessionId, "section");
  const sections: Section[] = useMemo(
    () => Object.values(sectionsById).sort((a, b) => a.order - b.order),
    [sectionsById],
  );
  return { sections, query };
}
