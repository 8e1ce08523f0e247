import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type AppearancePreference = "system" | "light" | "dark";

/** A device setting: it survives sign-out. */
export const useAppearanceStore = create<{ appearance: AppearancePreference }>()(
  persist((): { appearance: AppearancePreference } => ({ appearance: "system" }), {
    name: "appearance",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setAppearance(appearance: AppearancePreference): void {
  useAppearanceStore.setState({ appearance });
}
