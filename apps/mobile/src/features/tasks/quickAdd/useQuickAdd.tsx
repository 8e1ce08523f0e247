import { StackActions, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { useClient } from "../../../client/hooks/useClient";
import { presentOverlay } from "../../../ui/overlays/overlayStore";
import { isQuickAddOpen, QUICK_ADD_LABEL } from "./quickAddOverlay";
import { QuickAddSheet } from "./QuickAddSheet";
import type { QuickAddContext } from "./useQuickAddForm";
import { LAST_SESSION_FORMAT } from "./useQuickAddSession";
import type { DetailsRequest } from "./useQuickAddSubmission";

export type { QuickAddContext };

/** Returns the action that opens the quick add sheet. */
export function useQuickAdd(): (context?: QuickAddContext) => Promise<void> {
  const navigation = useNavigation();
  const { cacheStorage } = useClient();

  return useCallback(
    async (context = {}) => {
      const lastSessionId = await cacheStorage.readValue(LAST_SESSION_FORMAT);
      if (isQuickAddOpen()) return;
      const request = await presentOverlay<DetailsRequest>(
        { label: QUICK_ADD_LABEL, isDraggedByHandleOnly: true },
        (close) => (
          <QuickAddSheet context={context} lastSessionId={lastSessionId} onOpenDetails={close} />
        ),
      );
      if (!request) return;
      // In a task's discussion, `navigate` would replace that task.
      navigation.dispatch(StackActions.push("Task", { ...request, isFromQuickAdd: true }));
    },
    [navigation, cacheStorage],
  );
}
