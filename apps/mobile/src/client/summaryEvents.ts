import type { Session } from "../api/types";

/** A response that is more revisions behind than this is discarded, and requested again. */
const REPLAYABLE_REVISION_COUNT = 50;

export interface RevisionEvent {
  sessionId: string;
  revision: number;
}

/** The effect of one event on its session's row in the Session List. */
export type SummaryTransform = (session: Session) => Session;

/** Each session's recent events, to apply in revision order, also over an older response. */
export function createSummaryEvents() {
  const transformsBySession = new Map<string, Map<number, SummaryTransform>>();

  function addEvent(
    { sessionId, revision }: RevisionEvent,
    transform: SummaryTransform = (session) => session,
  ) {
    const transforms = transformsBySession.get(sessionId) ?? new Map<number, SummaryTransform>();
    transformsBySession.set(sessionId, transforms.set(revision, transform));
    for (const storedRevision of transforms.keys()) {
      if (storedRevision <= revision - REPLAYABLE_REVISION_COUNT) transforms.delete(storedRevision);
    }
  }

  /** Applies the events that follow `session.revision` without a gap. */
  function applyEvents(session: Session): Session {
    const revision = session.revision + 1;
    const transform = transformsBySession.get(session.id)?.get(revision);
    return transform ? applyEvents({ ...transform(session), revision }) : session;
  }

  function hasLaterEvent(session: Session): boolean {
    const revisions = transformsBySession.get(session.id)?.keys() ?? [];
    return [...revisions].some((revision) => revision > session.revision);
  }

  function dropSession(sessionId: string) {
    transformsBySession.delete(sessionId);
  }

  return { addEvent, applyEvents, hasLaterEvent, dropSession };
}
