import { useMutation } from "@tanstack/react-query";

import type { Checklist } from "../../api/types";
import { usePendingVariables } from "../../client/hooks/mutations";
import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { usePermissions } from "../../client/hooks/useSession";
import { showError } from "../../ui/overlays/showError";

interface Tick {
  itemId: string;
  done: boolean;
}

export interface Ticks {
  /** The checklist's items with the pending ticks applied. A refused tick reverts by itself. */
  items: Checklist["items"];
  canTick: boolean;
  tickItem: (itemId: string, done: boolean) => void;
}

export function useTicks(
  sessionId: string,
  checklistId: string,
  savedItems: Checklist["items"],
): Ticks {
  const { api, content } = useClient();
  const { canComment } = usePermissions(sessionId);
  const isOffline = useIsOffline();
  const mutationKey = ["checklistTick", checklistId];

  const { mutate } = useMutation({
    mutationKey,
    // One request at a time, so that a quick tick and untick reach the server in order.
    scope: { id: checklistId },
    mutationFn: ({ itemId, done }: Tick) =>
      api.patch("/checklists/{checklistId}/items/{itemId}", {
        path: { checklistId, itemId },
        body: { done },
      }),
    onSuccess: (checklist) => content.mergeItem("checklist", checklist),
    onError: showError,
  });
  const pendingTicks = usePendingVariables<Tick>(mutationKey);

  const pendingStates = new Map(pendingTicks.map(({ itemId, done }) => [itemId, done]));
  return {
    items: savedItems.map((item) => ({ ...item, done: pendingStates.get(item.id) ?? item.done })),
    canTick: canComment && !isOffline,
    tickItem: (itemId, done) => mutate({ itemId, done }),
  };
}
