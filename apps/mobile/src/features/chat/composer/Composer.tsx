import ArrowUp from "lucide-react-native/icons/arrow-up";
import Check from "lucide-react-native/icons/check";
import { useEffect, useRef } from "react";
import { TextInput, View } from "react-native";

import type { Person } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { usePermissions } from "../../../client/hooks/useSession";
import { createStyles } from "../../../theme/createStyles";
import { useTheme } from "../../../theme/ThemeProvider";
import { MIN_TOUCH_SIZE } from "../../../theme/tokens";
import { FieldError } from "../../../ui/FieldError";
import { IconButton } from "../../../ui/IconButton";
import { Text } from "../../../ui/Text";
import { AttachButton } from "../../files/AttachButton";
import { useEmitTyping } from "../useTyping";
import { AddButton } from "./AddButton";
import { ComposerNotice } from "./ComposerNotice";
import { suggestPeople } from "./draft";
import { getDraftKeys, type Conversation } from "./draftKeys";
import { KeyboardSpacer } from "./KeyboardSpacer";
import { MentionSuggestions } from "./MentionSuggestions";
import { useComposer } from "./useComposer";
import { useDraftInput } from "./useDraftInput";

const MAX_INPUT_HEIGHT = 132;

interface ComposerProps extends Conversation {
  /** The input's accessible name. */
  label: string;
  placeholder: string;
  onSent?: () => void;
}

export function Composer({ label, placeholder, onSent, ...conversation }: ComposerProps) {
  const { sessionId } = conversation;
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { drafts } = useClient();
  const { canEdit } = usePermissions(sessionId);
  const inputRef = useRef<TextInput>(null);
  const emitTyping = useEmitTyping(sessionId);
  const composer = useComposer(conversation, onSent);
  const { editedMessage, repliedMessage, canSubmit } = composer;
  const { inputProps, mentionQuery, pickMention } = useDraftInput(composer.body, (body) => {
    composer.setBody(body);
    if (body !== "" && !editedMessage) emitTyping();
  });
  const hasItemControls = canEdit && !editedMessage;

  // Choosing Reply or Edit opens the keyboard. Restoring a draft does not.
  const { editedId: editedIdKey, replyToId: replyToIdKey } = getDraftKeys(conversation);
  useEffect(
    () =>
      drafts.store.subscribe((values, previousValues) => {
        const isChosen = (key: string) => values[key] && values[key] !== previousValues[key];
        if (isChosen(editedIdKey) || isChosen(replyToIdKey)) inputRef.current?.focus();
      }),
    [drafts, editedIdKey, replyToIdKey],
  );

  function handlePick(person: Person) {
    pickMention(person);
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.composer, !conversation.cardMessageId && styles.shrinkable]}>
      {mentionQuery !== undefined && (
        <MentionSuggestions
          people={suggestPeople(composer.people, mentionQuery)}
          onPick={handlePick}
        />
      )}
      {editedMessage && (
        <ComposerNotice mode="edit" message={editedMessage} onCancel={composer.cancelEdit} />
      )}
      {!editedMessage && repliedMessage && (
        <ComposerNotice mode="reply" message={repliedMessage} onCancel={composer.cancelReply} />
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
          icon={editedMessage ? Check : ArrowUp}
          label={editedMessage ? "Save message" : "Send"}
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
  // On a short screen the suggestions give way. Beside a scroll view, the input would shrink too.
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
    outlineWidth: 0,
  },
}));
