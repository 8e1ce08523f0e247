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
  edit: { messageId: string; body: string; isChanged: boolean } | null;
}

/** The `sessionId` of an EditorText that was typed for a session that does not exist yet. */
export const NEW_SESSION_ID = "new-session";

/** The unsaved text of an item editor that closed without the user's confirmation. */
interface EditorText {
  id: string;
  sessionId: string;
  /** Names the item in a sentence: "task". */
  itemNoun: string;
  body: string;
}

/** A stored type: a change to it needs a new version and a migration in DRAFTS_FORMAT. */
interface DraftsState {
  /** By `cardMessageId` for a discussion, and by `sessionId` for a chat. */
  composers: Readonly<Record<string, ComposerDraft & { sessionId: string }>>;
  quickAddText: string;
  editorTexts?: readonly EditorText[];
}

const DRAFTS_FORMAT: StoredFormat<DraftsState> = {
  key: "drafts",
  version: 2,
  defaultValue: { composers: {}, quickAddText: "" },
  isIrreplaceable: true,
  migrations: { 1: markEditsAsChanged },
};

/** Version 1 had no `isChanged`, so each of its edits may hold typed text. */
function markEditsAsChanged(state: DraftsState): DraftsState {
  const composers = Object.entries(state.composers).map(([id, { edit, ...draft }]) => [
    id,
    { ...draft, edit: edit && { ...edit, isChanged: true } },
  ]);
  return { ...DRAFTS_FORMAT.defaultValue, ...state, composers: Object.fromEntries(composers) };
}

const EMPTY_DRAFT: ComposerDraft = { body: "", replyToId: null, edit: null };

function getConversationId({ sessionId, cardMessageId }: Conversation): string {
  return cardMessageId ?? sessionId;
}

export function selectDraft(state: DraftsState, conversation: Conversation): ComposerDraft {
  return state.composers[getConversationId(conversation)] ?? EMPTY_DRAFT;
}

/** One text that the user typed: a new message, a change to a sent one, or an EditorText. */
export interface DraftText extends Conversation {
  id: string;
  body: string;
  isEdit: boolean;
  /** Set only for an EditorText. */
  itemNoun?: string;
}

export function listDraftTexts({ composers, editorTexts = [] }: DraftsState): DraftText[] {
  const composerTexts = Object.entries(composers).flatMap(([id, { sessionId, body, edit }]) => {
    const conversation = { sessionId, cardMessageId: id === sessionId ? undefined : id };
    const texts = [{ ...conversation, id, body, isEdit: false }];
    if (edit?.isChanged) {
      texts.push({ ...conversation, id: `${id}:edit`, body: edit.body, isEdit: true });
    }
    return texts.filter((text) => text.body.trim() !== "");
  });
  return [...composerTexts, ...editorTexts.map((text) => ({ ...text, isEdit: true }))];
}

export type Drafts = ReturnType<typeof createDrafts>;

/** Text that the user has typed and not sent. It survives leaving the screen and a restart. */
export function createDrafts(storage: StorageArea, signal: AbortSignal) {
  const store = createStore<DraftsState>(() => DRAFTS_FORMAT.defaultValue);
  /** Written with `editorTexts` but absent from `store`, so they are listed only after a restart. */
  const openEditorTexts = new Map<string, EditorText>();
  const writes = createBatch<string>(WRITE_DELAY_MS, signal, () => {
    const state = store.getState();
    const editorTexts = [...(state.editorTexts ?? []), ...openEditorTexts.values()];
    void storage.writeValue(DRAFTS_FORMAT, { ...state, editorTexts });
  });

  /** A removal is written at once: sent text must not be restored if the app is killed. */
  function requestWrite({ isRemoval }: { isRemoval: boolean }) {
    writes.addValue(DRAFTS_FORMAT.key);
    if (isRemoval) writes.flushValues();
  }

  function applyChanges(changes: Partial<DraftsState>, options: { isRemoval: boolean }) {
    store.setState(changes);
    requestWrite(options);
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
    applyChanges({ quickAddText }, { isRemoval: quickAddText === "" });
  }

  /** Puts `text` above the draft's own, and stores it at once: the caller removes its source. */
  function prependText(conversation: Conversation, text: string) {
    const body = [text, getDraft(conversation).body].filter(Boolean).join("\n");
    updateDraft(conversation, { body });
    writes.flushValues();
  }

  function setOpenEditorText(text: EditorText) {
    openEditorTexts.set(text.id, text);
    requestWrite({ isRemoval: false });
  }

  function removeOpenEditorText(id: string) {
    if (openEditorTexts.delete(id)) requestWrite({ isRemoval: true });
  }

  /** Lists the open editor's text `id` as unsent work. Written at once: that editor is closing. */
  function retainEditorText(id: string) {
    const text = openEditorTexts.get(id);
    if (!text) return;
    openEditorTexts.delete(id);
    const { editorTexts = [] } = store.getState();
    applyChanges({ editorTexts: [...editorTexts, text] }, { isRemoval: false });
    writes.flushValues();
  }

  function discardText(text: DraftText) {
    if (text.itemNoun) {
      const editorTexts = store.getState().editorTexts?.filter(({ id }) => id !== text.id);
      applyChanges({ editorTexts }, { isRemoval: true });
    } else {
      updateDraft(text, text.isEdit ? { edit: null } : { body: "", replyToId: null });
    }
  }

  return {
    store,
    restoreDrafts,
    getDraft,
    updateDraft,
    setQuickAddText,
    prependText,
    setOpenEditorText,
    removeOpenEditorText,
    retainEditorText,
    discardText,
    flushWrites: writes.flushValues,
  };
}
