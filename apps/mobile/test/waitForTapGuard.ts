import { act } from "@testing-library/react-native";

import { TAP_GUARD_DURATION_MS } from "../src/ui/TapGuard";

/** Advances the fake timers until the controls inside every mounted TapGuard accept taps. */
export function waitForTapGuard() {
  return act(() => jest.advanceTimersByTimeAsync(TAP_GUARD_DURATION_MS));
}
