import { memo } from "react";
import { View, type ViewProps } from "react-native";

import { ConversationRow } from "../message/ConversationRow";
import { DayDivider, UnreadDivider } from "./Dividers";
import type { Row } from "./rows";
import type { UnreadDividerState } from "./useUnreadDivider";

interface HistoryRowProps {
  row: Row;
  /** Set for the first unread row. */
  unreadDivider: UnreadDividerState | undefined;
  isHighlighted: boolean;
  onLayout: ViewProps["onLayout"];
  onExpandGroup: (messageId: string) => void;
}

/** A row of the chat, below its divider. An unread divider replaces the day's. */
export const HistoryRow = memo(function HistoryRow(props: HistoryRowProps) {
  const { row, unreadDivider, isHighlighted, onLayout, onExpandGroup } = props;
  const dayTime = row.isDayStart ? row.createdAt : undefined;
  // One view, because the cell of an inverted list reverses the order of its children.
  return (
    <View>
      {dayTime !== undefined && !unreadDivider && <DayDivider time={dayTime} />}
      <View onLayout={onLayout}>
        {unreadDivider && <UnreadDivider {...unreadDivider} dayTime={dayTime} />}
        <ConversationRow row={row} isHighlighted={isHighlighted} onExpandGroup={onExpandGroup} />
      </View>
    </View>
  );
});
