/** The keys of the queries that a feature's hook reads and a mutation updates. */
import { getOverviewKey, getSessionKey } from "./queries";

export const ME_KEY = ["me"];

/** Also the prefix of the keys of each account's members and teams. */
export const ACCOUNTS_KEY = ["accounts"];

/** The prefix of the keys of sent and received invitations. */
export const INVITATIONS_KEY = ["invitations"];

export const DEVICE_KEY = ["device"];

export const SIGN_INS_KEY = ["signIns"];

export const CALENDAR_FEED_KEY = ["calendarFeed"];

/** The prefix of the keys of the notification queries. */
export const FEED_KEY = getOverviewKey("notifications");

export const PENDING_REQUESTS_KEY = getOverviewKey("accessRequests");

/** The prefix of the keys of the trash lists. */
export const TRASH_KEY = getOverviewKey("trash");

export function getLabelsKey(accountId: string): unknown[] {
  return ["labels", accountId];
}

export function getGrantsKey(sessionId: string): unknown[] {
  return getSessionKey(sessionId, "grants");
}

export function getPeopleKey(sessionId: string): unknown[] {
  return getSessionKey(sessionId, "people");
}

export function getFollowingKey(sessionId: string, taskId: string): unknown[] {
  return getSessionKey(sessionId, "following", taskId);
}

export function getOwnRequestKey(sessionId: string): unknown[] {
  return getSessionKey(sessionId, "ownRequest");
}
