import { StyleSheet, Text, TextInput, View, type TextInputKeyPressEvent } from "react-native";

import { TextSpans } from "../../src/platform/TextSpans";
import type { SpanInputProps } from "../../src/platform/types";

/** A textarea has one text style, so a transparent one lies over a styled copy of its text. */
export function FakeSpanInput({ spans, style, onKeyPress, ...inputProps }: SpanInputProps) {
  const hiddenTextStyle = { color: "transparent", caretColor: StyleSheet.flatten(style)?.color };

  // react-native-web ignores `submitBehavior`.
  function submitOnEnter(event: TextInputKeyPressEvent) {
    onKeyPress?.(event);
    if (event.nativeEvent.key !== "Enter") return;
    event.preventDefault();
    inputProps.onSubmitEditing();
  }

  return (
    <View>
      <Text aria-hidden style={style}>
        <TextSpans spans={spans} />
        {/* The space gives a final empty line its height. */}{" "}
      </Text>
      <TextInput
        {...inputProps}
        multiline
        value={spans.map(({ text }) => text).join("")}
        onKeyPress={submitOnEnter}
        style={[style, styles.input, hiddenTextStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { position: "absolute", width: "100%", height: "100%" },
});
