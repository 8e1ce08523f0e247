import type { AxiosAdapter } from "axios";
import { createStore } from "zustand/vanilla";

import { createApi } from "../api/http";
import type { Me, Session } from "../api/types";
import { createStorageArea, type KeyValueStorage } from "../lib/storage";
import type { Uploads } from "../platform/types";
import { createConnection } from "./connection";
import { createContentCache } from "./contentCache";
import { subscribeToEvents } from "./events";
import { createFileSender } from "./fileSender";
import { createPersistence } from "./persistence";
import { createQueries } from "./queries";
import { createReadChangeQueue } from "./readChanges";
import { createSessionList, type RemovalReason } from "./sessionList";
import { createSocket, type AppSocket } from "./socket";
import { createSync } from "./sync";
import { createUnsentWork } from "./unsentWork";
import { createUserDirectory } from "./userDirectory";

export interface Credentials {
  serverUrl: string;
  token: string;
  user: Me;
}

export interface ClientOptions {
  credentials: Credentials;
  storage: KeyValueStorage;
  uploadFiles: Uploads;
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
  const { uploadFiles } = options;
  const abortController = new AbortController();
  const { signal } = abortController;
  const removalListeners = new Set<RemovalListener>();
  const missedEventListeners = new Set<() => void>();
  const disposalListeners = new Set<() => void>();

  function onUnauthorized() {
    if (!signal.aborted) options.onUnauthorized();
  }

  const keyPrefix = `threadwork:${serverUrl}:${user.id}`;
  const cacheStorage = createStorageArea(options.storage, `${keyPrefix}:cache:`, signal);
  const unsentStorage = createStorageArea(options.storage, `${keyPrefix}:unsent:`, signal);

  const api = createApi({ serverUrl, token, onUnauthorized, adapter: options.adapter });
  const sendSavedFile = createFileSender({ serverUrl, token, uploadFiles, onUnauthorized });
  const socket = options.socket ?? createSocket(serverUrl, token);
  const connection = createConnection(socket, signal, onUnauthorized);
  const queries = createQueries(signal);
  const { queryClient } = queries;
  const users = createUserDirectory(api, signal);
  const me = createStore<Me>(() => user);

  const readChanges = createReadChangeQueue({
    api,
    socket,
    storage: cacheStorage,
    signal,
    onSent: (sessionId): void => sessions.recordReadChange(sessionId),
  });
  const sessions = createSessionList({
    api,
    userId: user.id,
    listReadChanges: readChanges.getEntries,
    onUsers: users.mergeUsers,
    onAdded() {
      queries.refetchOverviews();
      unsentWork.handleSessionsAdded();
    },
    onEventsMissed(sessionIds) {
      queries.refetchForSessions(sessionIds);
      for (const listener of missedEventListeners) listener();
    },
    onMessageMissed(sessionIds) {
      queries.refetchForMissedEvents(["message:new", "message:update"], sessionIds);
    },
    onRemoved(session, reason) {
      content.dropSession(session.id);
      queries.dropSession(session.id);
      queries.refetchForSessions([session.id]);
      unsentWork.handleSessionRemoved(session.id);
      for (const listener of removalListeners) listener(session, reason);
      // An open editor adds its unsaved text in a listener.
      unsentWork.copySessionName(session);
    },
  });
  const content = createContentCache(sessions);
  const sync = createSync({ api, sessions, content, users, queries, signal });
  const unsentWork = createUnsentWork({
    api,
    socket,
    storage: unsentStorage,
    cacheStorage,
    signal,
    sessions,
    content,
    users,
    uploadFiles,
    sendSavedFile,
    onUnauthorized,
  });
  const { drafts, outbox, uploads } = unsentWork;
  const persistence = createPersistence({
    storage: cacheStorage,
    sessions,
    content,
    users,
    eventVersions: sync.eventVersions,
    queryClient,
    signal,
  });

  function setMe(updated: Me) {
    me.setState(updated);
    users.mergeUsers([updated]);
  }

  /** Reads the phone's storage. Screens can be shown once this resolves. */
  async function restoreState() {
    await unsentWork.restoreWork();
    await readChanges.restoreEntries();
    await persistence.restoreCache();
    users.mergeUsers([me.getState()]);
  }

  function startSync() {
    if (signal.aborted) return;
    subscribeToEvents({ userId: user.id, socket, sessions, content, users, outbox, queries, sync });
    unsentWork.startSending();
    socket.on("connect", () => {
      void readChanges.sendPendingEntries();
      sync.syncAfterConnect(queries.hasOpenSession() ? 0 : connection.getOutageMs());
    });
    socket.connect();
    // The list does not wait for the socket's handshake.
    void sync.syncAll();
  }

  function handleForeground() {
    connection.ensureConnected();
    queries.refetchListsWithoutEvents();
    void sync.syncAll();
  }

  /** Writes pending changes now: the OS may kill the app at any time in the background. */
  function flushWrites() {
    drafts.flushWrites();
    readChanges.flushChanges();
    persistence.flushWrites();
  }

  /** Closes the socket, and stops all timers, uploads and storage writes. */
  function dispose() {
    for (const listener of disposalListeners) listener();
    flushWrites();
    abortController.abort();
  }

  /** `listener` runs while storage is still writable, unlike a listener of `signal`. */
  function onBeforeDispose(listener: () => void): () => void {
    disposalListeners.add(listener);
    return () => disposalListeners.delete(listener);
  }

  function onSessionRemoved(listener: RemovalListener): () => void {
    removalListeners.add(listener);
    return () => removalListeners.delete(listener);
  }

  /** `listener` runs when a response shows that a session missed more than the event of a message. */
  function onEventsMissed(listener: () => void): () => void {
    missedEventListeners.add(listener);
    return () => missedEventListeners.delete(listener);
  }

  return {
    serverUrl,
    userId: user.id,
    token,
    /** Aborts when the client is disposed. */
    signal,
    api,
    uploadFiles,
    sendSavedFile,
    socket,
    connection,
    queryClient,
    me,
    users,
    sessions,
    readChanges,
    content,
    outbox,
    uploads,
    drafts,
    unsentWork,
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
    onBeforeDispose,
    onSessionRemoved,
    onEventsMissed,
    onUnauthorized,
  };
}
