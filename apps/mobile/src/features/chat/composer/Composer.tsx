import ArrowUp from "lucide-react-native/icons/arrow-up";
import Check from "lucide-react-native/icons/check";
import { useEffect, useRef } from "react";
import { TextInput, View } from "react-native";

import type { Person } from "../../../api/types";
import { selectDraft, type Conversation } from "../../../client/drafts";
import { useClient } from "../../../client/hooks/useClient";
import { usePermissions } from "../../../client/hooks/useSession";
import { EVERYONE_MENTION } from "../../../lib/mentionTokens";
import { createStyles } from "../../../theme/createStyles";
import { useTheme } from "../../../theme/ThemeProvider";
import { MIN_TOUCH_SIZE } from "../../../theme/tokens";
import { FieldError } from "../../../ui/FieldError";
import { IconButton } from "../../../ui/IconButton";
import { Text } from "../../../ui/Text";
import { useChatSlots } from "../chatSlots";
import { useEmitTyping } from "../useTyping";
import { AddButton } from "./AddButton";
import { ComposerNotice } from "./ComposerNotice";
import { suggestPeople } from "./draft";
import { KeyboardSpacer } from "./KeyboardSpacer";
import { MentionSuggestions } from "./MentionSuggestions";
import { useComposer } from "./useComposer";
import { useDraftInput } from "./useDraftInput";

const MAX_INPUT_HEIGHT = 132;

interface ComposerProps extends Conversation {
  /** The input's accessible name. */
  label: string;
  placeholder: string;
  autoFocus?: boolean;
  onSent?: () => void;
}

export function Composer({
  label,
  placeholder,
  autoFocus,
  onSent,
  ...conversation
}: ComposerProps) {
  const { sessionId, cardMessageId } = conversation;
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { drafts } = useClient();
  const { AttachButton } = useChatSlots();
  const { canEdit } = usePermissions(sessionId);
  const inputRef = useRef<TextInput>(null);
  const emitTyping = useEmitTyping(sessionId);
  const composer = useComposer(conversation, onSent);
  const { isEditing, isReplying, canSubmit } = composer;
  const { inputProps, mentionQuery, pickMention } = useDraftInput(composer.body, (body) => {
    composer.setBody(body);
    if (body !== "" && !isEditing) emitTyping();
  });
  const hasItemControls = canEdit && !isEditing;

  // Choosing Reply or Edit opens the keyboard. Restoring a draft does not.
  useEffect(
    () =>
      drafts.store.subscribe((state, previousState) => {
        const { edit, replyToId } = selectDraft(state, { sessionId, cardMessageId });
        const previous = selectDraft(previousState, { sessionId, cardMessageId });
        const hasNewEdit = edit !== null && edit.messageId !== previous.edit?.messageId;
        const hasNewReply = replyToId !== null && replyToId !== previous.replyToId;
        if (hasNewEdit || hasNewReply) inputRef.current?.focus();
      }),
    [cardMessageId, drafts, sessionId],
  );

  function handlePick(target: Person | "everyone") {
    pickMention(target);
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.composer, !cardMessageId && styles.shrinkable]}>
      {mentionQuery !== undefined && (
        <MentionSuggestions
          people={suggestPeople(composer.people, mentionQuery)}
          sessionPeople={composer.people}
          hasEveryone={
            canEdit &&
            composer.people.length > 2 &&
            EVERYONE_MENTION.startsWith(`@${mentionQuery.toLowerCase()}`)
          }
          onPick={handlePick}
        />
      )}
      {isEditing && (
        <ComposerNotice
          mode="edit"
          message={composer.editedMessage}
          onCancel={composer.cancelEdit}
        />
      )}
      {isReplying && (
        <ComposerNotice
          mode="reply"
          message={composer.repliedMessage}
          onCancel={composer.cancelReply}
        />
      )}
      <FieldError message={composer.lengthError} style={styles.error} />
      <View style={styles.bar}>
        {hasItemControls && <AddButton sessionId={sessionId} />}
        <View style={[styles.capsule, !hasItemControls && styles.leadingCapsule]}>
          <View style={styles.field}>
            {/* A native placeholder cannot be truncated, and session names are long. */}
            {inputProps.value === "" && (
              <Text
                aria-hidden
                variant="row"
                color="muted"
                numberOfLines={1}
                style={styles.placeholder}
              >
                {placeholder}
              </Text>
            )}
            <TextInput
              {...inputProps}
              ref={inputRef}
              aria-label={label}
              autoFocus={autoFocus}
              multiline
              readOnly={composer.isSaving}
              keyboardAppearance={scheme}
              cursorColor={colors.accent}
              style={styles.input}
            />
          </View>
          {hasItemControls && <AttachButton sessionId={sessionId} replyToId={composer.replyToId} />}
        </View>
        <IconButton
          icon={isEditing ? Check : ArrowUp}
          label={isEditing ? "Save message" : "Send"}
          variant={canSubmit ? "primary" : "filled"}
          isDisabled={!canSubmit}
          onPress={composer.submit}
        />
      </View>
      <KeyboardSpacer />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing, typography }) => ({
  composer: { backgroundColor: colors.background },
  // On a short screen the suggestions shrink. Beside a scroll view, the input would shrink too.
  shrinkable: { flexShrink: 1 },
  error: { paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
  bar: { flexDirection: "row", alignItems: "flex-end", gap: spacing.xs, padding: spacing.sm },
  capsule: {
    flex: 1,
    flexDirection: "row",
    alignItems: "flex-end",
    borderRadius: radius.composer,
    backgroundColor: colors.fill,
  },
  leadingCapsule: { marginLeft: spacing.sm },
  field: { flex: 1, justifyContent: "center" },
  placeholder: { position: "absolute", left: spacing.lg, right: spacing.xs, pointerEvents: "none" },
  input: {
    ...typography.row,
    // A margin keeps scrolled text off the capsule's edge.
    marginVertical: spacing.xs,
    minHeight: MIN_TOUCH_SIZE - 2 * spacing.xs,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingTop: 7,
    paddingBottom: 7,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    color: colors.text,
  },
}));
