import { useEffect } from "react";
import { AppState, Keyboard } from "react-native";

import { useClient } from "../client/hooks/useClient";
import { useServices } from "../platform/services";
import { useOverlayStore } from "../ui/overlays/overlayStore";
import { hasUnsavedScreen } from "../ui/useUnsavedChangesGuard";

// Polled, because expo-localization emits no event for a time zone change on Android.
const CHECK_INTERVAL_MS = 3_000;

/** Whether a reload would discard nothing that the user has entered. */
function isReloadSafe(): boolean {
  return (
    AppState.currentState === "active" &&
    !Keyboard.isVisible() &&
    useOverlayStore.getState().overlays.length === 0 &&
    !hasUnsavedScreen()
  );
}

/** Reloads the app after a time zone change, as soon as that is safe. */
export function useTimeZoneReload(): void {
  const client = useClient();
  const { runtime } = useServices();

  useEffect(() => {
    const timer = setInterval(() => {
      if (!isReloadSafe() || !runtime.hasStaleTimeZone()) return;
      client.flushWrites();
      void runtime.reloadApp();
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [client, runtime]);
}
