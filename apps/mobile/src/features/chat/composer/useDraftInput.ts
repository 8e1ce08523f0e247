import { useState } from "react";
import type { TextInputSelectionChangeEvent } from "react-native";

import type { User } from "../../../api/types";
import { EVERYONE_MENTION } from "../../../lib/mentionTokens";
import { useMentionNames } from "../../people/useMentionNames";
import {
  applyTextChange,
  completeQuery,
  findMentionQuery,
  insertMention,
  parseDraft,
  serializeDraft,
  type DraftChange,
} from "./draft";

/** Connects a TextInput that shows names to a `body` that contains mention tokens. */
export function useDraftInput(body: string, setBody: (body: string) => void) {
  const draft = parseDraft(body, useMentionNames(body));
  const [selection, setSelection] = useState({ start: 0, end: 0 });
  // Controlled only after a mention is inserted: a controlled selection interferes with typing.
  const [isSelectionControlled, setIsSelectionControlled] = useState(false);
  const mentionQuery = findMentionQuery(draft, Math.min(selection.end, draft.text.length));

  function applyChange({ draft: changed, cursor }: DraftChange) {
    setBody(serializeDraft(changed));
    setSelection({ start: cursor, end: cursor });
  }

  function pickMention(target: User | "everyone") {
    if (!mentionQuery) return;
    applyChange(
      target === "everyone"
        ? completeQuery(draft, mentionQuery, EVERYONE_MENTION)
        : insertMention(draft, mentionQuery, target),
    );
    setIsSelectionControlled(true);
  }

  const inputProps = {
    value: draft.text,
    selection: isSelectionControlled && selection.end <= draft.text.length ? selection : undefined,
    onChangeText(text: string) {
      applyChange(applyTextChange(draft, text, selection));
      setIsSelectionControlled(false);
    },
    onSelectionChange(event: TextInputSelectionChangeEvent) {
      setSelection(event.nativeEvent.selection);
      setIsSelectionControlled(false);
    },
  };

  return { inputProps, mentionQuery: mentionQuery?.text, pickMention };
}
