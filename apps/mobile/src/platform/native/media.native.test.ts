import { Camera } from "expo-camera";
import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { Platform } from "react-native";

import { media } from "./media";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const CANCELLED = { canceled: true, assets: null };

describe("pickDocuments", () => {
  test("keeps the name, type and size", async () => {
    getDocumentAsync.mockResolvedValue({
      assets: [{ uri: "file:///a", name: "Отчёт 100%.pdf", mimeType: "application/pdf", size: 9 }],
    });

    await expect(media.pickDocuments()).resolves.toEqual([
      { uri: "file:///a", name: "Отчёт 100%.pdf", mime: "application/pdf", sizeBytes: 9 },
    ]);
  });

  test("offers one file of any type when isMultiple is false", async () => {
    getDocumentAsync.mockResolvedValue(CANCELLED);

    await media.pickDocuments({ isMultiple: false });

    const { multiple, type } = getDocumentAsync.mock.lastCall[0];
    expect({ multiple, type }).toEqual({ multiple: false, type: undefined });
  });

  test("makes no cache copy on Android", async () => {
    getDocumentAsync.mockResolvedValue(CANCELLED);

    await media.pickDocuments();

    expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(
      Platform.select({ android: false, ios: true }),
    );
  });

  test("treats an unknown type as binary", async () => {
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: "file:///a", name: "data", size: 0 }] });

    const [file] = await media.pickDocuments();

    expect(file.mime).toBe("application/octet-stream");
  });

  test("resolves to no files on cancellation", async () => {
    getDocumentAsync.mockResolvedValue(CANCELLED);

    await expect(media.pickDocuments()).resolves.toEqual([]);
  });
});

describe("pickPhotos", () => {
  test("keeps the name, type and size", async () => {
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: "file:///a", fileName: "IMG_1.HEIC", mimeType: "image/heic", fileSize: 9 }],
    });

    await expect(media.pickPhotos({ limit: 10 })).resolves.toEqual([
      { uri: "file:///a", name: "IMG_1.HEIC", mime: "image/heic", sizeBytes: 9 },
    ]);
  });

  test("names a photo whose name is withheld", async () => {
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: "file:///a", fileName: null, fileSize: 9 }],
    });

    const files = await media.pickPhotos({ limit: 1 });

    expect(files[0].name).toMatch(/^Photo .+\.jpg$/);
  });

  test("resolves to no files on cancellation", async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED);

    await expect(media.pickPhotos({ limit: 10 })).resolves.toEqual([]);
  });

  test("requests no access to the library", async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED);

    await media.pickPhotos({ limit: 10 });

    expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });
});

test.each([
  [true, "granted"],
  [false, "denied"],
])("requestCameraPermission maps granted=%s to %s", async (granted, expected) => {
  jest.spyOn(Camera, "requestCameraPermissionsAsync").mockResolvedValue({ granted });

  await expect(media.requestCameraPermission()).resolves.toBe(expected);
});
