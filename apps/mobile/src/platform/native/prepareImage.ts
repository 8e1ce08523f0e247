import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { getImageOutput, GIF_MIME, IMAGE_QUALITY, limitImageSize } from "../imageRules";
import type { LocalFile, LocalImage } from "../types";

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG, webp: SaveFormat.WEBP };

/** Decoding applies the EXIF orientation, and encoding writes no metadata, location included. */
export async function prepareImage(file: LocalFile): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(file.uri);
  // A decoded photo uses tens of megabytes of native memory, outside the JavaScript heap.
  const nativeObjects: { release: () => void }[] = [context];
  try {
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const originalSize = { width: original.width, height: original.height };
    // Encoding would keep only the first frame.
    if (file.mime === GIF_MIME) return { ...file, ...originalSize, originalSize };

    const resized = await context.resize(limitImageSize(originalSize)).renderAsync();
    nativeObjects.push(resized);
    const { format, name, mime } = getImageOutput(file);
    const { uri, width, height } = await resized.saveAsync({
      format: SAVE_FORMATS[format],
      compress: IMAGE_QUALITY,
    });
    return { uri, name, mime, width, height, originalSize, sizeBytes: new File(uri).size };
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
