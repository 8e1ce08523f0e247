import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";

import type { Runtime } from "../types";

/** Call at launch: Hermes caches the UTC offset then, and React Native never resets that cache. */
export function createRuntime(): Runtime {
  const launchTimeZone = getCalendars()[0].timeZone;
  return {
    hasStaleTimeZone: () => getCalendars()[0].timeZone !== launchTimeZone,
    reloadApp: () => reloadAppAsync(),
  };
}
