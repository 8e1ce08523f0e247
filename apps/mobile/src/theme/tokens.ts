import type { TextStyle } from "react-native";

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, gutter: 16 } as const;

export const radius = {
  tag: 6,
  input: 8,
  button: 10,
  card: 12,
  sheet: 16,
  composer: 24,
  full: 999,
} as const;

export const typography = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: "700" },
  title: { fontSize: 22, lineHeight: 28, fontWeight: "700" },
  header: { fontSize: 17, lineHeight: 22, fontWeight: "700" },
  row: { fontSize: 16, lineHeight: 21, fontWeight: "400" },
  body: { fontSize: 15, lineHeight: 21, fontWeight: "400" },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "400" },
} as const satisfies Record<string, TextStyle>;

export const fontWeights = { regular: "400", medium: "500", semibold: "600", bold: "700" } as const;

export const MIN_TOUCH_SIZE = 44;

/** Font scale cap for text in bars and badges, which cannot wrap or scroll. */
export const COMPACT_FONT_SCALE = 1.4;
