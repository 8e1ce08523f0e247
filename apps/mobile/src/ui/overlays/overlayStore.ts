import type { ComponentType, ReactNode } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";

export interface Overlay {
  id: string;
  content: ReactNode;
  /** The accessible name of the dialog. */
  label: string;
  /** Fills the screen instead of fitting the content. */
  isFullHeight?: boolean;
  /** For content with a plain React Native list, whose scrolling the sheet's drag would capture. */
  isDraggedByHandleOnly?: boolean;
  /** Draws the overlay around `content`. The default is a bottom sheet. */
  Frame?: ComponentType<{ overlay: Overlay; isTopmost: boolean }>;
  /** Called when the user dismisses the sheet. If undefined, the sheet closes. */
  onDismiss?: () => void;
  /** Called once, after the closing animation. */
  onClosed?: () => void;
  isClosing?: boolean;
}

/** Open sheets, bottom to top. */
export const useOverlayStore = create<{ overlays: Overlay[] }>(() => ({ overlays: [] }));

function updateOverlays(update: (overlays: Overlay[]) => Overlay[]): void {
  useOverlayStore.setState(({ overlays }) => ({ overlays: update(overlays) }));
}

export function findOverlay(id: string): Overlay | undefined {
  return useOverlayStore.getState().overlays.find((overlay) => overlay.id === id);
}

let overlayCount = 0;

export function createOverlayId(): string {
  overlayCount += 1;
  return `overlay-${overlayCount}`;
}

export function addOverlay(overlay: Overlay): void {
  Keyboard.dismiss();
  updateOverlays((overlays) => [...overlays, overlay]);
}

export function updateOverlay(id: string, changes: Partial<Overlay>): void {
  updateOverlays((overlays) =>
    overlays.map((overlay) => (overlay.id === id ? { ...overlay, ...changes } : overlay)),
  );
}

export function closeOverlay(id: string): void {
  updateOverlay(id, { isClosing: true });
}

export function removeOverlay(id: string): void {
  const overlay = findOverlay(id);
  if (!overlay) return;
  updateOverlays((overlays) => overlays.filter((other) => other !== overlay));
  overlay.onClosed?.();
}

export function dismissOverlay(id: string): void {
  const overlay = findOverlay(id);
  if (!overlay || overlay.isClosing) return;
  closeOverlay(id);
  overlay.onDismiss?.();
}

/** Removes every sheet without animation, as if the user had dismissed it. */
export function dismissAllOverlays(): void {
  for (const { id } of useOverlayStore.getState().overlays) {
    dismissOverlay(id);
    removeOverlay(id);
  }
}

/**
 * Opens a sheet and resolves, after it has closed, with the first value given to `close`, or with
 * undefined if the user dismissed it.
 */
export function presentOverlay<Result>(
  options: Pick<Overlay, "label" | "isFullHeight" | "isDraggedByHandleOnly" | "Frame">,
  renderContent: (close: (result?: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  const id = createOverlayId();
  return new Promise((resolve) => {
    let firstResult: Result | undefined;
    const content = renderContent((result) => {
      if (findOverlay(id)?.isClosing) return;
      firstResult = result;
      closeOverlay(id);
    });
    addOverlay({ ...options, id, content, onClosed: () => resolve(firstResult) });
  });
}
