import { appendExtension, formatTransfer } from "./fileText";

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
