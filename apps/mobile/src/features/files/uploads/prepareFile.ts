import { LIMITS } from "../../../api/generated/limits";
import { formatFileSize } from "../../../lib/fileSize";
import type { LocalFile, Media } from "../../../platform/types";

const PHOTO_MIME = /^image\/(jpeg|png|gif|webp|heic|heif|avif)$/;

/** A file that the app does not upload. `message` is text for the user. */
export class FileValidationError extends Error {}

function validateFileSize(file: LocalFile, maxBytes: number): LocalFile {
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
  maxBytes: number = LIMITS.fileBytes,
): Promise<LocalFile> {
  const photo = await media.prepareImage(file).catch(() => {
    throw new FileValidationError(`“${file.name}” can't be read as a photo.`);
  });
  return validateFileSize(photo, maxBytes);
}

/** Compresses a document that is a photo. Any other, or an undecodable one, is unchanged. */
export async function prepareDocument(media: Media, file: LocalFile): Promise<LocalFile> {
  const document = PHOTO_MIME.test(file.mime)
    ? await media.prepareImage(file).catch(() => file)
    : file;
  return validateFileSize(document, LIMITS.fileBytes);
}

export function getFileErrorMessage(error: unknown, file: LocalFile): string {
  return error instanceof FileValidationError
    ? error.message
    : `“${file.name}” can't be saved for upload. Check your phone's free space.`;
}
