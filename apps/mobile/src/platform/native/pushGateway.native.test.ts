import * as BackgroundTask from "expo-background-task";
import { startActivityAsync } from "expo-intent-launcher";
import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

import { createPushGateway } from "./pushGateway";

jest.mock("expo-application", () => ({ applicationId: "app.threadwork.mobile" }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(async () => 2),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const push = { id: "n1", title: "Q3 Launch", body: "Ann mentioned you", url: "threadwork://s/1" };
const notification = {
  date: 1,
  request: {
    identifier: push.id,
    content: { title: push.title, body: push.body, data: { url: push.url } },
  },
};

function mockPermission(response) {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  Notifications.requestPermissionsAsync.mockResolvedValue(response);
}

function mockLaunchTap() {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });
}

function emitTap() {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification });
}

beforeEach(() => Notifications.setNotificationChannelAsync.mockResolvedValue(null));

describe("permission", () => {
  test.each([
    [{ granted: true, canAskAgain: true }, "granted"],
    [{ granted: false, canAskAgain: true, status: "denied" }, "undetermined"],
    [{ granted: false, canAskAgain: false }, "denied"],
  ])("%j is %s", async (response, expected) => {
    mockPermission(response);

    await expect(createPushGateway().getPermission()).resolves.toBe(expected);
  });

  test("is not requested at launch", () => {
    createPushGateway();

    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe("registerDevice", () => {
  test("schedules the task that setPollHandler defined", async () => {
    mockPermission({ granted: true });
    const gateway = createPushGateway();
    gateway.setPollHandler(jest.fn());

    await gateway.registerDevice();

    const [taskName] = defineTask.mock.lastCall;
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, {
      minimumInterval: 15,
    });
  });

  test("schedules no polling when denied", async () => {
    mockPermission({ granted: false });

    await expect(createPushGateway().registerDevice()).resolves.toBe("denied");

    expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
  });

  test("is granted without polling where background tasks are restricted", async () => {
    mockPermission({ granted: true });
    BackgroundTask.getStatusAsync.mockResolvedValueOnce(
      BackgroundTask.BackgroundTaskStatus.Restricted,
    );

    await expect(createPushGateway().registerDevice()).resolves.toBe("granted");

    expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
  });

  test("is granted when channel creation rejects", async () => {
    mockPermission({ granted: true });
    Notifications.setNotificationChannelAsync.mockRejectedValue(new Error("No channel provider"));

    await expect(createPushGateway().registerDevice()).resolves.toBe("granted");
  });

  test("creates a channel only on Android", async () => {
    mockPermission({ granted: true });

    await createPushGateway().registerDevice();

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.select({ android: 1, ios: 0 }),
    );
  });
});

test("unregisterDevice leaves nothing of the signed-out user", async () => {
  await createPushGateway().unregisterDevice();

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  expect(Notifications.setBadgeCountAsync).toHaveBeenCalledWith(0);
});

describe("presentPush", () => {
  test("raises an immediate local notification", async () => {
    mockPermission({ granted: true });

    await createPushGateway().presentPush(push);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: push.id,
      content: { title: push.title, body: push.body, data: { url: push.url }, sound: true },
      trigger: Platform.select({ android: { channelId: "activity" }, ios: null }),
    });
  });

  test("raises the notification when channel creation rejects", async () => {
    mockPermission({ granted: true });
    Notifications.setNotificationChannelAsync.mockRejectedValue(new Error("No channel provider"));

    await createPushGateway().presentPush(push);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled();
  });

  test("does nothing without permission", async () => {
    mockPermission({ granted: false });

    await createPushGateway().presentPush(push);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test("shows a banner in the foreground", async () => {
    createPushGateway();

    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    await expect(handleNotification()).resolves.toMatchObject({ shouldShowBanner: true });
  });
});

test("schedulePush sets a date trigger under the push's id", async () => {
  const date = new Date("2027-03-12T09:00:00Z");

  await createPushGateway().schedulePush(push, date);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: push.id,
    content: { title: push.title, body: push.body, data: { url: push.url }, sound: true },
    trigger: { type: "date", date, channelId: "activity" },
  });
});

test("onReceive delivers a foreground notification", () => {
  const handler = jest.fn();
  createPushGateway().onReceive(handler);

  Notifications.addNotificationReceivedListener.mock.lastCall[0](notification);

  expect(handler).toHaveBeenCalledWith(push);
});

describe("onOpen", () => {
  test("delivers a tap while the app runs", () => {
    const handler = jest.fn();
    createPushGateway().onOpen(handler);

    emitTap();

    expect(handler.mock.calls).toEqual([[push]]);
  });

  test("delivers the tap that launched the app", () => {
    const handler = jest.fn();
    mockLaunchTap();

    createPushGateway().onOpen(handler);

    expect(handler.mock.calls).toEqual([[push]]);
  });

  test("delivers a launch tap once when it also arrives as an event", () => {
    const handler = jest.fn();
    mockLaunchTap();
    createPushGateway().onOpen(handler);

    emitTap();

    expect(handler).toHaveBeenCalledTimes(1);
  });

  test("does not deliver a consumed tap to a later subscription", () => {
    const gateway = createPushGateway();
    const laterHandler = jest.fn();
    const unsubscribe = gateway.onOpen(jest.fn());
    emitTap();
    unsubscribe();
    mockLaunchTap();

    gateway.onOpen(laterHandler);

    expect(laterHandler).not.toHaveBeenCalled();
  });
});

test.each([
  ["Success", () => Promise.resolve()],
  ["Failed", () => Promise.reject(new Error("Network Error"))],
])("the background task reports %s from the poll handler", async (expectedResult, handler) => {
  createPushGateway().setPollHandler(handler);

  const [, runTask] = defineTask.mock.lastCall;

  await expect(runTask()).resolves.toBe(BackgroundTask.BackgroundTaskResult[expectedResult]);
});

describe("the exact alarm setting", () => {
  function createGatewayOnVersion(version) {
    const versionSpy = jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
    const gateway = createPushGateway();
    versionSpy.mockRestore();
    return gateway;
  }

  test("is not offered before API level 34", () => {
    expect(createGatewayOnVersion(33).openExactAlarmSettings).toBeUndefined();
  });

  test("opens for this app from API level 34, on Android only", async () => {
    await createGatewayOnVersion(34).openExactAlarmSettings?.();

    const call = [
      "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
      { data: "package:app.threadwork.mobile" },
    ];
    expect(startActivityAsync.mock.calls).toEqual(Platform.OS === "android" ? [call] : []);
  });
});
