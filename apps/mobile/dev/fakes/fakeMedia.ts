import {
  getImageOutput,
  GIF_MIME,
  IMAGE_QUALITY,
  limitImageSize,
} from "../../src/platform/imageRules";
import type { LocalFile, LocalImage, Media } from "../../src/platform/types";
import { createCanvasContext, readBlob, toLocalFile } from "./blobs";
import { requestFakePermission } from "./fakePermissions";

function chooseFiles(options: { accept: string; multiple: boolean }): Promise<LocalFile[]> {
  const input = Object.assign(document.createElement("input"), options);
  input.type = "file";
  input.hidden = true;
  document.body.append(input);
  return new Promise((resolve) => {
    function resolveSelection(): void {
      resolve(Array.from(input.files ?? [], (file) => toLocalFile(file, file.name)));
      input.remove();
    }
    input.addEventListener("change", resolveSelection);
    input.addEventListener("cancel", resolveSelection);
    input.click();
  });
}

async function prepareImage(file: LocalFile): Promise<LocalImage> {
  const bitmap = await createImageBitmap(await readBlob(file));
  const originalSize = { width: bitmap.width, height: bitmap.height };
  if (file.mime === GIF_MIME) return { ...file, ...originalSize, originalSize };

  const { width, height } = limitImageSize(bitmap);
  const { name, mime } = getImageOutput(file);
  const context = createCanvasContext(width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  const blob = await context.canvas.convertToBlob({ type: mime, quality: IMAGE_QUALITY });
  return { ...toLocalFile(blob, name), width, height, originalSize };
}

export const fakeMedia: Media = {
  pickDocuments: ({ isMultiple = true } = {}) => chooseFiles({ accept: "", multiple: isMultiple }),
  async pickPhotos({ limit }) {
    const files = await chooseFiles({ accept: "image/*", multiple: limit > 1 });
    return files.slice(0, limit);
  },
  requestCameraPermission: async () => requestFakePermission("camera"),
  prepareImage,
};
