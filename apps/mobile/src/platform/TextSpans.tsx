import { memo } from "react";
import { Text } from "react-native";

import type { TextSpan } from "./types";

const StyledSpan = memo(function StyledSpan({ text, style, testID }: TextSpan) {
  return (
    <Text testID={testID} style={style}>
      {text}
    </Text>
  );
});

/** The children of a `Text`. A paste can have hundreds of `spans`, so only changed ones render. */
export function TextSpans({ spans }: { spans: TextSpan[] }) {
  return spans.map((span, index) =>
    span.style ? <StyledSpan key={index} {...span} /> : span.text,
  );
}
