import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { persist } from "zustand/middleware";

import { createPersistOptions, type StoredFormat } from "../../lib/storage";
import type { CalendarMode } from "./periods";

const CALENDAR_MODE_FORMAT: StoredFormat<{ mode: CalendarMode }> = {
  key: "threadwork:calendarMode",
  version: 1,
  defaultValue: { mode: "month" },
};

/** The mode that the user last chose, in which every calendar opens. A device setting. */
export const useCalendarModeStore = create(
  persist(
    () => CALENDAR_MODE_FORMAT.defaultValue,
    createPersistOptions(AsyncStorage, CALENDAR_MODE_FORMAT),
  ),
);
