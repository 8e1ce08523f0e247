import { useStore } from "zustand";

import { selectDraft, type ComposerDraft, type Conversation } from "../drafts";
import { useClient } from "./useClient";

export function useDraft(conversation: Conversation): ComposerDraft {
  return useStore(useClient().drafts.store, (state) => selectDraft(state, conversation));
}
