import { Appearance } from "react-native";

import { useAppearanceStore, type AppearancePreference } from "./appearanceStore";

function applyAppearance({ appearance }: { appearance: AppearancePreference }): void {
  Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
}

/** Makes native pickers and keyboards follow the app's appearance. Returns the unsubscriber. */
export function syncNativeColorScheme(): () => void {
  applyAppearance(useAppearanceStore.getState());
  return useAppearanceStore.subscribe(applyAppearance);
}
