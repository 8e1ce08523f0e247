import { Dimensions } from "react-native";

/**
 * react-native-web always reports a `fontScale` of 1. From the next resize on, this reports the
 * root element's `data-font-scale`, which the large-text screenshots set. Call it before the first
 * render, so that its listener runs before those of `useWindowDimensions`.
 */
export function emulateFontScale(): void {
  Dimensions.addEventListener("change", ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
