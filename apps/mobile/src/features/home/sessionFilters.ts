import type { Label, Session } from "../../api/types";
import { compareAlphabetically, foldText } from "../../lib/text";
import type { SessionStatus, SessionType } from "../sessions/sessionFields";

export interface SessionFilters {
  isArchived: boolean;
  /** Matches every label with this label's current name: each account has its own "Design". */
  labelId?: string;
  status?: SessionStatus;
  type?: SessionType;
}

export function hasFieldFilter({ labelId, status, type }: SessionFilters): boolean {
  return Boolean(labelId ?? status ?? type);
}

/** Undefined for a label that was deleted or is on no session, which then filters nothing. */
export function findLabelName(
  sessions: Session[],
  labelId: string | undefined,
): string | undefined {
  if (labelId === undefined) return undefined;
  return sessions.flatMap(({ labels }) => labels).find(({ id }) => id === labelId)?.name;
}

function matchesFilters(session: Session, filters: SessionFilters, labelName?: string): boolean {
  const { isArchived, status, type } = filters;
  return (
    session.archived === isArchived &&
    (!status || session.status === status) &&
    (!type || session.type === type) &&
    (!labelName || session.labels.some(({ name }) => foldText(name) === foldText(labelName)))
  );
}

/** The ids of the sessions that match `filters`, most recently updated first. */
export function selectSessionIds(sessions: Session[], filters: SessionFilters): string[] {
  const labelName = findLabelName(sessions, filters.labelId);
  return sessions
    .filter((session) => matchesFilters(session, filters, labelName))
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt) || (a.id < b.id ? -1 : 1))
    .map(({ id }) => id);
}

export const GROUP_TITLES = ["Pinned", "Recent"];

/** Session ids, with the entries of GROUP_TITLES before their groups when a session is pinned. */
export function selectListEntries(sessions: Session[], filters: SessionFilters): string[] {
  const sessionIds = selectSessionIds(sessions, filters);
  const allPinnedIds = new Set(sessions.filter(({ pinned }) => pinned).map(({ id }) => id));
  const pinnedIds = sessionIds.filter((id) => allPinnedIds.has(id));
  const recentIds = sessionIds.filter((id) => !allPinnedIds.has(id));
  if (pinnedIds.length === 0) return recentIds;
  return ["Pinned", ...pinnedIds, ...(recentIds.length > 0 ? ["Recent", ...recentIds] : [])];
}

/** One label per name, in alphabetical order. */
export function listUsedLabels(sessions: Session[]): Label[] {
  const labels = sessions.flatMap((session) => session.labels);
  const labelsByName = new Map(labels.map((label) => [foldText(label.name), label]));
  return [...labelsByName.values()].sort((a, b) => compareAlphabetically(a.name, b.name));
}
