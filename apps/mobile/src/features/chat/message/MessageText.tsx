import { useMemo } from "react";
import { Platform } from "react-native";

import { useClient } from "../../../client/hooks/useClient";
import { parseMarkdown, type Span } from "../../../lib/markdown";
import { formatMention, replaceMentions } from "../../../lib/mentionTokens";
import { isRightToLeft } from "../../../lib/text";
import { createStyles } from "../../../theme/createStyles";
import { Text } from "../../../ui/Text";
import { LinkText } from "../../links/LinkText";
import { showProfile } from "../../people/showProfile";
import { useMentionNames } from "../../people/useMentionNames";

interface MessageTextProps {
  body: string;
  mentions: string[];
  mentionsEveryone?: boolean;
  isEdited?: boolean;
  /** Shortens the text and leaves its links and mentions inert, for use inside a button. */
  previewLineCount?: number;
  onLongPress?: () => void;
}

export function MessageText(props: MessageTextProps) {
  const { body, mentions, mentionsEveryone, isEdited, previewLineCount, onLongPress } = props;
  const styles = useStyles();
  const { userId: currentUserId } = useClient();
  const getName = useMentionNames(body);
  const spans = useMemo(() => parseMarkdown(body), [body]);

  function renderSpan({ text, marks, url, userId, isEveryone }: Span, index: number) {
    const markStyles = marks.map((mark) => styles[mark]);
    if (userId) {
      const isMentioned = mentions.includes(userId);
      const highlight = userId === currentUserId ? styles.ownMention : styles.mention;
      const isPressable = isMentioned && previewLineCount === undefined;
      return (
        <Text
          key={index}
          {...(isPressable && { role: "link", onPress: () => showProfile(userId), onLongPress })}
          style={[markStyles, isMentioned && highlight]}
        >
          {formatMention(getName(userId))}
        </Text>
      );
    }
    if (isEveryone && mentionsEveryone) {
      return (
        <Text key={index} style={[markStyles, styles.ownMention]}>
          {text}
        </Text>
      );
    }
    if (url && previewLineCount === undefined) {
      return (
        <LinkText key={index} url={url} onLongPress={onLongPress} style={markStyles}>
          {text}
        </LinkText>
      );
    }
    if (marks.length === 0) return text;
    return (
      <Text key={index} style={markStyles}>
        {text}
      </Text>
    );
  }

  return (
    <Text
      numberOfLines={previewLineCount}
      style={isRightToLeft(replaceMentions(body, () => "")) && styles.rightToLeft}
    >
      {spans.map(renderSpan)}
      {isEdited && (
        <Text variant="caption" color="muted">
          {" (edited)"}
        </Text>
      )}
    </Text>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  bold: { fontWeight: "700" },
  italic: { fontStyle: "italic" },
  strike: { textDecorationLine: "line-through" },
  code: {
    fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
    fontSize: 13,
    backgroundColor: colors.fill,
  },
  mention: { fontWeight: "600", color: colors.accent, backgroundColor: colors.selected },
  ownMention: {
    fontWeight: "600",
    color: tones.warning.text,
    backgroundColor: tones.warning.background,
  },
  rightToLeft: { textAlign: "right", writingDirection: "rtl" },
}));
