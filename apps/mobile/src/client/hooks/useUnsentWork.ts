import { useCallback, useMemo } from "react";
import { useStore } from "zustand";

import { toTypedText } from "../../lib/plainText";
import { listDraftTexts, type DraftText } from "../drafts";
import { useClient } from "./useClient";

/** Every draft of every session. The caller renders again with each keystroke. */
export function useDraftTexts(): DraftText[] {
  const state = useStore(useClient().drafts.store);
  return useMemo(() => listDraftTexts(state), [state]);
}

/** Returns a function that gives the text of an unsent `body`, also when its session is lost. */
export function useUnsentText(): (body: string) => string {
  const names = useStore(useClient().unsentWork.nameStore);
  return useCallback((body) => toTypedText(body, (userId) => names[userId]), [names]);
}
