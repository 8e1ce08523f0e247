import { LIMITS } from "../../../api/generated/limits";
import { formatFileSize } from "../../../lib/fileSize";
import type { LocalFile, LocalImage, Media } from "../../../platform/types";

const PHOTO_MIME = /^image\/(jpeg|png|gif|webp|heic|heif|avif)$/;

/** A file that the app does not upload. `message` is text for the user. */
export class FileValidationError extends Error {}

export function validateFileSize(file: LocalFile, maxBytes: number = LIMITS.fileBytes): LocalFile {
  if (file.sizeBytes <= maxBytes) return file;
  const size = formatFileSize(file.sizeBytes);
  const limit = formatFileSize(maxBytes);
  const roundedSize = size === limit ? `just over ${limit}` : size;
  throw new FileValidationError(`“${file.name}” is ${roundedSize}. The limit is ${limit}.`);
}

/** An undecodable photo is rejected, because its original may hold a location. */
export async function preparePhoto(
  media: Media,
  file: LocalFile,
  maxBytes?: number,
): Promise<LocalFile> {
  const photo = await media.prepareImage(file).catch(() => {
    throw new FileValidationError(`“${file.name}” can't be read as a photo.`);
  });
  return validateFileSize(photo, maxBytes);
}

export interface PreparedDocument {
  original: LocalFile;
  /** Undefined unless `original` is a decodable picture. */
  compressed?: LocalImage;
}

export async function prepareDocument(
  media: Media,
  original: LocalFile,
): Promise<PreparedDocument> {
  if (!PHOTO_MIME.test(original.mime)) return { original };
  return { original, compressed: await media.prepareImage(original).catch(() => undefined) };
}

export function getFileErrorMessage(error: unknown, file: LocalFile): string {
  return error instanceof FileValidationError
    ? error.message
    : `“${file.name}” can't be saved for upload. Check your phone's free space.`;
}
