import type { Session } from "../../api/types";
import { pluralize } from "../../lib/text";

/** The confirmation text for user deletion. `sessions` are all that the user can access. */
export function formatDeletionWarning(sessions: Session[]): string {
  const owned = sessions.filter(({ level }) => level === "owner");
  const privateCount = owned.filter(({ peopleCount }) => peopleCount === 1).length;
  const sharedCount = owned.length - privateCount;
  return [
    "Your name, email address and photo will be erased, and you'll leave every account.",
    privateCount > 0 &&
      `${pluralize(privateCount, "session")} that only you can reach will be deleted, with all messages, tasks and files.`,
    sharedCount > 0 &&
      `${pluralize(sharedCount, "session")} that you share will pass to another participant.`,
    "Your messages in shared sessions stay, under “Deleted user”. This can't be undone.",
  ]
    .filter(Boolean)
    .join("\n\n");
}
