import { getImageOutput, limitImageSize } from "./imageRules";

describe("limitImageSize", () => {
  test.each([
    ["scales a landscape image", [4032, 3024], [2048, 1536]],
    ["scales a portrait image", [3024, 4032], [1536, 2048]],
    ["keeps an image at the limit", [2048, 2048], [2048, 2048]],
    ["never enlarges", [640, 480], [640, 480]],
    ["keeps at least one pixel", [20000, 2], [2048, 1]],
  ])("%s", (_name, [width, height], expected) => {
    expect(limitImageSize({ width, height })).toEqual({ width: expected[0], height: expected[1] });
  });
});

describe("getImageOutput", () => {
  test.each([
    ["IMG_1.HEIC", "image/heic", "IMG_1.jpg", "image/jpeg"],
    ["plan.v2.jpeg", "image/jpeg", "plan.v2.jpg", "image/jpeg"],
    ["scan", "image/tiff", "scan.webp", "image/webp"],
    ["logo.avif", "image/avif", "logo.webp", "image/webp"],
    ["Plan v3.1", "image/png", "Plan v3.1.png", "image/png"],
    ["logo.PNG", "image/png", "logo.png", "image/png"],
    ["sticker.webp", "image/webp", "sticker.webp", "image/webp"],
  ])("%s (%s) becomes %s (%s)", (name, mime, expectedName, expectedMime) => {
    expect(getImageOutput({ name, mime })).toMatchObject({
      name: expectedName,
      mime: expectedMime,
    });
  });
});
