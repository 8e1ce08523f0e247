import type { Label, Session } from "../../api/types";
import { compareAlphabetically, foldText } from "../../lib/text";
import type { SessionStatus, SessionType } from "../sessions/sessionFields";

export interface SessionFilters {
  isArchived: boolean;
  /** Labels match by name, because each account has its own "Design". */
  labelName?: string;
  status?: SessionStatus;
  type?: SessionType;
}

export function hasFieldFilter({ labelName, status, type }: SessionFilters): boolean {
  return Boolean(labelName ?? status ?? type);
}

function matchesFilters(session: Session, filters: SessionFilters): boolean {
  const { isArchived, labelName, status, type } = filters;
  return (
    session.archived === isArchived &&
    (!status || session.status === status) &&
    (!type || session.type === type) &&
    (!labelName || session.labels.some(({ name }) => foldText(name) === foldText(labelName)))
  );
}

/** The ids of the sessions that match `filters`, most recently updated first. */
export function selectSessionIds(sessions: Session[], filters: SessionFilters): string[] {
  return sessions
    .filter((session) => matchesFilters(session, filters))
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt) || (a.id < b.id ? -1 : 1))
    .map(({ id }) => id);
}

/** One label per name, in alphabetical order. */
export function listUsedLabels(sessions: Session[]): Label[] {
  const labels = sessions.flatMap((session) => session.labels);
  const labelsByName = new Map(labels.map((label) => [foldText(label.name), label]));
  return [...labelsByName.values()].sort((a, b) => compareAlphabetically(a.name, b.name));
}
