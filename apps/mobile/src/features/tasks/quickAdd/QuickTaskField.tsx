import { useRef } from "react";
import { View, type TextInputSelectionChangeEvent } from "react-native";

import { createStyles } from "../../../theme/createStyles";
import { MIN_TOUCH_SIZE } from "../../../theme/tokens";
import { Text } from "../../../ui/Text";
import { TextField } from "../../../ui/TextField";
import { Touchable } from "../../../ui/Touchable";

interface QuickTaskFieldProps {
  text: string;
  /** The part of `text` at `phraseIndex` that was parsed as a date, or "". */
  phrase: string;
  phraseIndex: number;
  error: string | undefined;
  isReadOnly: boolean;
  onChangeText: (text: string) => void;
  onIgnorePhrase: () => void;
  onSubmit: () => void;
}

/** The input of quick add. It marks `phrase`, and a tap on the mark keeps those words in the title. */
export function QuickTaskField(props: QuickTaskFieldProps) {
  const { text, phrase, phraseIndex, error, isReadOnly } = props;
  const { onChangeText, onIgnorePhrase, onSubmit } = props;
  const styles = useStyles();
  const phraseEndIndex = phraseIndex + phrase.length;
  // Text inside an input has no press events, so a tap is a touch that then moves the caret.
  const isTouchedRef = useRef(false);

  function ignoreTappedPhrase({ nativeEvent: { selection } }: TextInputSelectionChangeEvent) {
    const { start, end } = selection;
    // iOS moves the caret to the nearest word boundary. At the end of `text`, the user continues typing.
    const isInPhrase =
      phrase !== "" && start >= phraseIndex && start <= phraseEndIndex && start < text.length;
    if (isTouchedRef.current && start === end && isInPhrase) onIgnorePhrase();
    isTouchedRef.current = false;
  }

  return (
    <View>
      <View onTouchStart={() => (isTouchedRef.current = true)}>
        {/* The mark is the background of an invisible copy of `text`, behind the input. */}
        <Text aria-hidden textBreakStrategy="simple" style={[styles.text, styles.copy]}>
          {text.slice(0, phraseIndex)}
          <Text testID="date-phrase" style={styles.mark}>
            {phrase}
          </Text>
          {text.slice(phraseEndIndex)}
        </Text>
        <TextField
          autoFocus
          variant="title"
          label="Task"
          placeholder="Send the deck by Friday 5pm"
          value={text}
          error={error}
          readOnly={isReadOnly}
          scrollEnabled={false}
          textBreakStrategy="simple"
          submitBehavior="submit"
          inputStyle={styles.text}
          onChangeText={onChangeText}
          onKeyPress={() => (isTouchedRef.current = false)}
          onSelectionChange={ignoreTappedPhrase}
          onSubmitEditing={onSubmit}
        />
      </View>
      <View style={styles.footer}>
        <Text variant="secondary" color="muted" style={styles.hint}>
          {phrase === "" ? "It's assigned to you." : `“${phrase}” sets the due date.`}
        </Text>
        {phrase !== "" && (
          <Touchable role="button" onPress={onIgnorePhrase}>
            <Text variant="secondary" weight="semibold" color="accent">
              Keep in title
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, tones }) => ({
  text: { fontSize: 18, lineHeight: 26, fontWeight: "400", paddingVertical: spacing.sm },
  copy: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    color: "transparent",
    pointerEvents: "none",
  },
  mark: { backgroundColor: tones.accent.background },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  hint: { flex: 1 },
}));
