import Layers from "lucide-react-native/icons/layers";
import { memo } from "react";
import { View } from "react-native";

import type { Message } from "../../../api/types";
import { formatTime } from "../../../lib/dateFormat";
import { createStyles } from "../../../theme/createStyles";
import { MIN_TOUCH_SIZE } from "../../../theme/tokens";
import { Icon } from "../../../ui/Icon";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { ItemLine } from "../../items/ItemLine";
import { findCardKind } from "../../items/itemPresentations";
import { useChatSlots } from "../chatSlots";
import { EXPANSION_SIZE } from "../history/cardGroups";
import { useConversation } from "./ConversationContext";
import { MessageFrame } from "./MessageFrame";
import { PinnedLabel } from "./MessageRow";
import { Reactions } from "./Reactions";

interface GroupedCardRowProps {
  message: Message;
  hasHeader: boolean;
  isHighlighted: boolean;
  /** Set on the group's first row. */
  title: string | undefined;
  /** Set on the group's last row. */
  hiddenCount: number | undefined;
  onExpand: ((messageId: string) => void) | undefined;
}

/** One card of a folded group. Together, the rows draw one bordered box. */
export const GroupedCardRow = memo(function GroupedCardRow(props: GroupedCardRowProps) {
  const { message, title, hiddenCount, onExpand, ...frameProps } = props;
  const { sessionId, authorId, refId, body, pinnedAt, reactions } = message;
  const styles = useStyles();
  const { showActions } = useConversation();
  const { TaskLine } = useChatSlots();
  const kind = findCardKind(message.kind);
  if (!kind) return null;

  const Line = kind === "task" ? TaskLine : ItemLine;
  const onLongPress = () => showActions(message);
  const isLast = hiddenCount !== undefined;
  return (
    <MessageFrame
      {...frameProps}
      authorId={authorId}
      time={formatTime(message.createdAt)}
      onShowActions={onLongPress}
    >
      <View style={[styles.box, title !== undefined && styles.top, isLast && styles.bottom]}>
        {title !== undefined && (
          <View style={styles.header}>
            <View style={styles.icon}>
              <Icon icon={Layers} size={18} color="accent" />
            </View>
            <Text weight="semibold" style={styles.title}>
              {title}
            </Text>
          </View>
        )}
        <View style={styles.separator} />
        <Line
          sessionId={sessionId}
          itemId={refId}
          kind={kind}
          title={body}
          onLongPress={onLongPress}
        />
        {(pinnedAt !== null || reactions.length > 0) && (
          <View style={styles.details}>
            {pinnedAt !== null && <PinnedLabel />}
            <Reactions message={message} />
          </View>
        )}
        {isLast && hiddenCount > 0 && (
          <>
            <View style={styles.separator} />
            <Touchable role="button" onPress={() => onExpand?.(message.id)} style={styles.expand}>
              <Text variant="secondary" weight="semibold" color="accent">
                {`Show ${Math.min(hiddenCount, EXPANSION_SIZE)} more`}
              </Text>
            </Touchable>
          </>
        )}
      </View>
    </MessageFrame>
  );
});

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  // The negative margin spans the vertical padding of `MessageFrame`.
  box: { marginVertical: -2, borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.border },
  top: {
    marginTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  bottom: {
    marginBottom: 2,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center" },
  icon: { width: MIN_TOUCH_SIZE, alignItems: "center" },
  title: { flex: 1, paddingVertical: spacing.xs, paddingRight: spacing.md },
  separator: { height: 1, marginHorizontal: spacing.md, backgroundColor: colors.fill },
  details: { paddingLeft: MIN_TOUCH_SIZE, paddingBottom: spacing.xs },
  expand: { justifyContent: "center", paddingHorizontal: spacing.md },
}));
