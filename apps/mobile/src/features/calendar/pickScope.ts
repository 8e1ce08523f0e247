import Calendar from "lucide-react-native/icons/calendar";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import Repeat from "lucide-react-native/icons/repeat";

import type { CalendarEvent } from "../../api/types";
import type { Client } from "../../client/createClient";
import type { EventScope } from "../../client/mutations/events";
import { parseApiDate } from "../../lib/calendarDate";
import { formatLongDate, formatShortDate } from "../../lib/dateFormat";
import type { Option } from "../../ui/overlays/OptionList";
import { pickOption } from "../../ui/overlays/pickOption";
import { getCachedSeries } from "./cachedSeries";

interface ScopePicker {
  title: string;
  event: CalendarEvent;
  excludedScope?: EventScope;
}

function parseStart({ startAt, allDay }: CalendarEvent): Date {
  return parseApiDate(startAt, allDay);
}

/** Asks which occurrences of `event`'s series an action applies to. Undefined if dismissed. */
export function pickScope(client: Client, { title, event, excludedScope }: ScopePicker) {
  const day = formatLongDate(parseStart(event));
  const series = getCachedSeries(client, event);
  const options: Option<EventScope>[] = [
    { value: "this", icon: Calendar, label: "This event", description: `Only ${day}` },
    {
      value: "following",
      icon: CalendarRange,
      label: "This and following events",
      description: `${day} and later`,
    },
    {
      value: "all",
      icon: Repeat,
      label: "All events",
      // An edit of the following occurrences starts a new series, which excludes earlier dates.
      description: series && `From the first, on ${formatShortDate(parseStart(series))}`,
    },
  ];
  return pickOption({ title, options: options.filter(({ value }) => value !== excludedScope) });
}

/** The dates that `scope` selects: "on 15 Mar", "from 15 Mar on" or "on all dates". */
export function describeScope(scope: EventScope, event: CalendarEvent): string {
  if (scope === "all") return "on all dates";
  const day = formatShortDate(parseStart(event));
  return scope === "this" ? `on ${day}` : `from ${day} on`;
}
