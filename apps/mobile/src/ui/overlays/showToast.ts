import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

export interface ToastOptions {
  message: string;
  tone?: "neutral" | "success" | "danger";
  action?: { label: string; onPress: () => unknown };
}

interface ToastState {
  toast: ToastOptions | null;
  /** A toast with an action that `toast` replaced. It is shown again when `toast` ends. */
  deferredToast: ToastOptions | null;
  /** Increments with every toast. */
  toastId: number;
  /** The measured height of the latest toast, with its margins. */
  height: number;
}

export const useToastStore = create<ToastState>(() => ({
  toast: null,
  deferredToast: null,
  toastId: 0,
  height: 0,
}));

/** The height below the status bar that a sheet or drawer must leave free for the toast. */
export function useToastInset(): number {
  return useToastStore(({ toast, height }) => (toast ? height : 0));
}

/** Shows a toast in place of the current one. Only a toast with an action ends another's action. */
export function showToast(toast: ToastOptions): void {
  useToastStore.setState((state) => {
    const actionToast = state.toast?.action ? state.toast : state.deferredToast;
    return { toast, deferredToast: toast.action ? null : actionToast, toastId: state.toastId + 1 };
  });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  const { deferredToast } = useToastStore.getState();
  if (deferredToast) showToast(deferredToast);
  else clearToasts();
}

export function clearToasts(): void {
  useToastStore.setState({ toast: null, deferredToast: null });
}
