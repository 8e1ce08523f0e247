import { splitExtension } from "./fileNames";
import type { ImageSize } from "./types";

export const MAX_IMAGE_EDGE = 2048;

export const IMAGE_QUALITY = 0.85;
export const GIF_MIME = "image/gif";

export type ImageFormat = "jpeg" | "png" | "webp";

/** Scales `size` down to a long edge of MAX_IMAGE_EDGE, keeping the aspect ratio. */
export function limitImageSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_IMAGE_EDGE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

const OUTPUT_FORMATS: Record<string, ImageFormat> = {
  "image/heic": "jpeg",
  "image/heif": "jpeg",
  "image/jpeg": "jpeg",
  "image/png": "png",
};

/** Only camera formats become JPEG, in which Android encodes transparent pixels as black. */
export function getImageOutput(source: { name: string; mime: string }): {
  format: ImageFormat;
  name: string;
  mime: string;
} {
  const format = OUTPUT_FORMATS[source.mime] ?? "webp";
  const extension = format === "jpeg" ? "jpg" : format;
  return {
    format,
    name: `${splitExtension(source.name).stem}.${extension}`,
    mime: `image/${format}`,
  };
}
