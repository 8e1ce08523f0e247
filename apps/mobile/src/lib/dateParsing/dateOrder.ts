import { getDateFormatter } from "../deviceLocale";

/** Whether the device's locale writes the day before the month. */
export function isDayFirstLocale(): boolean {
  const parts = getDateFormatter({ day: "numeric", month: "numeric" }).formatToParts(new Date());
  return parts.find(({ type }) => type === "day" || type === "month")?.type === "day";
}
