import { useMutation } from "@tanstack/react-query";

import { usePendingVariables } from "../../client/hooks/mutations";
import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { usePermissions } from "../../client/hooks/useSession";
import type { ChecklistItemFields } from "../../client/mutations/checklistChanges";
import { toggleChecklistItem } from "../../client/mutations/checklists";
import { showError } from "../../ui/overlays/showError";

interface Toggle {
  itemId: string;
  done: boolean;
}

export interface ChecklistToggles {
  /** `savedItems` with the pending toggles applied. A rejected toggle is no longer applied. */
  items: ChecklistItemFields[];
  canToggle: boolean;
  toggleItem: (itemId: string, done: boolean) => void;
}

export function useChecklistToggles(
  sessionId: string,
  checklistId: string,
  savedItems: ChecklistItemFields[],
): ChecklistToggles {
  const client = useClient();
  const { canComment } = usePermissions(sessionId);
  const isOffline = useIsOffline();
  const mutationKey = ["toggleChecklistItem", checklistId];

  const { mutate } = useMutation({
    mutationKey,
    // The scope serializes the requests, so consecutive toggles reach the server in order.
    scope: { id: checklistId },
    mutationFn: (toggle: Toggle) => toggleChecklistItem(client, checklistId, toggle),
    onError: showError,
  });
  const pendingToggles = usePendingVariables<Toggle>(mutationKey);

  const pendingStates = new Map(pendingToggles.map(({ itemId, done }) => [itemId, done]));
  return {
    items: savedItems.map((item) => ({ ...item, done: pendingStates.get(item.id) ?? item.done })),
    canToggle: canComment && !isOffline,
    toggleItem: (itemId, done) => mutate({ itemId, done }),
  };
}
