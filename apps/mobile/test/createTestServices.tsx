import { useEffect, useImperativeHandle } from "react";

import { FakePager } from "../dev/fakes/FakePager";
import { FakeSpanInput } from "../dev/fakes/FakeSpanInput";
import type { Services } from "../src/platform/services";
import type { CameraProps, LocalFile } from "../src/platform/types";

const PHOTO_SIZE = { width: 2048, height: 1536 };

export function buildLocalFile(overrides: Partial<LocalFile> = {}): LocalFile {
  return {
    uri: "file:///cache/photo.jpg",
    name: "photo.jpg",
    mime: "image/jpeg",
    sizeBytes: 2048,
    ...overrides,
  };
}

function TestCamera({ ref, onReady }: CameraProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => buildLocalFile() }));
  useEffect(() => {
    onReady();
  }, [onReady]);
  return null;
}

const mockAsyncCommand = () => jest.fn().mockResolvedValue(undefined);
const mockSubscription = () => jest.fn().mockReturnValue(() => undefined);

/** Every function is a jest mock. By default permissions are granted and pickers are cancelled. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    defaultServerUrl: "https://threadwork.test",
    deviceName: "iPhone 16",
    Pager: FakePager,
    Camera: TestCamera,
    SpanInput: FakeSpanInput,
    dateTimePicker: { presentation: "dialog", pickDate: jest.fn().mockResolvedValue(null) },
    media: {
      pickDocuments: jest.fn().mockResolvedValue([]),
      pickPhotos: jest.fn().mockResolvedValue([]),
      requestCameraPermission: jest.fn().mockResolvedValue("granted"),
      prepareImage: jest.fn(async (file) => ({ ...file, ...PHOTO_SIZE, originalSize: PHOTO_SIZE })),
    },
    uploads: {
      saveFile: mockAsyncCommand(),
      getFileUri: jest.fn(async (id) => `file:///uploads/${id}`),
      sendFile: jest.fn().mockRejectedValue(new Error("The test set no result for sendFile")),
      removeFile: mockAsyncCommand(),
    },
    downloads: {
      downloadFile: jest.fn(async ({ name, mime }) => buildLocalFile({ name, mime })),
      downloadExport: jest.fn(async ({ name, mime }) => buildLocalFile({ name, mime })),
      shareFile: mockAsyncCommand(),
      clearSessionCache: mockAsyncCommand(),
      clearAllCaches: mockAsyncCommand(),
    },
    push: {
      getPermission: jest.fn().mockResolvedValue("granted"),
      registerDevice: jest.fn().mockResolvedValue("granted"),
      unregisterDevice: mockAsyncCommand(),
      presentPush: mockAsyncCommand(),
      schedulePush: mockAsyncCommand(),
      listScheduledIds: jest.fn().mockResolvedValue([]),
      cancelPush: mockAsyncCommand(),
      cancelAll: mockAsyncCommand(),
      listPresentedIds: jest.fn().mockResolvedValue([]),
      dismissPush: mockAsyncCommand(),
      onReceive: mockSubscription(),
      onOpen: mockSubscription(),
      setBadgeCount: mockAsyncCommand(),
      dismissAll: mockAsyncCommand(),
      setPollHandler: jest.fn(),
    },
    links: {
      getInitialUrl: jest.fn().mockResolvedValue(null),
      subscribe: mockSubscription(),
      openUrl: mockAsyncCommand(),
      openMap: mockAsyncCommand(),
      openSettings: mockAsyncCommand(),
      shareText: mockAsyncCommand(),
    },
    calendar: { showEventForm: jest.fn().mockResolvedValue("closed") },
    connectivity: {
      subscribe: jest.fn((_serverUrl, listener) => {
        listener({ isOnline: true });
        return () => undefined;
      }),
    },
    runtime: { hasStaleTimeZone: jest.fn(() => false), reloadApp: mockAsyncCommand() },
    hideSplashScreen: jest.fn(),
    ...overrides,
  };
}
