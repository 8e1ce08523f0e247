import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { applyToggles } from "../../client/checklistToggles";
import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { usePermissions } from "../../client/hooks/useSession";
import type { ChecklistItemFields } from "../../client/mutations/checklistChanges";

export interface ChecklistToggles {
  /** `savedItems` with the pending toggles applied. A rejected toggle is no longer applied. */
  items: ChecklistItemFields[];
  /** The number of toggles that wait for a connection. Always 0 while online. */
  offlineCount: number;
  canToggle: boolean;
  toggleItem: (itemId: string, done: boolean) => void;
}

export function useChecklistToggles(
  sessionId: string,
  checklistId: string,
  savedItems: ChecklistItemFields[],
): ChecklistToggles {
  const { toggles } = useClient().unsentWork;
  const { canComment } = usePermissions(sessionId);
  const isOffline = useIsOffline();
  const entries = useStore(
    toggles.store,
    useShallow((state) => state.entries.filter((entry) => entry.checklistId === checklistId)),
  );

  function toggleItem(itemId: string, done: boolean) {
    const text = savedItems.find(({ id }) => id === itemId)?.text ?? "";
    toggles.enqueueToggle({ id: itemId, sessionId, checklistId, done, text });
  }

  return {
    items: applyToggles(savedItems, entries),
    offlineCount: isOffline ? entries.filter(({ hasFailed }) => !hasFailed).length : 0,
    canToggle: canComment,
    toggleItem,
  };
}
