import { useRef, type Ref } from "react";
import { ScrollView, View, type TextInput, type TextInputSelectionChangeEvent } from "react-native";

import { useServices } from "../../../platform/services";
import type { TextSpan } from "../../../platform/types";
import { createStyles } from "../../../theme/createStyles";
import { useTheme } from "../../../theme/ThemeProvider";
import type { Phrase } from "./quickTask";

const LINE_HEIGHT = 26;
/** Half a line shows that the text scrolls. */
const VISIBLE_LINE_COUNT = 5.5;

interface QuickTaskFieldProps {
  text: string;
  /** In text order. */
  phrases: Phrase[];
  /** Whether the session has other people to assign a task to. */
  isShared?: boolean;
  onChangeText: (text: string) => void;
  onIgnorePhrase: (phrase: Phrase) => void;
  onSubmit: () => void;
  ref?: Ref<TextInput>;
}

function splitIntoSpans(text: string, phrases: Phrase[], markStyle: TextSpan["style"]): TextSpan[] {
  const spans = phrases.flatMap(({ kind, startIndex, endIndex }, index) => [
    { text: text.slice(phrases[index - 1]?.endIndex ?? 0, startIndex) },
    { text: text.slice(startIndex, endIndex), style: markStyle, testID: `${kind}-phrase` },
  ]);
  return [...spans, { text: text.slice(phrases.at(-1)?.endIndex ?? 0) }];
}

/** The input of quick add. It marks `phrases`, and a tap on one keeps its words in the title. */
export function QuickTaskField(props: QuickTaskFieldProps) {
  const { text, phrases, isShared, onChangeText, onIgnorePhrase, onSubmit, ref } = props;
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { SpanInput } = useServices();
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
        <SpanInput
          ref={ref}
          autoFocus
          spans={splitIntoSpans(text, phrases, styles.mark)}
          aria-label="Task"
          placeholder={isShared ? "Send the deck @name by Friday" : "Send the invoice by Friday"}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          returnKeyType="send"
          style={styles.input}
          onChangeText={onChangeText}
          onKeyPress={() => (isTouchedRef.current = false)}
          onSelectionChange={ignoreTappedPhrase}
          onSubmitEditing={onSubmit}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, spacing, tones }) => ({
  viewport: { flexGrow: 0, maxHeight: LINE_HEIGHT * VISIBLE_LINE_COUNT + spacing.sm },
  input: {
    // Two lines from the start, so that the sheet does not move when a title wraps.
    minHeight: LINE_HEIGHT * 2 + spacing.sm * 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontSize: 18,
    lineHeight: LINE_HEIGHT,
    color: colors.text,
    textAlignVertical: "top",
  },
  mark: { color: tones.accent.text, backgroundColor: tones.accent.background },
}));
