import { formatFileSize } from "./fileSize";

test.each([
  [0, "0 B"],
  [421_888, "412 KB"],
  [1_048_575, "1 MB"],
  [1_572_864, "1.5 MB"],
  [52_428_800, "50 MB"],
])("%d bytes read %s", (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
