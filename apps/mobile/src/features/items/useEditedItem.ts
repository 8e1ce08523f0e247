import { useState } from "react";

import { useItem, type ItemState } from "../../client/hooks/useContent";
import type { CardKind } from "./itemPresentations";

/**
 * `useItem` for an editor. The last known item is returned after a deletion, and while a full
 * reload of the session empties the cache, because unmounting the form would discard its edits.
 */
export function useEditedItem<Kind extends CardKind>(
  sessionId: string,
  kind: Kind,
  id: string | undefined,
): ItemState<Kind> {
  const state = useItem(sessionId, kind, id ?? null);
  const [lastItem, setLastItem] = useState(state.item);
  if (state.item && state.item !== lastItem) setLastItem(state.item);
  return !state.item && lastItem?.id === id ? { ...state, item: lastItem } : state;
}
