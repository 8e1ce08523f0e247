import type { ReactNode } from "react";

export function UploadsProvider({ children }: { children: ReactNode }) {
  return children;
}

/** The uploads that signing out would lose. */
export function useUnsentUploads(): { count: number; discardAll: () => Promise<void> } {
  return { count: 0, discardAll: async () => {} };
}
