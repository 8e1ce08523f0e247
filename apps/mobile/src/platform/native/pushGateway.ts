import { applicationId } from "expo-application";
import * as BackgroundTask from "expo-background-task";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

import type { PermissionStatus, Push, PushGateway, Unsubscribe } from "../types";

const CHANNEL_ID = "activity";
const POLL_TASK_NAME = "poll-notifications";
const POLL_INTERVAL_MINUTES = 15;
/** Android 14. Earlier versions grant SCHEDULE_EXACT_ALARM at installation. */
const FIRST_API_LEVEL_WITHOUT_EXACT_ALARMS = 34;

function toPush({ request: { identifier, content } }: Notifications.Notification): Push {
  return {
    id: identifier,
    title: content.title ?? "",
    body: content.body ?? "",
    url: String(content.data?.url ?? ""),
  };
}

async function getPermission(): Promise<PermissionStatus> {
  // `status` is unusable here: Android 13 reports "denied" before the first request.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Messages, tasks and requests",
    importance: Notifications.AndroidImportance.HIGH,
  }).catch(() => {
    // Expo Go can reject. A notification for a missing channel uses the library's fallback channel.
  });
}

async function schedulePolling(): Promise<void> {
  // In Expo Go the status is Restricted, and registering rejects on iOS.
  const status = await BackgroundTask.getStatusAsync();
  if (status !== BackgroundTask.BackgroundTaskStatus.Available) return;
  await BackgroundTask.registerTaskAsync(POLL_TASK_NAME, {
    minimumInterval: POLL_INTERVAL_MINUTES,
  });
}

async function registerDevice(): Promise<PermissionStatus> {
  // Android 13 shows the permission prompt only once a channel exists.
  await createAndroidChannel();
  const { granted } = await Notifications.requestPermissionsAsync();
  if (!granted) return "denied";
  await schedulePolling();
  return "granted";
}

async function setBadgeCount(count: number): Promise<void> {
  await Notifications.setBadgeCountAsync(count);
}

async function unregisterDevice(): Promise<void> {
  Notifications.clearLastNotificationResponse();
  await Promise.all([
    BackgroundTask.unregisterTaskAsync(POLL_TASK_NAME),
    Notifications.dismissAllNotificationsAsync(),
    setBadgeCount(0),
  ]);
}

async function presentPush({ id, title, body, url }: Push): Promise<void> {
  if ((await getPermission()) !== "granted") return;
  // The permission may have been granted in Settings, without a call to `registerDevice`.
  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { url }, sound: true },
    trigger: Platform.OS === "android" ? { channelId: CHANNEL_ID } : null,
  });
}

async function schedulePush({ id, title, body, url }: Push, date: Date): Promise<void> {
  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { url }, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

function needsExactAlarmPermission(): boolean {
  return Platform.OS === "android" && Platform.Version >= FIRST_API_LEVEL_WITHOUT_EXACT_ALARMS;
}

/** No Expo module exposes `AlarmManager.canScheduleExactAlarms`, so the status cannot be read. */
async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${applicationId}`,
  });
}

async function listScheduledIds(): Promise<string[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => identifier);
}

async function listPresentedIds(): Promise<string[]> {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  return notifications.map(({ request }) => request.identifier);
}

function onReceive(handler: (push: Push) => void): Unsubscribe {
  const subscription = Notifications.addNotificationReceivedListener((notification) =>
    handler(toPush(notification)),
  );
  return () => subscription.remove();
}

function setPollHandler(handler: () => Promise<void>): void {
  TaskManager.defineTask(POLL_TASK_NAME, () =>
    handler().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

/** Presents pushes as local notifications; it requests no remote push token. */
export function createPushGateway(): PushGateway {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no heads-up banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // A tap that launches the app can arrive both as the last response and as an event.
  let lastOpenedKey: string | undefined;

  function onOpen(handler: (push: Push) => void): Unsubscribe {
    function consumeResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const key = `${notification.request.identifier}:${notification.date}`;
      if (key === lastOpenedKey) return;
      lastOpenedKey = key;
      handler(toPush(notification));
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
    const pendingResponse = Notifications.getLastNotificationResponse();
    if (pendingResponse) consumeResponse(pendingResponse);
    return () => subscription.remove();
  }

  return {
    getPermission,
    registerDevice,
    unregisterDevice,
    presentPush,
    schedulePush,
    openExactAlarmSettings: needsExactAlarmPermission() ? openExactAlarmSettings : undefined,
    listScheduledIds,
    cancelPush: Notifications.cancelScheduledNotificationAsync,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    listPresentedIds,
    dismissPush: Notifications.dismissNotificationAsync,
    onReceive,
    onOpen,
    setBadgeCount,
    dismissAll: Notifications.dismissAllNotificationsAsync,
    setPollHandler,
  };
}
