import { useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { findLinks } from "../../lib/findLinks";
import { parseLinks } from "../../lib/markdown";
import { isRightToLeft } from "../../lib/text";
import { Text, type TextProps } from "../../ui/Text";
import { LinkText } from "./LinkText";

/** A paragraph as it was typed, with tappable links. */
export function TextWithLinks({ text, style, ...textProps }: TextProps & { text: string }) {
  const spans = useMemo(() => parseLinks(text), [text]);
  return (
    <Text {...textProps} style={[isRightToLeft(text) && styles.rightToLeft, style]}>
      {spans.map((span, index) =>
        span.url ? (
          <LinkText key={index} url={span.url}>
            {span.text}
          </LinkText>
        ) : (
          span.text
        ),
      )}
    </Text>
  );
}

/** A TextField's `renderPreview`. Links in an input cannot be tapped. */
export function renderLinkPreview(text: string, textProps: TextProps): ReactElement | null {
  return findLinks(text).length > 0 ? <TextWithLinks text={text} {...textProps} /> : null;
}

const styles = StyleSheet.create({ rightToLeft: { textAlign: "right", writingDirection: "rtl" } });
