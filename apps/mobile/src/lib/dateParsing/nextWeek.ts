import { addDays } from "date-fns/addDays";
import { nextMonday } from "date-fns/nextMonday";

/** The day that "next week" means, typed or picked: the first Monday after tomorrow. */
export function getNextWeekStart(today: Date): Date {
  return nextMonday(addDays(today, 1));
}
