import { File, type Directory } from "expo-file-system";

import { sanitizeFileName } from "../fileNames";

/** Returns the file in `directory` for a user-supplied `name`. */
export function resolveFile(directory: Directory, name: string): File {
  // Path joining leaves "[", "]" and "|" unescaped, which java.net.URI rejects on Android.
  return new File(`${directory.uri}/${encodeURIComponent(sanitizeFileName(name))}`);
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
