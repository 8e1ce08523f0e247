import { createStore } from "zustand/vanilla";

import { createBatch } from "./batch";
import type { StorageArea } from "./storage";

const STORAGE_KEY = "drafts";
const SAVE_DELAY_MS = 300;

type DraftsState = Readonly<Record<string, string>>;

/** Unsent composer text, keyed by the id of its session or, in a discussion, its task. */
export function createDrafts(storage: StorageArea, signal: AbortSignal) {
  const store = createStore<DraftsState>(() => ({}));
  const saves = createBatch<string>(SAVE_DELAY_MS, signal, () => {
    void storage.write(STORAGE_KEY, store.getState());
  });

  async function restore() {
    store.setState((await storage.read<DraftsState>(STORAGE_KEY)) ?? {});
  }

  function get(key: string): string {
    return store.getState()[key] ?? "";
  }

  function set(key: string, body: string) {
    const { [key]: _previous, ...others } = store.getState();
    store.setState(body === "" ? others : { ...others, [key]: body }, true);
    saves.add(key);
    // A sent message must not come back as a draft if the app is killed.
    if (body === "") saves.flushNow();
  }

  return { store, restore, get, set, save: saves.flushNow };
}
