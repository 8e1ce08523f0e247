import { LIMITS } from "../../../api/generated/limits";
import { prepareDocument, preparePhoto } from "./prepareFile";

const COMPRESSED = { uri: "file:///small", name: "IMG_1.jpg", mime: "image/jpeg", sizeBytes: 900 };
const HEIC = { uri: "file:///large", name: "IMG_1.HEIC", mime: "image/heic", sizeBytes: 6e7 };
const VIDEO = { uri: "file:///video", name: "tour.mp4", mime: "video/mp4", sizeBytes: 1 };

const compressingMedia = { prepareImage: async () => COMPRESSED };
const failingMedia = { prepareImage: () => Promise.reject(new Error("undecodable")) };

test.each([0, LIMITS.fileBytes])("a document of %i bytes is unchanged", async (sizeBytes) => {
  const file = { ...VIDEO, sizeBytes };

  expect(await prepareDocument(compressingMedia, file)).toBe(file);
});

test.each([
  [60 * 2 ** 20, "“tour.mp4” is 60 MB. The limit is 50 MB."],
  [LIMITS.fileBytes + 1, "“tour.mp4” is just over 50 MB. The limit is 50 MB."],
])("a document of %i bytes is rejected with its size", async (sizeBytes, expectedMessage) => {
  const preparation = prepareDocument(compressingMedia, { ...VIDEO, sizeBytes });

  await expect(preparation).rejects.toThrow(expectedMessage);
});

test.each([preparePhoto, prepareDocument])(
  "%p compresses before checking the size",
  async (prepare) => {
    expect(await prepare(compressingMedia, HEIC)).toBe(COMPRESSED);
  },
);

test("an undecodable library photo is rejected", async () => {
  await expect(preparePhoto(failingMedia, COMPRESSED)).rejects.toThrow("can't be read as a photo");
});

test("an undecodable document is unchanged", async () => {
  expect(await prepareDocument(failingMedia, COMPRESSED)).toBe(COMPRESSED);
});
