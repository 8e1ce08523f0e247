/** Chooses the activity entries that a task's timeline shows, and describes them. */
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDot from "lucide-react-native/icons/circle-dot";
import CircleX from "lucide-react-native/icons/circle-x";
import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import Flag from "lucide-react-native/icons/flag";
import FolderInput from "lucide-react-native/icons/folder-input";
import Layers from "lucide-react-native/icons/layers";
import Palette from "lucide-react-native/icons/palette";
import Stamp from "lucide-react-native/icons/stamp";
import User from "lucide-react-native/icons/user";

import type {
  ActivityEntry,
  ActivityPhrase,
  DescribeEntry,
  GetUserName,
} from "../../items/activity/describeActivity";
import { PRIORITY_APPEARANCE, STATUS_APPEARANCE } from "../taskLabels";

/** Whether `other`, an entry of the same save, already tells the reader what `entry` does. */
function isImpliedBy(entry: ActivityEntry, other: ActivityEntry): boolean {
  if (other.field === "needs_approval") {
    return entry.field === "approver" || entry.after?.approval === "none";
  }
  const approval = other.after?.approval;
  if (approval === "requested") return entry.field === "status" || entry.field === "needs_approval";
  return approval === "rejected" && entry.field === "status";
}

/**
 * Leaves out the side effects of an approval step, and gives its entries the approver of that time
 * as `after.approverId`. `entries` is oldest first, and `approverId` is the current approver.
 */
export function listTimelineEntries(
  entries: ActivityEntry[],
  approverId: string | null,
): ActivityEntry[] {
  const approverChanges = entries.filter(({ field }) => field === "approver");
  return entries
    .filter(
      (entry) =>
        !entries.some((other) => other.revision === entry.revision && isImpliedBy(entry, other)),
    )
    .map((entry) => {
      if (entry.field !== "approval" && entry.field !== "needs_approval") return entry;
      const nextChange = approverChanges.find(({ revision }) => revision > entry.revision);
      const pastApproverId = nextChange ? nextChange.before?.approverId : approverId;
      return { ...entry, after: { ...entry.after, approverId: pastApproverId } };
    });
}

function describeApproval(entry: ActivityEntry, getName: GetUserName): ActivityPhrase {
  const { actorId, before, after } = entry;
  const reason = after?.approvalReason ? `: “${after.approvalReason}”` : "";
  switch (after?.approval) {
    case "approved":
      return { icon: CircleCheck, text: `approved it${reason}` };
    case "rejected":
      return { icon: CircleX, text: `rejected it${reason}` };
    case "requested": {
      const approverName = getName(after.approverId);
      const request =
        after.approverId === actorId ? "started a review" : `asked ${approverName} for approval`;
      // An edit returns an approved task to "requested" without anyone asking.
      const text =
        before?.approval === "approved"
          ? `changed it after its approval, so ${approverName} has to decide again`
          : request;
      return { icon: Stamp, text };
    }
    default: {
      const wasRequested = before?.approval === "requested";
      const text = wasRequested ? "withdrew the approval request" : "reset the approval";
      return { icon: Stamp, text };
    }
  }
}

function describeAssignment(
  { actorId, before, after }: ActivityEntry,
  getName: GetUserName,
): string {
  if (!after?.assigneeId) return `unassigned ${getName(before?.assigneeId)}`;
  return after.assigneeId === actorId ? "took it" : `assigned it to ${getName(after.assigneeId)}`;
}

export const describeTaskEntry: DescribeEntry = (entry, getName) => {
  const { action, field, before, after } = entry;
  if (action === "moved") return { icon: FolderInput, text: "moved it here from another session" };
  if (after?.status === "completed") return { icon: CircleCheck, text: "completed it" };
  if (after?.status) {
    const verb = before?.status === "completed" ? "reopened it as" : "moved it to";
    return { icon: CircleDot, text: `${verb} ${STATUS_APPEARANCE[after.status].label}` };
  }
  if (after?.priority) {
    return { icon: Flag, text: `set the priority to ${PRIORITY_APPEARANCE[after.priority].label}` };
  }
  switch (field) {
    case "assignee":
      return { icon: User, text: describeAssignment(entry, getName) };
    case "section": {
      const text = after?.sectionName
        ? `put it in ${after.sectionName}`
        : `took it out of ${before?.sectionName ?? "its section"}`;
      return { icon: Layers, text };
    }
    case "color":
      return { icon: Palette, text: "changed the color" };
    case "needs_approval":
    case "approver": {
      const isTurnedOff = after?.needsApproval === false;
      const text = isTurnedOff
        ? "turned approval off"
        : `made ${getName(after?.approverId)} the approver`;
      return { icon: Stamp, text };
    }
    case "approval":
      return describeApproval(entry, getName);
    default:
      return undefined;
  }
};

/** `describeTaskEntry` for a task that has a `sourceMessageId`. */
export const describeEntryFromMessage: DescribeEntry = (entry, getName) =>
  entry.action === "created"
    ? { icon: CornerDownRight, text: "made this from a message" }
    : describeTaskEntry(entry, getName);
