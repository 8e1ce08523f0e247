import { appendExtension, formatTransfer, splitEditableName } from "./fileText";

test.each([
  [21 / 34, "21 of 34 MB"],
  [0.5 / 34, "512 KB of 34 MB"],
])("progress %d of 34 MB reads %s", (progress, expectedText) => {
  expect(formatTransfer(progress, 34 * 2 ** 20)).toBe(expectedText);
});

test.each([
  ["Plan v3.1", ".pdf", "Plan v3.1.pdf"],
  ["Plan.PDF", ".pdf", "Plan.PDF"],
  ["README", "", "README"],
])("typing %s for a %j file gives %s", (typedName, extension, expectedName) => {
  expect(appendExtension(typedName, extension)).toBe(expectedName);
});

test.each([
  ["Plan v3.1", "application/pdf", ""],
  ["Plan v3.1b", "application/pdf", ""],
  ["Minutes 12.03.2027", "text/plain", ""],
  ["Memo to J.Smith", "application/octet-stream", ""],
  ["Plan v3.1.pdf", "application/pdf", ".pdf"],
  ["Tour.MP4", "video/mp4", ".MP4"],
  ["Clip.3gp", "video/3gpp", ".3gp"],
  ["Logos.7z", "application/x-7z-compressed", ".7z"],
])("a rename of %s (%s) keeps %j", (name, mime, expectedExtension) => {
  expect(splitEditableName({ name, mime }).extension).toBe(expectedExtension);
});
