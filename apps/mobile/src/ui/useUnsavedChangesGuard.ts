import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";

import { confirmAction } from "./overlays/confirmAction";

let unsavedScreenCount = 0;

/** Whether any mounted screen has unsaved changes. */
export function hasUnsavedScreen(): boolean {
  return unsavedScreenCount > 0;
}

/**
 * Requests confirmation before the screen is removed while `hasUnsavedChanges`. After a save or
 * delete, call the returned `allowLeaving` and then navigate. `saveChanges` is tried first, and
 * needs no confirmation if it resolves to true.
 */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  saveChanges?: () => Promise<boolean>,
) {
  const navigation = useNavigation();
  // A ref, because navigation follows `allowLeaving` before React renders again.
  const isLeavingAllowedRef = useRef(false);
  const [isSavingToLeave, setIsSavingToLeave] = useState(false);

  useEffect(() => {
    if (!hasUnsavedChanges) return;
    unsavedScreenCount += 1;
    return () => {
      unsavedScreenCount -= 1;
    };
  }, [hasUnsavedChanges]);

  async function confirmLeaving(): Promise<boolean> {
    if (saveChanges) {
      setIsSavingToLeave(true);
      if (await saveChanges().finally(() => setIsSavingToLeave(false))) return true;
    }
    return confirmAction({
      title: "Discard changes?",
      message: "What you changed here hasn't been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(action);
    } else if (!isSavingToLeave) {
      void confirmLeaving().then((isConfirmed) => isConfirmed && navigation.dispatch(action));
    }
  });

  const allowLeaving = useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);
  return { allowLeaving, isSavingToLeave };
}
