import type { EventScope } from "../../client/mutations/events";
import { pickOption } from "../../ui/overlays/pickOption";

const SCOPE_OPTIONS = [
  { value: "this", label: "This event" },
  { value: "following", label: "This and following events" },
  { value: "all", label: "All events" },
] as const;

/** Asks which occurrences of a series an action applies to. Resolves to undefined if dismissed. */
export function pickScope(title: string, excludedScope?: EventScope) {
  return pickOption<EventScope>({
    title,
    options: SCOPE_OPTIONS.filter(({ value }) => value !== excludedScope),
  });
}
