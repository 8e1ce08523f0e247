import { useClient } from "../../../client/hooks/useClient";
import { useStoredValue } from "../../../client/hooks/useStoredValue";
import type { StoredFormat } from "../../../lib/storage";
import type { Grouping } from "../list/listGroups";

export interface ViewOptions {
  layout: "board" | "list";
  grouping: Grouping;
}

const DEFAULT_OPTIONS: ViewOptions = { layout: "board", grouping: "section" };

/** By session id. */
const OPTIONS_FORMAT: StoredFormat<Record<string, ViewOptions>> = {
  key: "taskViewOptions",
  version: 1,
  defaultValue: {},
};

/** The session's layout and grouping on this phone. `isLoaded` is false until they are read. */
export function useViewOptions(sessionId: string) {
  const { sessions } = useClient();
  const [optionsBySession, saveOptions] = useStoredValue(OPTIONS_FORMAT);
  const options = optionsBySession?.[sessionId] ?? DEFAULT_OPTIONS;

  function changeOptions(changes: Partial<ViewOptions>) {
    if (!optionsBySession) return;
    const reachable = Object.entries(optionsBySession).filter(([id]) => sessions.getSession(id));
    saveOptions({ ...Object.fromEntries(reachable), [sessionId]: { ...options, ...changes } });
  }

  return { options, isLoaded: optionsBySession !== undefined, changeOptions };
}
