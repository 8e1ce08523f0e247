import { useImperativeHandle, useRef, useState } from "react";

/** Unlike the library's mock, renders its content only while presented and calls `onDismiss`. */
export function BottomSheetModal({ ref, children, footerComponent: Footer, onDismiss }) {
  const [isVisible, setIsVisible] = useState(false);
  const isPresented = useRef(false);

  function present() {
    isPresented.current = true;
    setIsVisible(true);
  }

  function dismiss() {
    if (!isPresented.current) return;
    isPresented.current = false;
    setIsVisible(false);
    onDismiss?.();
  }

  useImperativeHandle(ref, () => ({ present, dismiss, close: dismiss }));

  if (!isVisible) return null;
  return (
    <>
      {children}
      {Footer && <Footer />}
    </>
  );
}

export function BottomSheetFooter({ children }) {
  return children;
}
