// Date-only due dates and all-day events are stored at UTC midnight and denote the same calendar
// day in every time zone. Timed values are instants.

/** Converts a stored calendar date to local midnight of the same day. */
export function parseCalendarDate(isoDate: string): Date {
  const date = new Date(isoDate);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate());
}

/** Converts the local day of `date` to a stored calendar date. */
export function serializeCalendarDate(date: Date): string {
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString();
}

/** Parses an API value that is a calendar date when `isAllDay`, and an instant otherwise. */
export function parseApiDate(isoDate: string, isAllDay: boolean): Date {
  return isAllDay ? parseCalendarDate(isoDate) : new Date(isoDate);
}

export function serializeApiDate(date: Date, isAllDay: boolean): string {
  return isAllDay ? serializeCalendarDate(date) : date.toISOString();
}

/** Returns the local day of `date` as `yyyy-mm-dd`, for grouping. */
export function getDayKey(date: Date): string {
  return serializeCalendarDate(date).slice(0, 10);
}
