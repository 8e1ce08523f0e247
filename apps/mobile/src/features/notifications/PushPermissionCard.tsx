import AsyncStorage from "@react-native-async-storage/async-storage";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import BellRing from "lucide-react-native/icons/bell-ring";
import { create } from "zustand";
import { persist } from "zustand/middleware";

import { createPersistOptions, type StoredFormat } from "../../lib/storage";
import { PermissionCard } from "./PermissionCard";
import { useExactAlarmSettings } from "./reminders/useExactAlarmSettings";
import { usePushPermission } from "./usePushPermission";

const PROMPT_FORMAT: StoredFormat<{ isAnswered: boolean; isExactAlarmAnswered?: boolean }> = {
  key: "threadwork:pushPrompt",
  version: 0,
  defaultValue: { isAnswered: false },
};

const usePromptStore = create(
  persist(() => PROMPT_FORMAT.defaultValue, createPersistOptions(AsyncStorage, PROMPT_FORMAT)),
);

function recordAnswer() {
  usePromptStore.setState({ isAnswered: true });
}

function recordExactAlarmAnswer() {
  usePromptStore.setState({ isExactAlarmAnswered: true });
}

/** Offers pushes and then, where the OS withholds them, exact alarms. Each once per phone. */
export function PushPermissionCard() {
  const { permission, requestPermission } = usePushPermission();
  const exactAlarms = useExactAlarmSettings();
  const { isAnswered, isExactAlarmAnswered } = usePromptStore();

  if (permission === "undetermined" && !isAnswered) {
    return (
      <PermissionCard
        icon={BellRing}
        title="Know when something needs you"
        message="Get a push for reminders, messages and tasks."
        acceptAccessibilityLabel="Turn on push notifications"
        onAccept={() => requestPermission(undefined, { onSuccess: recordAnswer })}
        onDecline={recordAnswer}
      />
    );
  }
  if (exactAlarms.isAvailable && !isExactAlarmAnswered) {
    return (
      <PermissionCard
        icon={AlarmClock}
        title="Get reminders on time"
        message="Allow “Alarms & reminders”, or your phone can delay them by an hour."
        acceptAccessibilityLabel="Turn on Alarms & reminders"
        isPending={exactAlarms.isPending}
        onAccept={() => exactAlarms.openSettings(undefined, { onSuccess: recordExactAlarmAnswer })}
        onDecline={recordExactAlarmAnswer}
      />
    );
  }
  return null;
}
