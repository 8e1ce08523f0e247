import { format } from "date-fns/format";

export const DEFAULT_MIME = "application/octet-stream";

const MAX_FILE_NAME_BYTES = 255;
// Starts with a letter, or resembles "7z" and "3gp". The end of a version or a date is no extension.
const EXTENSION_PATTERN = /\.([a-z][a-z0-9]{0,15}|7z|3[a-z][a-z0-9])$/i;
// Path separators, control characters, and the quote that would end a multipart header value.
const RESERVED_CHARACTERS = /[/\\"\p{Cc}]/gu;

/** `extension` includes its dot, and is empty if `name` has none. */
export function splitExtension(name: string): { stem: string; extension: string } {
  const index = name.search(EXTENSION_PATTERN);
  return index > 0
    ? { stem: name.slice(0, index), extension: name.slice(index) }
    : { stem: name, extension: "" };
}

/** Returns `name` as one path segment that iOS and Android accept, with its extension intact. */
export function sanitizeFileName(name: string): string {
  if (/^\.{0,2}$/.test(name)) return "file";
  const { stem, extension } = splitExtension(name.replace(RESERVED_CHARACTERS, "_"));
  const characters = [...stem];
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join("") + extension).length > MAX_FILE_NAME_BYTES) {
    characters.pop();
  }
  return characters.join("") + extension;
}

export function createPhotoName(date: Date): string {
  return `Photo ${format(date, "yyyy-MM-dd HH.mm.ss")}.jpg`;
}
