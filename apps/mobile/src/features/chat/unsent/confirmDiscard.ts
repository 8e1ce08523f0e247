import { confirmAction } from "../../../ui/overlays/confirmAction";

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
