import { useMutation } from "@tanstack/react-query";

import { useServices } from "../../../platform/services";
import { showError } from "../../../ui/overlays/showError";
import { usePushPermission } from "../usePushPermission";
import { reminderScheduler } from "./scheduler";

/** `isAvailable` is true when pushes are allowed and the OS has a setting for exact alarms. */
export function useExactAlarmSettings() {
  const { openExactAlarmSettings } = useServices().push;
  const { permission } = usePushPermission();
  const { mutate: openSettings, isPending } = useMutation({
    async mutationFn() {
      await openExactAlarmSettings?.();
      // Existing alarms stay inexact. The return to the foreground refreshes the reminders.
      await reminderScheduler.invalidateAlarms();
    },
    onError: showError,
  });
  const isAvailable = permission === "granted" && openExactAlarmSettings !== undefined;
  return { isAvailable, isPending, openSettings };
}
