import { useOverlayStore } from "../../../ui/overlays/overlayStore";

export const QUICK_ADD_LABEL = "New task";

export function isQuickAddOpen(): boolean {
  const { overlays } = useOverlayStore.getState();
  return overlays.some(({ label, isClosing }) => label === QUICK_ADD_LABEL && !isClosing);
}

/** False while a picker covers the sheet. */
export function useIsQuickAddTopmost(): boolean {
  return useOverlayStore(({ overlays }) => overlays.at(-1)?.label === QUICK_ADD_LABEL);
}
