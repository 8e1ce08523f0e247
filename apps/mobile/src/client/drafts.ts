import { createStore } from "zustand/vanilla";

import type { StorageArea, StoredFormat } from "../lib/storage";
import { createBatch } from "./batch";

const WRITE_DELAY_MS = 300;

/** A session's chat, or the discussion under one of its cards. */
export interface Conversation {
  sessionId: string;
  cardMessageId?: string;
}

/** The unsent state of one conversation's composer. Bodies hold mentions as tokens. */
export interface ComposerDraft {
  body: string;
  replyToId: string | null;
  /** An edit of a sent message. `body` and `replyToId` are kept until it ends. */
  edit: { messageId: string; body: string } | null;
}

/** A create request of quick add that has had no response, and so may have stored its task. */
export interface QuickAddAttempt {
  taskId: string;
  sessionId: string;
  title: string;
}

/** A stored type: a change to it needs a new version and a migration in DRAFTS_FORMAT. */
interface DraftsState {
  /** By `cardMessageId` for a discussion, and by `sessionId` for a chat. */
  composers: Readonly<Record<string, ComposerDraft & { sessionId: string }>>;
  quickAddText: string;
  quickAddAttempt?: QuickAddAttempt;
}

const DRAFTS_FORMAT: StoredFormat<DraftsState> = {
  key: "drafts",
  version: 1,
  defaultValue: { composers: {}, quickAddText: "" },
  isIrreplaceable: true,
};

const EMPTY_DRAFT: ComposerDraft = { body: "", replyToId: null, edit: null };

function getConversationId({ sessionId, cardMessageId }: Conversation): string {
  return cardMessageId ?? sessionId;
}

export function selectDraft(state: DraftsState, conversation: Conversation): ComposerDraft {
  return state.composers[getConversationId(conversation)] ?? EMPTY_DRAFT;
}

/** Text that the user has typed and not sent. It survives leaving the screen and a restart. */
export function createDrafts(storage: StorageArea, signal: AbortSignal) {
  const store = createStore<DraftsState>(() => DRAFTS_FORMAT.defaultValue);
  const writes = createBatch<string>(WRITE_DELAY_MS, signal, () => {
    void storage.writeValue(DRAFTS_FORMAT, store.getState());
  });

  /** A removal is written at once: sent text must not be restored if the app is killed. */
  function applyChanges(changes: Partial<DraftsState>, { isRemoval }: { isRemoval: boolean }) {
    store.setState(changes);
    writes.addValue(DRAFTS_FORMAT.key);
    if (isRemoval) writes.flushValues();
  }

  async function restoreDrafts() {
    store.setState(await storage.readValue(DRAFTS_FORMAT));
  }

  function getDraft(conversation: Conversation): ComposerDraft {
    return selectDraft(store.getState(), conversation);
  }

  function updateDraft(conversation: Conversation, changes: Partial<ComposerDraft>) {
    const id = getConversationId(conversation);
    const { [id]: previous = EMPTY_DRAFT, ...others } = store.getState().composers;
    const draft = { ...previous, ...changes, sessionId: conversation.sessionId };
    const isEmpty = draft.body === "" && draft.replyToId === null && draft.edit === null;
    applyChanges(
      { composers: isEmpty ? others : { ...others, [id]: draft } },
      { isRemoval: changes.body === "" || changes.edit === null },
    );
  }

  function setQuickAddText(quickAddText: string) {
    const isRemoval = quickAddText === "";
    applyChanges({ quickAddText, ...(isRemoval && { quickAddAttempt: undefined }) }, { isRemoval });
  }

  /** Written at once, because the app can be killed while the request is in flight. */
  function setQuickAddAttempt(quickAddAttempt: QuickAddAttempt) {
    applyChanges({ quickAddAttempt }, { isRemoval: false });
    writes.flushValues();
  }

  function removeSessionDrafts(sessionId: string) {
    const remaining = Object.entries(store.getState().composers).filter(
      ([, draft]) => draft.sessionId !== sessionId,
    );
    applyChanges({ composers: Object.fromEntries(remaining) }, { isRemoval: true });
  }

  return {
    store,
    restoreDrafts,
    getDraft,
    updateDraft,
    setQuickAddText,
    setQuickAddAttempt,
    removeSessionDrafts,
    flushWrites: writes.flushValues,
  };
}
