import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { persist } from "zustand/middleware";

import { createPersistOptions, type StoredFormat } from "../../lib/storage";

const MAX_ACCOUNT_COUNT = 100;

const DISMISSALS_FORMAT: StoredFormat<{ accountIds: string[] }> = {
  key: "threadwork:dismissedNextSteps",
  version: 1,
  defaultValue: { accountIds: [] },
};

const useDismissalStore = create(
  persist(
    () => DISMISSALS_FORMAT.defaultValue,
    createPersistOptions(AsyncStorage, DISMISSALS_FORMAT),
  ),
);

export function useAreStepsDismissed(accountId: string): boolean {
  return useDismissalStore(({ accountIds }) => accountIds.includes(accountId));
}

export function dismissSteps(accountId: string): void {
  useDismissalStore.setState(({ accountIds }) => ({
    accountIds: [...accountIds, accountId].slice(-MAX_ACCOUNT_COUNT),
  }));
}
