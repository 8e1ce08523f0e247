import { LINKED_ITEM_KINDS } from "../../client/items";
import { parseServerUrl } from "../../lib/serverUrl";

const APP_SCHEME = "threadwork";
const LINK_KINDS = [...LINKED_ITEM_KINDS, "request"] as const;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const INVITE_CODE_PATTERN = /^[a-z0-9]{8}$/i;
const LINK_PATTERN =
  /^(?:threadwork:\/{1,2}|(https?:\/\/[^/?#]+))\/(s\/|i\/|join(?=\/?(?:[?#]|$)))([^?#]*)(?:\?([^#]*))?/i;
const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

type LinkKind = (typeof LINK_KINDS)[number];

export interface Destination {
  sessionId: string;
  /** The session's view, for a destination without `item`. */
  view?: "tasks";
  /** `occurrenceDate` selects one occurrence of a repeating event. */
  item?: { kind: LinkKind; id: string; occurrenceDate?: string };
}

export interface AppLink {
  /** Null for an invitation, and when the link is malformed. */
  destination: Destination | null;
  /** From a mailed link or a join link. */
  invitation?: { invitationId: string } | { inviteCode: string };
  /** Undefined when the link has no server address, which means the current one. */
  serverUrl?: string;
}

/** False for a kind that only a newer server knows. */
export function isLinkKind(kind: string): kind is LinkKind {
  return LINK_KINDS.some((linkKind) => linkKind === kind);
}

function parseDestination(path: string, query: URLSearchParams): Destination | null {
  const sessionId = path.replace(/\/$/, "").toLowerCase();
  if (!UUID_PATTERN.test(sessionId)) return null;
  const kind = LINK_KINDS.find((name) => query.has(name));
  if (!kind) return query.get("view") === "tasks" ? { sessionId, view: "tasks" } : { sessionId };
  const id = query.get(kind)?.toLowerCase() ?? "";
  if (!UUID_PATTERN.test(id)) return null;
  const occurrenceDate = DATE_PATTERN.exec(query.get("date") ?? "")?.[0];
  return { sessionId, item: { kind, id, occurrenceDate } };
}

function parseTarget(prefix: string, path: string, query: URLSearchParams): AppLink {
  if (prefix === "s/") return { destination: parseDestination(path, query) };
  if (prefix === "i/") {
    const invitationId = UUID_PATTERN.exec(path.replace(/\/$/, "").toLowerCase())?.[0];
    return { destination: null, invitation: invitationId ? { invitationId } : undefined };
  }
  const inviteCode = INVITE_CODE_PATTERN.exec(query.get("code") ?? "")?.[0];
  return { destination: null, invitation: inviteCode ? { inviteCode } : undefined };
}

/**
 * Parses `s/<id>`, `i/<id>` and `join?code=<code>`, after `threadwork://` or a server's origin.
 * Returns undefined for any other URL, such as the one with which a development build launches.
 */
export function parseAppLink(url: string): AppLink | undefined {
  const match = LINK_PATTERN.exec(url.trim());
  if (!match) return undefined;
  const [, origin, prefix = "", path = "", queryString] = match;
  const query = new URLSearchParams(queryString);
  const target = parseTarget(prefix.toLowerCase(), path, query);
  const address = origin ?? query.get("server");
  if (address === null) return target;
  const serverUrl = parseServerUrl(address);
  return serverUrl ? { ...target, serverUrl } : { destination: null };
}

export function buildAppUrl(serverUrl: string, { sessionId, view, item }: Destination): string {
  const query = new URLSearchParams({ ...(item && { [item.kind]: item.id }), server: serverUrl });
  if (view) query.set("view", view);
  if (item?.occurrenceDate) query.set("date", item.occurrenceDate);
  return `${APP_SCHEME}://s/${sessionId}?${query}`;
}

/** A development server is both localhost, on its computer, and a LAN address, on a phone. */
export function isSameServer(firstUrl: string, secondUrl: string): boolean {
  const first = new URL(firstUrl);
  const second = new URL(secondUrl);
  const isLoopback = [first, second].some(({ hostname }) => LOOPBACK_HOSTNAMES.includes(hostname));
  const isSamePort = first.protocol === second.protocol && first.port === second.port;
  return isSamePort && (isLoopback || first.hostname === second.hostname);
}
