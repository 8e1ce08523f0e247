import { StyleSheet } from "react-native";

import { useTheme } from "./ThemeProvider";
import type { Theme } from "./themes";

/** Returns a hook for themed styles. `factory` runs once per theme, not once per component. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  factory: (theme: Theme) => Styles,
): () => Styles {
  const cache = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = cache.get(theme) ?? StyleSheet.create(factory(theme));
    cache.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
