import type { Page } from "@playwright/test";

import type { UploadFile } from "./ApiClient";

/** A JPEG APP1 segment whose only EXIF tag is Orientation = 6: rotate 90° clockwise. */
const ORIENTATION_6_SEGMENT = Buffer.from(
  "ffe10022457869660000" + "4d4d002a00000008" + "0001" + "011200030000000100060000" + "00000000",
  "hex",
);

function decodeDataUrl(dataUrl: string): Buffer {
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(",") + 1), "base64");
}

/** A JPEG, encoded by the browser, whose left half is red and right half is blue. */
export async function createPhoto(
  page: Page,
  name: string,
  size = { width: 400, height: 300 },
): Promise<UploadFile> {
  const dataUrl = await page.evaluate(({ width, height }) => {
    const canvas = Object.assign(document.createElement("canvas"), { width, height });
    const context = canvas.getContext("2d");
    if (!context) throw new Error("The canvas has no 2d context");
    context.fillStyle = "#0000ff";
    context.fillRect(0, 0, width, height);
    context.fillStyle = "#ff0000";
    context.fillRect(0, 0, width / 2, height);
    return canvas.toDataURL("image/jpeg");
  }, size);
  return { name, mimeType: "image/jpeg", buffer: decodeDataUrl(dataUrl) };
}

/** A PNG of a black ring on transparent pixels. */
export async function createTransparentImage(page: Page, name: string): Promise<UploadFile> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 400, height: 400 });
    const context = canvas.getContext("2d");
    if (!context) throw new Error("The canvas has no 2d context");
    context.lineWidth = 30;
    context.arc(200, 200, 160, 0, 2 * Math.PI);
    context.stroke();
    return canvas.toDataURL("image/png");
  });
  return { name, mimeType: "image/png", buffer: decodeDataUrl(dataUrl) };
}

/** Adds EXIF orientation 6 to `photo`: it is displayed rotated 90° clockwise. */
export function addOrientation6(photo: UploadFile): UploadFile {
  const { buffer } = photo;
  const segments = [buffer.subarray(0, 2), ORIENTATION_6_SEGMENT, buffer.subarray(2)];
  return { ...photo, buffer: Buffer.concat(segments) };
}

/** The size of a JPEG, and whether its top right corner is red. */
export function inspectPhoto(page: Page, buffer: Buffer) {
  return page.evaluate(async (base64) => {
    const response = await fetch(`data:image/jpeg;base64,${base64}`);
    const bitmap = await createImageBitmap(await response.blob());
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext("2d");
    context?.drawImage(bitmap, 0, 0);
    const red = context?.getImageData(width - 1, 0, 1, 1).data[0] ?? 0;
    return { width, height, isTopRightRed: red > 200 };
  }, buffer.toString("base64"));
}
