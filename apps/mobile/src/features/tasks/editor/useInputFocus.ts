import { useState } from "react";
import { Keyboard } from "react-native";

/** Whether one of the task screen's inputs has the focus, and which subtask had it last. */
export function useInputFocus() {
  const [isTyping, setIsTyping] = useState(false);
  const [activeRowId, setActiveRowId] = useState<string>();

  /** The input's blur saves its text. */
  function finishTyping() {
    Keyboard.dismiss();
    setIsTyping(false);
    setActiveRowId(undefined);
  }

  return {
    isTyping,
    activeRowId,
    setActiveRowId,
    startTyping: () => setIsTyping(true),
    stopTyping: () => setIsTyping(false),
    finishTyping,
  };
}
