import { useState } from "react";

import { useItem, type ItemState } from "../../client/hooks/useContent";
import type { CardKind } from "./itemPresentations";

/**
 * `useItem` for an editor. A full reload of the session empties the cache briefly, which must
 * not unmount the form, so the last known item is returned until it is fetched again or deleted.
 */
export function useEditedItem<Kind extends CardKind>(
  sessionId: string,
  kind: Kind,
  id: string | undefined,
): ItemState<Kind> {
  const state = useItem(sessionId, kind, id ?? null);
  const [lastItem, setLastItem] = useState(state.item);
  if (state.item && state.item !== lastItem) setLastItem(state.item);
  const isReloading = !state.item && !state.isDeleted && lastItem?.id === id;
  return isReloading ? { ...state, item: lastItem } : state;
}
