import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

export interface ToastOptions {
  message: string;
  tone?: "neutral" | "success" | "danger";
  action?: { label: string; onPress: () => unknown };
}

export const useToastStore = create<{ toast: ToastOptions | null }>(() => ({ toast: null }));

/** Shows a toast in place of the current one. */
export function showToast(toast: ToastOptions): void {
  useToastStore.setState({ toast: { ...toast } });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
