import { formatFileSize } from "../../lib/fileSize";
import { DEFAULT_MIME, splitExtension } from "../../platform/fileNames";

/** "21 of 34 MB", or "300 KB of 34 MB" when the units differ. `progress` is from 0 to 1. */
export function formatTransfer(progress: number, sizeBytes: number): string {
  const total = formatFileSize(sizeBytes);
  const transferred = formatFileSize(Math.round(progress * sizeBytes));
  const [amount, unit] = transferred.split(" ");
  return `${total.endsWith(` ${unit}`) ? amount : transferred} of ${total}`;
}

/** "PDF · 412 KB". */
export function formatTypeAndSize({ name, sizeBytes }: { name: string; sizeBytes: number }) {
  const type = splitExtension(name).extension.slice(1).toUpperCase() || "File";
  return `${type} · ${formatFileSize(sizeBytes)}`;
}

/** The name of a file of unknown type is editable whole: its ending may be part of a phrase. */
export function splitEditableName({ name, mime }: { name: string; mime: string }) {
  return mime === DEFAULT_MIME ? { stem: name, extension: "" } : splitExtension(name);
}

/** The OS picks an app by the extension, so a rename keeps it whether or not it is typed. */
export function appendExtension(typedName: string, extension: string): string {
  const hasExtension = typedName.toLowerCase().endsWith(extension.toLowerCase());
  return hasExtension ? typedName : typedName + extension;
}
