import { File } from "expo-file-system";
import { Image } from "expo-image";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { buildLocalFile } from "../../../test/createTestServices";
import { downloads } from "./downloads";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-image", () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const download = jest.fn();

beforeEach(() => {
  download.mockImplementation(async (_url, destination) => destination.write("content"));
  jest.spyOn(File, "createDownloadTask").mockImplementation((...taskArguments) => ({
    downloadAsync: () => download(...taskArguments),
  }));
});

function buildRequest(overrides = {}) {
  return {
    userId: "user-1",
    sessionId: "session-1",
    fileId: "file-1",
    url: "https://threadwork.test/files/file-1",
    token: "secret",
    name: "report.pdf",
    mime: "application/pdf",
    ...overrides,
  };
}

afterEach(() => downloads.clearAllCaches());

test("a download sends the bearer header", async () => {
  await downloads.downloadFile(buildRequest());

  expect(download.mock.lastCall[2].headers).toEqual({ Authorization: "Bearer secret" });
});

test.each([
  ["Отчёт 100%.pdf", "Отчёт 100%.pdf"],
  ["a%20b #1?.pdf", "a%20b #1?.pdf"],
  ["Q1/Q2.pdf", "Q1_Q2.pdf"],
])("%s is stored as %s", async (name, expectedName) => {
  const { uri } = await downloads.downloadFile(buildRequest({ name }));

  expect(new File(uri)).toMatchObject({ name: expectedName, exists: true });
});

test("the URI escapes the characters that java.net.URI rejects", async () => {
  const { uri } = await downloads.downloadFile(buildRequest({ name: "[a|b^c].pdf" }));

  expect(uri).toMatch(/\/%5Ba%7Cb%5Ec%5D\.pdf$/);
});

test("a repeated request is served from the cache", async () => {
  await downloads.downloadFile(buildRequest());
  await downloads.downloadFile(buildRequest());

  expect(download).toHaveBeenCalledTimes(1);
});

test.each(["userId", "fileId"])("a request with another %s is downloaded again", async (key) => {
  await downloads.downloadFile(buildRequest());
  await downloads.downloadFile(buildRequest({ [key]: "other" }));

  expect(download).toHaveBeenCalledTimes(2);
});

test("an export is downloaded again, and replaces the previous one", async () => {
  const previous = await downloads.downloadExport(buildRequest({ name: "Monday.zip" }));

  const latest = await downloads.downloadExport(buildRequest({ name: "Tuesday.zip" }));

  expect([previous, latest].map(({ uri }) => new File(uri).exists)).toEqual([false, true]);
});

test.each(["server returned HTTP 429", "HTTP 429"])(
  "an export that fails with “%s” rejects with that status",
  async (reason) => {
    download.mockRejectedValueOnce(new Error(`Unable to download a file: ${reason}`));

    await expect(downloads.downloadExport(buildRequest())).rejects.toMatchObject({ status: 429 });
  },
);

test("an interrupted download leaves no file", async () => {
  download.mockImplementationOnce(async (_url, destination) => {
    destination.write("partial");
    throw new Error("Connection reset");
  });

  await expect(downloads.downloadFile(buildRequest())).rejects.toThrow("Connection reset");

  expect(download.mock.lastCall[1].parentDirectory.list()).toEqual([]);
});

test("an aborted download leaves no file, even if its task never settles", async () => {
  const controller = new AbortController();
  download.mockImplementationOnce((_url, destination) => {
    destination.write("partial");
    return new Promise(() => {});
  });
  const result = downloads.downloadFile(buildRequest({ signal: controller.signal }));

  controller.abort();

  await expect(result).rejects.toThrow("aborted");
  expect(download.mock.lastCall[1].parentDirectory.list()).toEqual([]);
});

test("clearSessionCache removes only that session's downloads", async () => {
  const removedFile = await downloads.downloadFile(buildRequest());
  const keptFile = await downloads.downloadFile(buildRequest({ sessionId: "session-2" }));

  await downloads.clearSessionCache({ userId: "user-1", sessionId: "session-1" });

  expect(new File(removedFile.uri).exists).toBe(false);
  expect(new File(keptFile.uri).exists).toBe(true);
});

test("clearSessionCache clears the image caches", async () => {
  await downloads.clearSessionCache({ userId: "user-1", sessionId: "session-1" });

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test("shareFile passes the type to the share sheet", async () => {
  const file = buildLocalFile({ name: "report.pdf", mime: "application/pdf" });

  await downloads.shareFile(file);

  expect(shareAsync).toHaveBeenCalledWith(file.uri, {
    mimeType: "application/pdf",
    dialogTitle: "report.pdf",
  });
});

test("only Android has a viewer apart from the share sheet", () => {
  expect(downloads.viewFile !== undefined).toBe(Platform.OS === "android");
});

if (Platform.OS === "android") {
  describe("viewFile", () => {
    test("grants the viewer read access to the content URI", async () => {
      const file = await downloads.downloadFile(buildRequest());
      jest.spyOn(File.prototype, "contentUri", "get").mockReturnValueOnce("content://report");
      startActivityAsync.mockResolvedValue({ resultCode: 0 });

      await downloads.viewFile(file);

      expect(startActivityAsync).toHaveBeenCalledWith("android.intent.action.VIEW", {
        data: "content://report",
        type: "application/pdf",
        flags: 1,
      });
    });

    test.each([
      ["no app opens the type", "ERR_UNEXPECTED", 1],
      ["the viewer is already open", "E_ACTIVITY_ALREADY_STARTED", 0],
    ])("when %s (%s), shows the share sheet %i times", async (_name, code, expectedCount) => {
      const file = await downloads.downloadFile(buildRequest());
      startActivityAsync.mockRejectedValue(Object.assign(new Error("Rejected"), { code }));

      await downloads.viewFile(file);

      expect(shareAsync).toHaveBeenCalledTimes(expectedCount);
    });
  });
}
