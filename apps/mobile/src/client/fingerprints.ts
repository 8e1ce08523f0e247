/** Digests to compare with the server's. Its twin is `realtime/fingerprints.py`. */
import CRC32 from "crc-32";

import type { Schemas, Session } from "../api/types";

const MAX_BUCKET_COUNT = 256;

function getChecksum(text: string): number {
  // The library returns a signed integer.
  return CRC32.str(text) >>> 0;
}

/** The revision, and the user's fields that change without a revision. */
export function getFingerprint(session: Session): string {
  const { id, revision, level, readSequence, readVersion, notify, pinned } = session;
  const mentionCount = session.unreadMentionSequences.length;
  const readState = [readSequence, readVersion, mentionCount];
  return [id, revision, level, ...readState, notify, Number(pinned)].join(":");
}

/**
 * The sorted fingerprints of each bucket. With the square root as the default `bucketCount`, the
 * request and one bucket of the response are equally long.
 */
export function groupFingerprints(
  sessions: Session[],
  bucketCount = Math.min(Math.ceil(Math.sqrt(sessions.length)) || 1, MAX_BUCKET_COUNT),
): string[][] {
  const buckets = Array.from({ length: bucketCount }, (): string[] => []);
  for (const session of sessions) {
    buckets[getChecksum(session.id) % bucketCount]?.push(getFingerprint(session));
  }
  return buckets.map((fingerprints) => fingerprints.sort());
}

export function getDigest(fingerprints: string[]): number {
  return getChecksum(fingerprints.join(","));
}

/** `page` is the feed's latest page. A renewal changes the `refId` of its entry. */
export function getFeedDigest({ unreadCount, results }: Schemas["FeedPage"]): number {
  const fingerprints = results.map(({ id, refId, read }) => `${id}:${refId ?? ""}:${Number(read)}`);
  return getDigest([String(unreadCount), ...fingerprints.sort()]);
}

function getSessionId(fingerprint: string): string {
  return fingerprint.slice(0, fingerprint.indexOf(":"));
}

/**
 * The ids of the sessions that were added, removed or changed on the server. `getSession` returns
 * the current copy, which an event may have updated since `sentBuckets` were computed.
 */
export function listChangedIds(
  sentBuckets: string[][],
  changedBuckets: Schemas["Bucket"][],
  getSession: (sessionId: string) => Session | undefined,
): string[] {
  return changedBuckets.flatMap(({ index, fingerprints }) => {
    const sent = sentBuckets[index] ?? [];
    const serverIds = new Set(fingerprints.map(getSessionId));
    const removedIds = sent.map(getSessionId).filter((id) => !serverIds.has(id) && getSession(id));
    const changed = fingerprints.filter((fingerprint) => {
      const current = getSession(getSessionId(fingerprint));
      return !sent.includes(fingerprint) && (!current || getFingerprint(current) !== fingerprint);
    });
    return [...removedIds, ...changed.map(getSessionId)];
  });
}
