import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";

import { buildLocalFile } from "../../../test/createTestServices";
import { prepareImage } from "./prepareImage";

jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg", PNG: "png", WEBP: "webp" },
  ImageManipulator: { manipulate: jest.fn() },
}));

/** `decodedSize` is the size after the decoder has applied the EXIF orientation. */
function mockManipulator(decodedSize) {
  let size = decodedSize;
  const release = jest.fn();
  const saveAsync = async ({ format }) => {
    const output = new File(Paths.cache, `output.${format}`);
    output.write(format);
    return { uri: output.uri, ...size };
  };
  const context = {
    release,
    renderAsync: jest.fn(async () => ({ ...size, saveAsync, release })),
    resize(newSize) {
      size = newSize;
      return context;
    },
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test("a 4032×3024 photo with EXIF orientation 6 is resized from its upright size", async () => {
  mockManipulator({ width: 3024, height: 4032 });

  const image = await prepareImage(buildLocalFile());

  expect(image).toMatchObject({
    width: 1536,
    height: 2048,
    originalSize: { width: 3024, height: 4032 },
  });
});

test("a HEIC photo is encoded as JPEG with a matching name and type", async () => {
  mockManipulator({ width: 800, height: 600 });

  const image = await prepareImage(buildLocalFile({ name: "IMG_1.HEIC", mime: "image/heic" }));

  expect(image).toMatchObject({ name: "IMG_1.jpg", mime: "image/jpeg" });
  expect(new File(image.uri).textSync()).toBe("jpeg");
});

test("a small JPEG is still encoded again, which drops its location data", async () => {
  mockManipulator({ width: 800, height: 600 });
  const file = buildLocalFile();

  const image = await prepareImage(file);

  expect(image.uri).not.toBe(file.uri);
});

test("a GIF keeps its bytes", async () => {
  mockManipulator({ width: 320, height: 240 });
  const file = buildLocalFile({ name: "demo.gif", mime: "image/gif" });

  await expect(prepareImage(file)).resolves.toMatchObject({ ...file, width: 320, height: 240 });
});

test("native memory is released when decoding fails", async () => {
  const context = mockManipulator({ width: 800, height: 600 });
  context.renderAsync.mockRejectedValue(new Error("Corrupt image"));

  await expect(prepareImage(buildLocalFile())).rejects.toThrow("Corrupt image");

  expect(context.release).toHaveBeenCalled();
});
