import { Fragment, useRef, type Ref } from "react";
import { ScrollView, View, type TextInput, type TextInputSelectionChangeEvent } from "react-native";

import { createStyles } from "../../../theme/createStyles";
import { Text } from "../../../ui/Text";
import { TextField } from "../../../ui/TextField";
import type { Phrase } from "./quickTask";

const LINE_HEIGHT = 26;
/** Half a line shows that the text scrolls. */
const VISIBLE_LINE_COUNT = 5.5;

interface QuickTaskFieldProps {
  text: string;
  /** In text order. */
  phrases: Phrase[];
  onChangeText: (text: string) => void;
  onIgnorePhrase: (phrase: Phrase) => void;
  onSubmit: () => void;
  ref?: Ref<TextInput>;
}

/** The input of quick add. It marks `phrases`, and a tap on one keeps its words in the title. */
export function QuickTaskField(props: QuickTaskFieldProps) {
  const { text, phrases, onChangeText, onIgnorePhrase, onSubmit, ref } = props;
  const styles = useStyles();
  // Text inside an input has no press events, so a tap is a touch that then moves the caret.
  const isTouchedRef = useRef(false);

  function ignoreTappedPhrase({ nativeEvent: { selection } }: TextInputSelectionChangeEvent) {
    const { start, end } = selection;
    // iOS moves the caret to the nearest word boundary. At the end of a line, the user continues typing.
    const isAtLineEnd = /^[\r\n]?$/.test(text.charAt(start));
    const phrase = phrases.find(
      ({ startIndex, endIndex }) => start >= startIndex && start <= endIndex,
    );
    if (isTouchedRef.current && start === end && phrase && !isAtLineEnd) onIgnorePhrase(phrase);
    isTouchedRef.current = false;
  }

  return (
    <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="always" style={styles.viewport}>
      <View onTouchStart={() => (isTouchedRef.current = true)}>
        {/* The marks are backgrounds in an invisible copy of `text`, which also sizes the input. */}
        <Text aria-hidden textBreakStrategy="simple" style={[styles.text, styles.copy]}>
          {phrases.map(({ kind, startIndex, endIndex }, index) => (
            <Fragment key={startIndex}>
              {text.slice(phrases[index - 1]?.endIndex ?? 0, startIndex)}
              <Text testID={`${kind}-phrase`} style={styles.mark}>
                {text.slice(startIndex, endIndex)}
              </Text>
            </Fragment>
          ))}
          {/* The space gives a final empty line its height. */}
          {`${text.slice(phrases.at(-1)?.endIndex ?? 0)} `}
        </Text>
        <TextField
          ref={ref}
          autoFocus
          multiline
          variant="plain"
          label="Task"
          placeholder="Send the deck @name by Friday"
          value={text}
          scrollEnabled={false}
          textBreakStrategy="simple"
          submitBehavior="submit"
          returnKeyType="send"
          style={styles.field}
          inputStyle={[styles.text, styles.input]}
          onChangeText={onChangeText}
          onKeyPress={() => (isTouchedRef.current = false)}
          onSelectionChange={ignoreTappedPhrase}
          onSubmitEditing={onSubmit}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing, tones }) => ({
  viewport: { flexGrow: 0, maxHeight: LINE_HEIGHT * VISIBLE_LINE_COUNT + spacing.sm },
  text: { fontSize: 18, lineHeight: LINE_HEIGHT },
  // Two lines from the start, so that the sheet does not move when a title wraps.
  copy: {
    minHeight: LINE_HEIGHT * 2 + spacing.sm * 2,
    paddingVertical: spacing.sm,
    color: "transparent",
  },
  mark: { backgroundColor: tones.accent.background },
  field: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
  input: { flex: 1, paddingVertical: spacing.sm, textAlignVertical: "top" },
}));
