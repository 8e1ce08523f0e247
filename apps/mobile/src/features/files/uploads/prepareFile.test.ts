import { LIMITS } from "../../../api/generated/limits";
import { prepareDocument, preparePhoto, validateFileSize } from "./prepareFile";

const COMPRESSED = { uri: "file:///small", name: "IMG_1.jpg", mime: "image/jpeg", sizeBytes: 900 };
const HEIC = { uri: "file:///large", name: "IMG_1.HEIC", mime: "image/heic", sizeBytes: 6e7 };
const VIDEO = { uri: "file:///video", name: "tour.mp4", mime: "video/mp4", sizeBytes: 1 };

const compressingMedia = { prepareImage: async () => COMPRESSED };
const failingMedia = { prepareImage: () => Promise.reject(new Error("undecodable")) };

test.each([0, LIMITS.fileBytes])("a file of %i bytes is accepted", (sizeBytes) => {
  const file = { ...VIDEO, sizeBytes };

  expect(validateFileSize(file)).toBe(file);
});

test.each([
  [60 * 2 ** 20, "“tour.mp4” is 60 MB. The limit is 50 MB."],
  [LIMITS.fileBytes + 1, "“tour.mp4” is just over 50 MB. The limit is 50 MB."],
])("a file of %i bytes is rejected with its size", (sizeBytes, expectedMessage) => {
  expect(() => validateFileSize({ ...VIDEO, sizeBytes })).toThrow(expectedMessage);
});

test("a library photo is compressed before its size is checked", async () => {
  expect(await preparePhoto(compressingMedia, HEIC)).toBe(COMPRESSED);
});

test("an undecodable library photo is rejected", async () => {
  await expect(preparePhoto(failingMedia, COMPRESSED)).rejects.toThrow("can't be read as a photo");
});

test("a document that is no picture has no compressed version", async () => {
  expect(await prepareDocument(compressingMedia, VIDEO)).toEqual({ original: VIDEO });
});

test("an undecodable document has no compressed version", async () => {
  expect(await prepareDocument(failingMedia, HEIC)).toEqual({ original: HEIC });
});
