/** The calendar day that `instant` has in `timeZone`, as the device's local midnight. */
export function getZonedDay(instant: Date | string, timeZone: string): Date {
  const text = new Date(instant).toLocaleDateString("en-US", { timeZone });
  const [month = 1, day = 1, year = 0] = text.split("/").map(Number);
  return new Date(year, month - 1, day);
}
