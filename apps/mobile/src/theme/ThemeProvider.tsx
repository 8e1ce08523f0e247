import { createContext, useContext, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { useAppearanceStore } from "./appearanceStore";
import { darkTheme, lightTheme, type Theme } from "./themes";

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }: { children: ReactNode }) {
  const appearance = useAppearanceStore((state) => state.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === "system" ? systemScheme : appearance;
  return <ThemeContext value={scheme === "dark" ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
