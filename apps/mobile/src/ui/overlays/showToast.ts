import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

export interface ToastOptions {
  message: string;
  tone?: "neutral" | "success" | "danger";
  action?: { label: string; onPress: () => unknown };
}

interface ToastState {
  toast: ToastOptions | null;
  /** Increments with every toast. */
  toastId: number;
  /** The measured height of the latest toast, with its margins. */
  height: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, toastId: 0, height: 0 }));

/** The height below the status bar that a sheet or drawer must leave free for the toast. */
export function useToastInset(): number {
  return useToastStore(({ toast, height }) => (toast ? height : 0));
}

/** Shows a toast in place of the current one. */
export function showToast(toast: ToastOptions): void {
  useToastStore.setState(({ toastId }) => ({ toast, toastId: toastId + 1 }));
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
