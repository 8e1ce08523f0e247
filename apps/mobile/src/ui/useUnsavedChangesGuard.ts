import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";

import { confirmAction } from "./overlays/confirmAction";

let unsavedScreenCount = 0;

/** Whether any mounted screen has unsaved changes. */
export function hasUnsavedScreen(): boolean {
  return unsavedScreenCount > 0;
}

/**
 * Requests confirmation before the screen is removed while `hasUnsavedChanges`. After a save or
 * delete, call the returned `allowLeaving` and then navigate.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): { allowLeaving: () => void } {
  const navigation = useNavigation();
  // A ref, because navigation follows `allowLeaving` before React renders again.
  const isLeavingAllowedRef = useRef(false);

  useEffect(() => {
    if (!hasUnsavedChanges) return;
    unsavedScreenCount += 1;
    return () => {
      unsavedScreenCount -= 1;
    };
  }, [hasUnsavedChanges]);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(action);
      return;
    }
    void confirmAction({
      title: "Discard changes?",
      message: "What you changed here hasn't been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });

  const allowLeaving = useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);
  return { allowLeaving };
}
