import { useMemo } from "react";
import { Platform } from "react-native";

import { useClient } from "../../../client/hooks/useClient";
import { parseMarkdown, type Span } from "../../../lib/markdown";
import { formatMention, replaceMentions } from "../../../lib/mentionTokens";
import { isRightToLeft } from "../../../lib/text";
import { useServices } from "../../../platform/services";
import { createStyles } from "../../../theme/createStyles";
import { showToast } from "../../../ui/overlays/showToast";
import { Text } from "../../../ui/Text";
import { openAppLink } from "../../links/openAppLink";
import { useMentionNames } from "../../people/useMentionNames";

interface MessageTextProps {
  body: string;
  mentions: string[];
  isEdited?: boolean;
  /** Shortens the text and leaves its links inert, for use inside a button. */
  previewLineCount?: number;
  onLongPress?: () => void;
}

export function MessageText(props: MessageTextProps) {
  const { body, mentions, isEdited, previewLineCount, onLongPress } = props;
  const styles = useStyles();
  const { links } = useServices();
  const { userId: currentUserId } = useClient();
  const getName = useMentionNames(body);
  const spans = useMemo(() => parseMarkdown(body), [body]);

  async function openLink(url: string) {
    try {
      if (!openAppLink(url)) await links.openUrl(url);
    } catch {
      showToast({ tone: "danger", message: "No app on this phone can open that link." });
    }
  }

  function renderSpan({ text, marks, url, userId }: Span, index: number) {
    const markStyles = marks.map((mark) => styles[mark]);
    if (userId) {
      const highlight = userId === currentUserId ? styles.ownMention : styles.mention;
      return (
        <Text key={index} style={[markStyles, mentions.includes(userId) && highlight]}>
          {formatMention(getName(userId))}
        </Text>
      );
    }
    if (url && previewLineCount === undefined) {
      return (
        <Text
          key={index}
          role="link"
          onPress={() => void openLink(url)}
          onLongPress={onLongPress}
          style={[markStyles, styles.link]}
        >
          {text}
        </Text>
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
  link: { color: colors.accent, textDecorationLine: "underline" },
  mention: { fontWeight: "600", color: colors.accent, backgroundColor: colors.selected },
  ownMention: {
    fontWeight: "600",
    color: tones.warning.text,
    backgroundColor: tones.warning.background,
  },
  rightToLeft: { textAlign: "right", writingDirection: "rtl" },
}));
