import { useMemo } from "react";

import { createStyles } from "../../theme/createStyles";
import { Text } from "../../ui/Text";
import { buildSnippet } from "./highlight";

/** Nested text: it inherits the style of the Text around it. */
export function HighlightedText({ text, query }: { text: string; query: string }) {
  const styles = useStyles();
  const segments = useMemo(() => buildSnippet(text, query), [text, query]);
  return segments.map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} testID="search-match" weight="semibold" style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createStyles(({ tones }) => ({
  match: { color: tones.warning.text, backgroundColor: tones.warning.background },
}));
