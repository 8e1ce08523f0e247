import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";

import type { Theme } from "./themes";

export function getNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    dark: scheme === "dark",
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.destructive,
    },
  };
}
