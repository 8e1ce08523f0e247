import { deriveToneColors } from "../../theme/contrast";
import type { Theme, ToneColors } from "../../theme/themes";
import type { CalendarEntry } from "./entries";

export function isCompleted(entry: CalendarEntry): boolean {
  return entry.kind === "task" && entry.task.status === "completed";
}

export function getEntryColors(entry: CalendarEntry, theme: Theme): ToneColors {
  if (entry.kind === "event") return theme.tones.event;
  return isCompleted(entry) ? theme.tones.neutral : deriveToneColors(entry.task.color, theme);
}
