import { radius, spacing, typography } from "./tokens";

export type Tone = "neutral" | "accent" | "success" | "warning" | "danger" | "event";

export interface ToneColors {
  text: string;
  background: string;
  /** For dots, stripes and bars. Not guaranteed to contrast enough for text. */
  solid: string;
}

const lightColors = {
  background: "#ffffff",
  raised: "#f9fafb",
  fill: "#f3f4f6",
  /** Cards on a `fill` background, and sheets. */
  surface: "#ffffff",
  text: "#111827",
  secondary: "#374151",
  muted: "#5f6775",
  border: "#e5e7eb",
  /** Outlines of buttons and inputs. */
  borderStrong: "#c9ced6",
  header: "#111827",
  headerFill: "#3d4350",
  onHeader: "#ffffff",
  onHeaderMuted: "#d1d5db",
  primary: "#1264a3",
  destructive: "#b91c1c",
  onPrimary: "#ffffff",
  accent: "#1264a3",
  selected: "#e8f1f9",
  success: "#00694d",
  warning: "#92400e",
  danger: "#b91c1c",
  event: "#6d28d9",
  pressed: "rgba(17, 24, 39, 0.06)",
  backdrop: "rgba(0, 0, 0, 0.45)",
  /** Behind transparent pixels. Light in both themes, because most such images are dark ink. */
  imageBackdrop: "#d9d9d9",
  toast: "#1f2937",
  toastAction: "#93cbf7",
};

export type ThemeColors = typeof lightColors;
export type ColorRole = keyof ThemeColors;

const darkColors: ThemeColors = {
  background: "#1a1d21",
  raised: "#222529",
  fill: "#2c2f33",
  surface: "#222529",
  text: "#e5e7eb",
  secondary: "#d1d5db",
  muted: "#9ca3af",
  border: "#34383e",
  borderStrong: "#565c66",
  header: "#0d0f12",
  headerFill: "#34373b",
  onHeader: "#ffffff",
  onHeaderMuted: "#d1d5db",
  primary: "#1264a3",
  destructive: "#b91c1c",
  onPrimary: "#ffffff",
  accent: "#6cb4ee",
  selected: "#1e3a5f",
  success: "#6ee7b7",
  warning: "#fcd34d",
  danger: "#fca5a5",
  event: "#c4b5fd",
  pressed: "rgba(255, 255, 255, 0.08)",
  backdrop: "rgba(0, 0, 0, 0.6)",
  imageBackdrop: lightColors.imageBackdrop,
  toast: "#3a3f47",
  toastAction: "#93cbf7",
};

export interface Theme {
  scheme: "light" | "dark";
  colors: ThemeColors;
  tones: Record<Tone, ToneColors>;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string; lifted: string };
  spacing: typeof spacing;
  radius: typeof radius;
  typography: typeof typography;
}

export const lightTheme: Theme = {
  scheme: "light",
  colors: lightColors,
  tones: {
    neutral: { text: lightColors.secondary, background: lightColors.fill, solid: "#6b7280" },
    accent: { text: lightColors.accent, background: lightColors.selected, solid: "#1264a3" },
    success: { text: lightColors.success, background: "#dcf5ea", solid: "#059669" },
    warning: { text: lightColors.warning, background: "#fef3c7", solid: "#d97706" },
    danger: { text: lightColors.danger, background: "#fef2f2", solid: "#dc2626" },
    event: { text: lightColors.event, background: "#f1ebfe", solid: "#7c3aed" },
  },
  shadows: {
    card: "0 1px 2px rgba(17, 24, 39, 0.12)",
    floating: "0 4px 12px rgba(17, 24, 39, 0.22)",
    lifted: "0 12px 28px rgba(17, 24, 39, 0.24)",
  },
  spacing,
  radius,
  typography,
};

export const darkTheme: Theme = {
  ...lightTheme,
  scheme: "dark",
  colors: darkColors,
  tones: {
    neutral: { text: darkColors.secondary, background: darkColors.fill, solid: "#9ca3af" },
    accent: { text: darkColors.accent, background: darkColors.selected, solid: "#3d94d9" },
    success: { text: darkColors.success, background: "#0b3a2c", solid: "#059669" },
    warning: { text: darkColors.warning, background: "#42300a", solid: "#d97706" },
    danger: { text: darkColors.danger, background: "#450a0a", solid: "#ef4444" },
    event: { text: darkColors.event, background: "#32235c", solid: "#8b5cf6" },
  },
  shadows: {
    card: "0 1px 2px rgba(0, 0, 0, 0.4)",
    floating: "0 4px 12px rgba(0, 0, 0, 0.5)",
    lifted: "0 12px 28px rgba(0, 0, 0, 0.6)",
  },
};
