import { createContext, use } from "react";
import { createStore, useStore, type StoreApi } from "zustand";

interface SelectionState {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode, or replaces the selection. */
  selectTasks: (taskIds: string[]) => void;
  toggleTask: (taskId: string) => void;
  endSelection: () => void;
}

export function createSelectionStore(): StoreApi<SelectionState> {
  return createStore<SelectionState>((set) => ({
    selectedIds: null,
    selectTasks: (taskIds) => set({ selectedIds: new Set(taskIds) }),
    toggleTask: (taskId) =>
      set((state) => {
        const selectedIds = new Set(state.selectedIds);
        if (!selectedIds.delete(taskId)) selectedIds.add(taskId);
        return { selectedIds };
      }),
    endSelection: () => set({ selectedIds: null }),
  }));
}

export const SelectionContext = createContext<StoreApi<SelectionState> | null>(null);

export function useSelectionStore(): StoreApi<SelectionState> {
  const store = use(SelectionContext);
  if (!store) throw new Error("useSelectionStore requires a TaskSelection ancestor");
  return store;
}

export function useIsSelecting(): boolean {
  return useStore(useSelectionStore(), ({ selectedIds }) => selectedIds !== null);
}

export function useIsSelected(taskId: string): boolean {
  return useStore(useSelectionStore(), ({ selectedIds }) => selectedIds?.has(taskId) ?? false);
}
