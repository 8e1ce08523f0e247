import { splitExtension } from "./fileNames";

const MAX_IMAGE_EDGE = 2048;

export const IMAGE_QUALITY = 0.85;
export const GIF_MIME = "image/gif";

export type ImageFormat = "jpeg" | "png" | "webp";

export interface ImageSize {
  width: number;
  height: number;
}

/** Scales `size` down to a long edge of MAX_IMAGE_EDGE, keeping the aspect ratio. */
export function limitImageSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_IMAGE_EDGE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

const FORMATS_WITH_TRANSPARENCY: Record<string, ImageFormat> = {
  "image/png": "png",
  "image/webp": "webp",
};

/** Formats with transparency are kept; every other format, HEIC included, becomes JPEG. */
export function getImageOutput(source: { name: string; mime: string }): {
  format: ImageFormat;
  name: string;
  mime: string;
} {
  const format = FORMATS_WITH_TRANSPARENCY[source.mime] ?? "jpeg";
  const extension = format === "jpeg" ? "jpg" : format;
  return {
    format,
    name: `${splitExtension(source.name).stem}.${extension}`,
    mime: `image/${format}`,
  };
}
