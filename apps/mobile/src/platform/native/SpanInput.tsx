import { Text, TextInput } from "react-native";

import type { SpanInputProps } from "../types";

/** The spans are the input's children, which React Native accepts only in place of `value`. */
export function SpanInput({ spans, ...inputProps }: SpanInputProps) {
  return (
    <TextInput {...inputProps} multiline scrollEnabled={false} submitBehavior="submit">
      <Text>
        {spans.map(({ text, style, testID }, index) => (
          <Text key={index} testID={testID} style={style}>
            {text}
          </Text>
        ))}
      </Text>
    </TextInput>
  );
}
