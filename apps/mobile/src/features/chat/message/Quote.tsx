import type { Message } from "../../../api/types";
import { useUser } from "../../../client/hooks/useUser";
import { createStyles } from "../../../theme/createStyles";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { useMentionNames } from "../../people/useMentionNames";
import { summarizeMessage } from "../messagePreview";
import { useOpenMessage } from "../useOpenMessage";
import { useConversation } from "./ConversationContext";

interface QuoteProps {
  quote: NonNullable<Message["replyTo"]>;
  onLongPress?: () => void;
}

/** The message that a reply quotes. Pressing it scrolls to that message. */
export function Quote({ quote, onLongPress }: QuoteProps) {
  const styles = useStyles();
  const openMessage = useOpenMessage(useConversation().sessionId);
  const authorName = useUser(quote.authorId)?.displayName ?? "";
  const summary = summarizeMessage(quote, useMentionNames(quote.body));
  const title = quote.kind === "task_card" && quote.refId ? "Task" : authorName;
  return (
    <Touchable
      role="button"
      aria-label={`In reply to ${title}: ${summary}`}
      hitSlop={4}
      onPress={() => openMessage(quote.id)}
      onLongPress={onLongPress}
      style={styles.quote}
    >
      <Text variant="secondary" weight="semibold" color="secondary" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="secondary" color="muted" numberOfLines={1}>
        {summary}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  quote: {
    minHeight: 36,
    marginVertical: spacing.xs,
    paddingLeft: spacing.sm,
    borderLeftWidth: 3,
    borderLeftColor: colors.borderStrong,
  },
}));
