import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { persist } from "zustand/middleware";

import { createPersistOptions, type StoredFormat } from "../lib/storage";

export type AppearancePreference = "system" | "light" | "dark";

const APPEARANCE_FORMAT: StoredFormat<{ appearance: AppearancePreference }> = {
  key: "appearance",
  version: 0,
  defaultValue: { appearance: "system" },
};

/** A device setting: it survives sign-out. */
export const useAppearanceStore = create(
  persist(
    () => APPEARANCE_FORMAT.defaultValue,
    createPersistOptions(AsyncStorage, APPEARANCE_FORMAT),
  ),
);

export function setAppearance(appearance: AppearancePreference): void {
  useAppearanceStore.setState({ appearance });
}
