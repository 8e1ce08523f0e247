import type { Theme, ToneColors } from "./themes";

/** WCAG 2 level AA for body text. */
export const MIN_TEXT_CONTRAST = 4.5;

type Channels = [red: number, green: number, blue: number];

function parseHexColor(color: string): Channels {
  const value = Number.parseInt(color.slice(1), 16);
  return [(value >> 16) & 255, (value >> 8) & 255, value & 255];
}

function linearizeChannel(channel: number): number {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

function getLuminance(color: string): number {
  const [red, green, blue] = parseHexColor(color);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** Returns the WCAG contrast ratio, from 1 to 21, of two `#rrggbb` colors. */
export function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function mixColors(base: string, overlay: string, overlayRatio: number): string {
  const overlayChannels = parseHexColor(overlay);
  const hexChannels = parseHexColor(base).map((channel, index) =>
    Math.round(channel + ((overlayChannels[index] ?? 0) - channel) * overlayRatio)
      .toString(16)
      .padStart(2, "0"),
  );
  return `#${hexChannels.join("")}`;
}

/** Derives a tinted background and legible text from any `#rrggbb` color. */
export function deriveToneColors(color: string, theme: Theme): ToneColors {
  const isDark = theme.scheme === "dark";
  const background = mixColors(theme.colors.background, color, isDark ? 0.26 : 0.12);
  let text = isDark ? mixColors(color, "#ffffff", 0.5) : color;
  while (getContrastRatio(text, background) < MIN_TEXT_CONTRAST) {
    text = mixColors(text, isDark ? "#ffffff" : "#000000", 0.1);
  }
  return { text, background, solid: color };
}
