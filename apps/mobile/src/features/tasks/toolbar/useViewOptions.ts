import { useQuery } from "@tanstack/react-query";

import { useClient } from "../../../client/hooks/useClient";
import type { StoredFormat } from "../../../lib/storage";
import type { Grouping } from "../list/listGroups";

export interface ViewOptions {
  layout: "board" | "list";
  grouping: Grouping;
}

const DEFAULT_OPTIONS: ViewOptions = { layout: "board", grouping: "section" };
const QUERY_KEY = ["taskViewOptions"];

/** By session id. */
const OPTIONS_FORMAT: StoredFormat<Record<string, ViewOptions>> = {
  key: "taskViewOptions",
  version: 1,
  defaultValue: {},
};

/** The session's layout and grouping on this phone. `isLoaded` is false until they are read. */
export function useViewOptions(sessionId: string) {
  const { cacheStorage, queryClient, sessions } = useClient();
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => cacheStorage.readValue(OPTIONS_FORMAT),
  });
  const options = data?.[sessionId] ?? DEFAULT_OPTIONS;

  function changeOptions(changes: Partial<ViewOptions>) {
    if (!data) return;
    const reachable = Object.entries(data).filter(([id]) => sessions.getSession(id));
    const updated = { ...Object.fromEntries(reachable), [sessionId]: { ...options, ...changes } };
    queryClient.setQueryData(QUERY_KEY, updated);
    void cacheStorage.writeValue(OPTIONS_FORMAT, updated);
  }

  return { options, isLoaded: data !== undefined, changeOptions };
}
