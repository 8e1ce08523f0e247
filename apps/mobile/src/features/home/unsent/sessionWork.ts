import type { Session } from "../../../api/types";
import { NEW_SESSION_ID, type DraftText } from "../../../client/drafts";
import { getPermissions } from "../../../client/hooks/useSession";
import type { OutboxEntry } from "../../../client/outbox";
import type { TaskQueueEntry } from "../../../client/taskQueue";
import type { Upload } from "../../../client/uploadQueue";

/** Why nothing can be sent to a session, as text for the user. */
const BLOCK_REASONS = {
  notLoaded: "This session will load when you're back online.",
  notCreated: "This session wasn't created.",
  lost: "This session was deleted, or you no longer have access to it.",
  archived: "This session is archived.",
  readOnly: "You can now only read this session.",
};

export interface UnsentWork {
  messages: OutboxEntry[];
  uploads: Upload[];
  taskEntries: TaskQueueEntry[];
  drafts: DraftText[];
}

export interface SessionWork extends UnsentWork {
  sessionId: string;
  /** Undefined while the user can write in the session. */
  blockReason: string | undefined;
  /** The number of items that failed, or that the user cannot send from the session's screens. */
  blockedCount: number;
}

interface WorkContext {
  sessions: Readonly<Record<string, Session>>;
  isListLoaded: boolean;
  /** The ids of the drafts that belong to the discussion of a deleted task. */
  orphanedDraftIds: string[];
}

function getBlockReason(
  sessionId: string,
  { sessions, isListLoaded }: WorkContext,
): string | undefined {
  if (sessionId === NEW_SESSION_ID) return BLOCK_REASONS.notCreated;
  const session = sessions[sessionId];
  if (!session) return isListLoaded ? BLOCK_REASONS.lost : BLOCK_REASONS.notLoaded;
  if (session.archived) return BLOCK_REASONS.archived;
  return getPermissions(session).canComment ? undefined : BLOCK_REASONS.readOnly;
}

function selectSessionWork(work: UnsentWork, sessionId: string, context: WorkContext): SessionWork {
  const isInSession = (item: { sessionId: string }) => item.sessionId === sessionId;
  const messages = work.messages.filter(isInSession);
  const uploads = work.uploads.filter(isInSession);
  const taskEntries = work.taskEntries.filter(isInSession);
  const drafts = work.drafts.filter(isInSession);
  const blockReason = getBlockReason(sessionId, context);
  const isBlocked = blockReason !== undefined;
  const blockedCount =
    [...messages, ...uploads, ...taskEntries].filter(({ hasFailed }) => isBlocked || hasFailed)
      .length +
    drafts.filter(
      ({ id, itemNoun }) => isBlocked || itemNoun || context.orphanedDraftIds.includes(id),
    ).length;
  return { sessionId, messages, uploads, taskEntries, drafts, blockReason, blockedCount };
}

/** Sessions with blocked items come first. */
export function groupWorkBySession(work: UnsentWork, context: WorkContext): SessionWork[] {
  const items = [...work.messages, ...work.uploads, ...work.taskEntries, ...work.drafts];
  return [...new Set(items.map(({ sessionId }) => sessionId))]
    .sort()
    .map((sessionId) => selectSessionWork(work, sessionId, context))
    .sort((a, b) => Number(b.blockedCount > 0) - Number(a.blockedCount > 0));
}
