import type { Schemas } from "../../api/types";
import { parseApiDate } from "../../lib/calendarDate";
import { formatInlineDay, formatTime } from "../../lib/dateFormat";

/** Uses the device's locale, time zone and clock format. `now` is when the text is shown. */
export function formatPreviewParts(
  { prefix, at, allDay, suffix }: Schemas["PreviewParts"],
  now = new Date(),
): string {
  const day = formatInlineDay(parseApiDate(at, allDay), now);
  return `${prefix}${allDay ? day : `${day} at ${formatTime(at)}`}${suffix}`;
}

/** The reminder with the `body` that the device shows at `remindAt`. */
export function localizeReminder(reminder: Schemas["Reminder"]): Schemas["Reminder"] {
  const { bodyParts, remindAt } = reminder;
  if (!bodyParts) return reminder;
  return { ...reminder, body: formatPreviewParts(bodyParts, new Date(remindAt)) };
}
