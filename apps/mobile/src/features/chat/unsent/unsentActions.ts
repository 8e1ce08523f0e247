import { setStringAsync } from "expo-clipboard";

import { confirmAction } from "../../../ui/overlays/confirmAction";
import { showToast } from "../../../ui/overlays/showToast";

export async function copyToClipboard(text: string) {
  await setStringAsync(text);
  showToast({ message: "Text copied" });
}

/** Calls `onDiscard` if the user confirms. `noun` names the text, as in "message" or "draft". */
export async function confirmDiscard(noun: string, onDiscard: () => unknown) {
  const isConfirmed = await confirmAction({
    title: `Discard this ${noun}?`,
    message: "It won't be sent, and its text will be lost.",
    confirmLabel: "Discard",
    isDestructive: true,
  });
  if (isConfirmed) await onDiscard();
}
