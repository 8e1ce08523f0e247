import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useRef } from "react";

import { confirmAction } from "./overlays/confirmAction";

/**
 * Requests confirmation before the screen is removed while `hasUnsavedChanges`. After a save or
 * delete, call the returned `allowLeaving` and then navigate.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): { allowLeaving: () => void } {
  const navigation = useNavigation();
  // A ref, because navigation follows `allowLeaving` before React renders again.
  const isLeavingAllowedRef = useRef(false);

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
