import { differenceInDays } from "date-fns/differenceInDays";
import type { LucideIcon } from "lucide-react-native";
import Calendar from "lucide-react-native/icons/calendar";
import CircleCheckBig from "lucide-react-native/icons/circle-check-big";
import File from "lucide-react-native/icons/file";
import Folder from "lucide-react-native/icons/folder";
import ListChecks from "lucide-react-native/icons/list-checks";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Trash from "lucide-react-native/icons/trash";

import type { TrashEntry } from "../../api/types";
import { pluralize, truncateText, preventLineBreaks } from "../../lib/text";

const MAX_SESSION_NAME_LENGTH = 24;

interface KindPresentation {
  label: string;
  icon: LucideIcon;
}

const KIND_PRESENTATIONS: Record<TrashEntry["kind"], KindPresentation> = {
  task: { label: "Task", icon: CircleCheckBig },
  event: { label: "Event", icon: Calendar },
  checklist: { label: "Checklist", icon: ListChecks },
  folder: { label: "Folder", icon: Folder },
  file: { label: "File", icon: File },
  session: { label: "Session", icon: MessagesSquare },
};

/** A kind that only a newer server knows is an "Item". */
export function getKindPresentation({ kind }: TrashEntry): KindPresentation {
  return KIND_PRESENTATIONS[kind] ?? { label: "Item", icon: Trash };
}

/** "Task", "Folder with 3 items" or, given `sessionName`, "Task in Q3 Launch". */
export function describeKind(entry: TrashEntry, sessionName?: string): string {
  const contents = entry.itemCount > 0 ? ` with ${pluralize(entry.itemCount, "item")}` : "";
  const location = sessionName ? ` in ${truncateText(sessionName, MAX_SESSION_NAME_LENGTH)}` : "";
  return getKindPresentation(entry).label + contents + location;
}

/** Whole days, so that an entry never expires sooner than stated. */
export function countDaysLeft({ expiresAt }: TrashEntry, now: Date): number {
  return Math.max(0, differenceInDays(expiresAt, now));
}

export function formatDaysLeft(dayCount: number): string {
  const text = dayCount === 0 ? "Last day" : `${pluralize(dayCount, "day")} left`;
  return preventLineBreaks(text);
}

export function describeErasure({ kind, itemCount }: TrashEntry): string {
  const subject =
    kind === "session"
      ? "The session and all of its messages, tasks, events, checklists and files"
      : itemCount > 0
        ? `The folder and the ${pluralize(itemCount, "item")} in it`
        : "It";
  return `${subject} will be deleted for everyone. This can't be undone.`;
}
