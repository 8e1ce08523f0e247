import fc from "fast-check";

import { deriveToneColors, getContrastRatio, MIN_TEXT_CONTRAST } from "./contrast";
import { AVATAR_COLORS } from "./palettes";
import { darkTheme, lightTheme } from "./themes";

const TEXT_ROLES = [
  "text",
  "secondary",
  "muted",
  "accent",
  "success",
  "warning",
  "danger",
  "event",
];
const BACKGROUND_ROLES = ["background", "raised", "fill", "surface"];
const COLOR_PAIRS = [
  ...TEXT_ROLES.flatMap((text) => BACKGROUND_ROLES.map((background) => [text, background])),
  ["onHeader", "header"],
  ["onHeaderMuted", "headerFill"],
  ["onPrimary", "primary"],
  ["onPrimary", "destructive"],
  ["onHeader", "toast"],
  ["toastAction", "toast"],
];

test.each([
  ["#000000", "#ffffff", 21],
  ["#ffffff", "#767676", 4.54],
])("the contrast ratio of %s and %s is %d", (first, second, expected) => {
  expect(getContrastRatio(first, second)).toBeCloseTo(expected, 2);
});

test.each(AVATAR_COLORS)("white initials are legible on %s", (color) => {
  expect(getContrastRatio("#ffffff", color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

describe.each([lightTheme, darkTheme])("$scheme theme", (theme) => {
  test.each(COLOR_PAIRS)("%s is legible on %s", (text, background) => {
    const ratio = getContrastRatio(theme.colors[text], theme.colors[background]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(theme.tones))("the %s tone is legible", (_name, tone) => {
    expect(getContrastRatio(tone.text, tone.background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test("a tone derived from any color is legible", () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 0xffffff }), (value) => {
        const tone = deriveToneColors(`#${value.toString(16).padStart(6, "0")}`, theme);

        expect(getContrastRatio(tone.text, tone.background)).toBeGreaterThanOrEqual(
          MIN_TEXT_CONTRAST,
        );
      }),
      { seed: 1 },
    );
  });
});
