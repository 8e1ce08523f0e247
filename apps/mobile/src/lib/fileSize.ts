const UNITS = ["B", "KB", "MB", "GB"] as const;

/** Uses binary multiples, so that the 52,428,800-byte upload limit reads "50 MB". */
export function formatFileSize(sizeBytes: number): string {
  let value = sizeBytes;
  let unitIndex = 0;
  while (Math.round(value) >= 1024 && unitIndex < UNITS.length - 1) {
    value /= 1024;
    unitIndex += 1;
  }
  const fractionDigits = unitIndex >= 2 && value < 100 ? 1 : 0;
  return `${Number(value.toFixed(fractionDigits))} ${UNITS[unitIndex]}`;
}
