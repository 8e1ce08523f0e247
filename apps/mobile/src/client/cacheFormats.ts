/** The stored formats of data that came from the server. They are dropped, never migrated. */
import type { DehydratedState } from "@tanstack/react-query";

import { API_SCHEMA_HASH } from "../api/generated/schemaHash";
import type { Session, User } from "../api/types";
import type { StoredFormat } from "../lib/storage";
import type { ContentSnapshot, ReferencedItemsSnapshot } from "./snapshots";
import type { EventVersions } from "./sync";

/** Increment it when the app changes the shape of a snapshot or of a persisted query's data. */
const CACHE_LAYOUT_VERSION = 3;

export const CONTENT_KEY_PREFIX = "content:";

function createCacheFormat<Value>(key: string, defaultValue: Value): StoredFormat<Value> {
  return { key, version: `${CACHE_LAYOUT_VERSION}:${API_SCHEMA_HASH}`, defaultValue };
}

type StoredSession = Session & { isOutdated?: true };

export const SESSIONS_FORMAT = createCacheFormat<StoredSession[] | null>("sessions", null);
export const EVENT_VERSIONS_FORMAT = createCacheFormat<EventVersions>("eventVersions", {});
export const USERS_FORMAT = createCacheFormat<User[]>("users", []);
export const QUERIES_FORMAT = createCacheFormat<DehydratedState["queries"]>("queries", []);
export const REFERENCED_ITEMS_FORMAT = createCacheFormat<ReferencedItemsSnapshot>(
  "referencedItems",
  { lists: {}, syncedRevisions: {} },
);

export function getContentFormat(sessionId: string): StoredFormat<ContentSnapshot | null> {
  return createCacheFormat(CONTENT_KEY_PREFIX + sessionId, null);
}
