import { useOverlayStore } from "./overlayStore";
import { SheetFrame } from "./SheetFrame";
import { useToastStore } from "./showToast";
import { Toast } from "./Toast";

/** Draws every open sheet in the order opened, and the toast above them. */
export function OverlayHost() {
  const overlays = useOverlayStore((state) => state.overlays);
  const toast = useToastStore((state) => state.toast);
  return (
    <>
      {overlays.map((overlay, index) => {
        const { id, Frame = SheetFrame } = overlay;
        return <Frame key={id} overlay={overlay} isTopmost={index === overlays.length - 1} />;
      })}
      {toast && <Toast toast={toast} />}
    </>
  );
}
