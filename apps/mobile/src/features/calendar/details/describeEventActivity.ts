import Bell from "lucide-react-native/icons/bell";
import MapPin from "lucide-react-native/icons/map-pin";
import Users from "lucide-react-native/icons/users";

import { pluralize } from "../../../lib/text";
import type { DescribeEntry, GetUserName } from "../../items/activity/describeActivity";
import { quoteTitle } from "../../items/showUndoToast";
import { formatReminder } from "../reminders";

function describeAttendeeChange(
  beforeIds: string[],
  afterIds: string[],
  getName: GetUserName,
): string {
  const formatPeople = (userIds: string[]) =>
    userIds.length > 2
      ? pluralize(userIds.length, "person", "people")
      : userIds.map(getName).join(" and ");
  const addedIds = afterIds.filter((userId) => !beforeIds.includes(userId));
  const removedIds = beforeIds.filter((userId) => !afterIds.includes(userId));
  const phrases = [
    addedIds.length > 0 && `invited ${formatPeople(addedIds)}`,
    removedIds.length > 0 && `removed ${formatPeople(removedIds)}`,
  ];
  return phrases.filter(Boolean).join(", and ") || "changed the attendees";
}

/** Describes the fields that only events have. */
export function createEventDescriber(isAllDay: boolean): DescribeEntry {
  return ({ field, before, after }, getName) => {
    switch (field) {
      case "location": {
        const text = after?.location
          ? `set the location to ${quoteTitle(after.location)}`
          : "removed the location";
        return { icon: MapPin, text };
      }
      case "attendees": {
        const [beforeIds, afterIds] = [before?.attendeeIds ?? [], after?.attendeeIds ?? []];
        return { icon: Users, text: describeAttendeeChange(beforeIds, afterIds, getName) };
      }
      case "reminder": {
        const minutes = after?.reminderMinutes ?? null;
        const text =
          minutes === null
            ? "removed the reminder"
            : `set the reminder to “${formatReminder(minutes, isAllDay)}”`;
        return { icon: Bell, text };
      }
      default:
        return undefined;
    }
  };
}
