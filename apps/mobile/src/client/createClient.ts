import type { AxiosAdapter } from "axios";
import { createStore } from "zustand/vanilla";

import { createApi } from "../api/http";
import type { Me, Session } from "../api/types";
import { createConnection } from "./connection";
import { createContentCache } from "./contentCache";
import { createDrafts } from "./drafts";
import { subscribeToEvents } from "./events";
import { createOutbox } from "./outbox";
import { createPersistence } from "./persistence";
import { createQueries } from "./queries";
import { createSessionList, type RemovalReason } from "./sessionList";
import { createSocket, type AppSocket } from "./socket";
import { createStorageArea, type KeyValueStorage } from "./storage";
import { createSync } from "./sync";
import { createUserDirectory } from "./userDirectory";

/** A lost last event leaves no gap, so revisions are also compared on a timer. */
const SYNC_INTERVAL_MS = 30_000;

export interface Credentials {
  serverUrl: string;
  token: string;
  user: Me;
}

export interface ClientOptions {
  credentials: Credentials;
  storage: KeyValueStorage;
  onUnauthorized: () => void;
  adapter?: AxiosAdapter;
  socket?: AppSocket;
}

type RemovalListener = (session: Session, reason: RemovalReason) => void;

export type Client = ReturnType<typeof createClient>;

/**
 * All data and connections of one sign-in. Nothing is shared between clients, so a response that
 * arrives after sign-out cannot reach the next user.
 */
export function createClient(options: ClientOptions) {
  const { serverUrl, token, user } = options.credentials;
  const lifetime = new AbortController();
  const { signal } = lifetime;
  const removalListeners = new Set<RemovalListener>();

  function onUnauthorized() {
    if (!signal.aborted) options.onUnauthorized();
  }

  const keyPrefix = `threadwork:${serverUrl}:${user.id}`;
  const cacheStorage = createStorageArea(options.storage, `${keyPrefix}:cache:`, signal);
  const unsentStorage = createStorageArea(options.storage, `${keyPrefix}:unsent:`, signal);

  const api = createApi({ serverUrl, token, onUnauthorized, adapter: options.adapter });
  const socket = options.socket ?? createSocket(serverUrl, token);
  const connection = createConnection(socket, signal, onUnauthorized);
  const queries = createQueries(signal);
  const { queryClient } = queries;
  const users = createUserDirectory(api, signal);
  const me = createStore<Me>(() => user);

  const sessions = createSessionList({
    api,
    userId: user.id,
    onUsers: users.mergeUsers,
    onRemoved(session, reason) {
      content.dropSession(session.id);
      queries.dropSession(session.id);
      drafts.removeSession(session.id);
      outbox.removeSession(session.id);
      for (const listener of removalListeners) listener(session, reason);
    },
  });
  const content = createContentCache((sessionId) => sessions.getSession(sessionId)?.revision);
  const sync = createSync({ api, sessions, content, queries, signal });
  const drafts = createDrafts(unsentStorage, signal);
  const outbox = createOutbox({
    socket,
    storage: unsentStorage,
    signal,
    onUnauthorized,
    onDelivered: (message) => content.mergeItem("message", message),
  });
  const persistence = createPersistence({
    storage: cacheStorage,
    sessions,
    content,
    users,
    queryClient,
    signal,
  });

  function setMe(updated: Me) {
    me.setState(updated);
    users.mergeUsers([updated]);
  }

  /** Reads the phone's storage. Screens can be shown once this resolves. */
  async function restoreState() {
    await Promise.all([persistence.restore(), outbox.restore(), drafts.restoreDrafts()]);
    users.mergeUsers([me.getState()]);
  }

  function startSync() {
    if (signal.aborted) return;
    subscribeToEvents({ socket, sessions, content, users, outbox, queries, sync });
    socket.on("connect", () => {
      users.refreshUsers();
      void outbox.flush();
      void sync.syncAll();
    });
    socket.connect();
    // The list does not wait for the socket's handshake.
    void sync.syncAll();
    const timer = setInterval(() => void sync.syncAll(), SYNC_INTERVAL_MS);
    signal.addEventListener("abort", () => clearInterval(timer));
  }

  function handleForeground() {
    connection.ensureConnected();
    void sync.syncAll();
  }

  /** Writes pending changes now: the OS may kill the app at any time in the background. */
  function flushWrites() {
    drafts.flushWrites();
    persistence.save();
  }

  function dispose() {
    flushWrites();
    lifetime.abort();
  }

  function onSessionRemoved(listener: RemovalListener): () => void {
    removalListeners.add(listener);
    return () => removalListeners.delete(listener);
  }

  return {
    serverUrl,
    userId: user.id,
    token,
    /** Aborts when the client stops. */
    signal,
    api,
    socket,
    connection,
    queryClient,
    me,
    users,
    sessions,
    content,
    outbox,
    drafts,
    sync,
    /** Cleared whenever the sign-in ends. */
    cacheStorage,
    /** Kept after a 401 for the same user, and cleared by signing out. */
    unsentStorage,
    setMe,
    restoreState,
    startSync,
    handleForeground,
    flushWrites,
    dispose,
    onSessionRemoved,
    onUnauthorized,
  };
}
