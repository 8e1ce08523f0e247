import { useLayoutEffect, useRef } from "react";

import {
  addOverlay,
  closeOverlay,
  createOverlayId,
  findOverlay,
  updateOverlay,
} from "./overlayStore";
import { SheetBody, type SheetBodyProps } from "./SheetBody";

interface SheetProps extends SheetBodyProps {
  isOpen: boolean;
  /** The user dismissed the sheet: set `isOpen` to false. */
  onClose: () => void;
  /** Called after the closing animation. Navigate or open a native picker here. */
  onClosed?: () => void;
}

/** `children` render in the OverlayHost, so they see only the contexts above UiProvider. */
export function Sheet({ isOpen, onClose, onClosed, ...bodyProps }: SheetProps) {
  const overlayIdRef = useRef("");

  useLayoutEffect(() => {
    if (!isOpen) return;
    const id = createOverlayId();
    overlayIdRef.current = id;
    addOverlay({ id, label: "", content: null });
    return () => closeOverlay(id);
  }, [isOpen]);

  // A closing sheet keeps its last content, so the caller may clear its state at once.
  useLayoutEffect(() => {
    if (!findOverlay(overlayIdRef.current)) return;
    updateOverlay(overlayIdRef.current, { onClosed });
    if (!isOpen) return;
    updateOverlay(overlayIdRef.current, {
      label: bodyProps.title ?? "Options",
      content: <SheetBody {...bodyProps} />,
      onDismiss: onClose,
    });
  });

  return null;
}
