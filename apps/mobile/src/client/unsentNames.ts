import { shallow } from "zustand/shallow";
import { createStore } from "zustand/vanilla";

import type { Session } from "../api/types";
import { listMentionIds } from "../lib/mentionTokens";
import type { StorageArea, StoredFormat } from "../lib/storage";
import { SESSIONS_FORMAT, USERS_FORMAT } from "./cacheFormats";
import { listDraftTexts, type Drafts } from "./drafts";
import type { Outbox } from "./outbox";
import type { SessionList } from "./sessionList";
import type { TaskQueue } from "./taskQueue";
import type { UploadQueue } from "./uploadQueue";
import type { UserDirectory } from "./userDirectory";

/** By session id or user id. */
type Names = Readonly<Record<string, string>>;

/** Null when the app that stored the unsent work was version 1, which stored no names. */
const NAMES_FORMAT: StoredFormat<Names | null> = { key: "names", version: 1, defaultValue: null };

interface Dependencies {
  storage: StorageArea;
  cacheStorage: StorageArea;
  sessions: SessionList;
  users: UserDirectory;
  drafts: Drafts;
  outbox: Outbox;
  uploads: UploadQueue;
  taskQueue: TaskQueue;
}

/**
 * The names of the sessions that have unsent work, and of the people whom it mentions. They outlast
 * the cache and the user's access, and each is removed with the last work that needs it.
 */
export function createUnsentNames(dependencies: Dependencies) {
  const { storage, cacheStorage, sessions, users, drafts, outbox, uploads, taskQueue } =
    dependencies;
  const store = createStore<Names>(() => ({}));

  function listReferencedIds(): string[] {
    const messages = outbox.getEntries().map(({ message }) => message);
    const texts = [...messages, ...listDraftTexts(drafts.store.getState())];
    return [
      ...[...uploads.getEntries(), ...taskQueue.getEntries()].map(({ sessionId }) => sessionId),
      ...texts.flatMap(({ sessionId, body }) => [sessionId, ...listMentionIds(body)]),
    ];
  }

  /** `getCurrentName` returns undefined for an id whose last known name must stay. */
  function updateNames(getCurrentName: (id: string) => string | undefined) {
    const previous = store.getState();
    const names: Record<string, string> = {};
    for (const id of listReferencedIds()) {
      const name = getCurrentName(id) ?? previous[id];
      if (name !== undefined) names[id] = name;
    }
    if (shallow(names, previous)) return;
    store.setState(names, true);
    void storage.writeValue(NAMES_FORMAT, names);
  }

  async function copyNamesFromVersion1Cache() {
    const migrations = { 1: (value: never) => value };
    const cachedSessions = await cacheStorage.readValue({ ...SESSIONS_FORMAT, migrations });
    const cachedUsers = await cacheStorage.readValue({ ...USERS_FORMAT, migrations });
    updateNames(
      (id) =>
        cachedSessions?.find((session) => session.id === id)?.name ??
        cachedUsers.find((user) => user.id === id)?.displayName,
    );
  }

  /** Call it after the drafts and queues are restored. */
  async function restoreNames() {
    const stored = await storage.readValue(NAMES_FORMAT);
    if (stored) store.setState(stored);
    else if (listReferencedIds().length > 0) await copyNamesFromVersion1Cache();
  }

  function copyCurrentNames() {
    updateNames((id) => sessions.getSession(id)?.name ?? users.store.getState()[id]?.displayName);
  }

  /** For work that was added after `session` left the session list. */
  function copySessionName(session: Session) {
    updateNames((id) => (id === session.id ? session.name : undefined));
  }

  function trackNames() {
    copyCurrentNames();
    for (const source of [sessions, users, drafts, outbox, uploads, taskQueue]) {
      source.store.subscribe(copyCurrentNames);
    }
  }

  return { store, restoreNames, copySessionName, trackNames };
}
