import { Text, TextInput } from "react-native";

import { TextSpans } from "../TextSpans";
import type { SpanInputProps } from "../types";

/**
 * The spans are the input's children, which React Native accepts only in place of `value`. On iOS
 * it ignores a change of their styles while the text has an emoji, and during dictation or Korean
 * input, so the styles must not be the only indication of anything.
 */
export function SpanInput({ spans, ...inputProps }: SpanInputProps) {
  return (
    <TextInput {...inputProps} multiline scrollEnabled={false} submitBehavior="submit">
      <Text>
        <TextSpans spans={spans} />
      </Text>
    </TextInput>
  );
}
