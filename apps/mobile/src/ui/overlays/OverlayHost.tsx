import { useOverlayStore } from "./overlayStore";
import { SheetFrame } from "./SheetFrame";
import { useToastStore } from "./showToast";
import { Toast } from "./Toast";

/** Draws every open sheet in the order opened, and the toast above them. */
export function OverlayHost() {
  const overlays = useOverlayStore((state) => state.overlays);
  const toast = useToastStore((state) => state.toast);
  const toastId = useToastStore((state) => state.toastId);
  const hasOpenOverlay = overlays.some(({ isClosing }) => !isClosing);
  return (
    <>
      {overlays.map((overlay, index) => {
        const { id, Frame = SheetFrame } = overlay;
        return <Frame key={id} overlay={overlay} isTopmost={index === overlays.length - 1} />;
      })}
      {toast && <Toast key={toastId} toast={toast} edge={hasOpenOverlay ? "top" : "bottom"} />}
    </>
  );
}
