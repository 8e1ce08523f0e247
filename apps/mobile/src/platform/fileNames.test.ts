import { setTimeZone } from "../../test/setTimeZone";
import { createPhotoName, sanitizeFileName } from "./fileNames";

describe("sanitizeFileName", () => {
  test.each(["Отчёт 100%.pdf", "计划 #2?.docx", "notes [final].txt", ".env"])(
    "keeps %s",
    (name) => {
      expect(sanitizeFileName(name)).toBe(name);
    },
  );

  test.each([
    ["Q1/Q2.pdf", "Q1_Q2.pdf"],
    ["..\\notes.txt", ".._notes.txt"],
    ['27" screen.png', "27_ screen.png"],
    ["two\nlines.txt", "two_lines.txt"],
    ["..", "file"],
    ["", "file"],
  ])("turns %j into %j", (name, expected) => {
    expect(sanitizeFileName(name)).toBe(expected);
  });

  test("truncates to 255 bytes at a character boundary, keeping the extension", () => {
    expect(sanitizeFileName(`${"😀".repeat(100)}.pdf`)).toBe(`${"😀".repeat(62)}.pdf`);
  });
});

describe("createPhotoName", () => {
  test.each([
    ["America/Los_Angeles", "Photo 2027-03-12 23.30.00.jpg"],
    ["Pacific/Auckland", "Photo 2027-03-13 20.30.00.jpg"],
  ])("uses the local time in %s", (timeZone, expected) => {
    setTimeZone(timeZone);

    expect(createPhotoName(new Date("2027-03-13T07:30:00Z"))).toBe(expected);
  });
});
