import Calendar from "lucide-react-native/icons/calendar";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import Repeat from "lucide-react-native/icons/repeat";

import type { CalendarEvent } from "../../api/types";
import type { EventScope } from "../../client/mutations/events";
import { parseApiDate } from "../../lib/calendarDate";
import { formatLongDate } from "../../lib/dateFormat";
import type { Option } from "../../ui/overlays/OptionList";
import { pickOption } from "../../ui/overlays/pickOption";

/** Asks which occurrences of `event`'s series an action applies to. Undefined if dismissed. */
export function pickScope(title: string, event: CalendarEvent, excludedScope?: EventScope) {
  const day = formatLongDate(parseApiDate(event.startAt, event.allDay));
  const options: Option<EventScope>[] = [
    { value: "this", icon: Calendar, label: "This event", description: `Only ${day}` },
    {
      value: "following",
      icon: CalendarRange,
      label: "This and following events",
      description: `From ${day} on`,
    },
    { value: "all", icon: Repeat, label: "All events", description: "Past dates too" },
  ];
  return pickOption({ title, options: options.filter(({ value }) => value !== excludedScope) });
}
