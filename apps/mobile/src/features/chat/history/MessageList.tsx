import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type Ref,
} from "react";
import { StyleSheet, View } from "react-native";
import type { FlatList } from "react-native-gesture-handler";
import { disableMaintenanceNotice, GiftedChat } from "react-native-gifted-chat";

import { useClient } from "../../../client/hooks/useClient";
import type { OutboxEntry } from "../../../client/outbox";
import { spacing } from "../../../theme/tokens";
import { useChatSlots } from "../chatSlots";
import { ConversationRow } from "../message/ConversationRow";
import { DayDivider } from "./Dividers";
import { JumpToLatestButton } from "./JumpToLatestButton";
import { PageStatus } from "./PageStatus";
import { buildRows, type Row } from "./rows";
import { NEWER_BATCH_SIZE, type History } from "./useHistory";
import { useReadMarker } from "./useReadMarker";
import { useTargetScroll } from "./useTargetScroll";

disableMaintenanceNotice();

/** Up to this scroll offset, the latest message is on screen and new ones scroll in. */
const LATEST_OFFSET_THRESHOLD = 80;
const LOAD_NEWER_OFFSET_THRESHOLD = 400;
const NO_ENTRIES: OutboxEntry[] = [];

export interface MessageListHandle {
  showLatest: () => void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  sessionId: string;
  history: History;
  entries: OutboxEntry[];
  targetId: string | undefined;
  isActive: boolean;
  onClearTarget: () => void;
}

export function MessageList(props: MessageListProps) {
  const { ref, sessionId, history, entries, targetId, isActive, onClearTarget } = props;
  const { messages, hasNewer, loadNewer } = history;
  const { userId } = useClient();
  const { PendingUploads } = useChatSlots();
  const unsentEntries = hasNewer ? NO_ENTRIES : entries;
  const listRef = useRef<FlatList<Row>>(null!);
  const [isNearEnd, setIsNearEnd] = useState(true);
  // The list is inverted: index 0 is the newest row.
  const targetMessageIndex = messages.findIndex((message) => message.id === targetId);
  const targetIndex =
    targetMessageIndex < 0
      ? undefined
      : messages.length + unsentEntries.length - 1 - targetMessageIndex;
  const { isPositioned, isHighlighted, onListLayout, onTargetLayout, targetListProps } =
    useTargetScroll(listRef, targetIndex);
  const isAtLatest = isPositioned && isNearEnd && !hasNewer;
  const firstUnreadId = useReadMarker({ sessionId, messages, isActive, isAtLatest });

  const rows = useMemo(
    () => buildRows({ messages, entries: unsentEntries, userId, firstUnreadId }).reverse(),
    [firstUnreadId, messages, unsentEntries, userId],
  );

  // A list that reached its end while it was being positioned sends no further scroll event.
  const loadNewerAtEnd = useEffectEvent(() => isNearEnd && loadNewer());
  useEffect(() => {
    if (isPositioned) loadNewerAtEnd();
  }, [isPositioned]);

  function showLatest() {
    if (hasNewer) return onClearTarget();
    // Set ahead of the scroll event, so that a message sent in the same render scrolls in too.
    setIsNearEnd(true);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }
  useImperativeHandle(ref, () => ({ showLatest }));

  return (
    <View onLayout={onListLayout} style={styles.list}>
      <GiftedChat<Row>
        messages={rows}
        messagesContainerRef={listRef}
        isDayAnimationEnabled={false}
        renderDay={({ createdAt }) => <DayDivider time={Number(createdAt)} />}
        renderMessage={({ currentMessage: row }) =>
          row._id === targetId ? (
            <View onLayout={onTargetLayout}>
              <ConversationRow row={row} isHighlighted={isHighlighted} />
            </View>
          ) : (
            <ConversationRow row={row} />
          )
        }
        renderLoadEarlier={() => (
          <PageStatus query={history.olderQuery} failureMessage="Earlier messages didn't load." />
        )}
        renderFooter={() =>
          hasNewer ? (
            <PageStatus query={history.newerQuery} failureMessage="Newer messages didn't load." />
          ) : (
            <PendingUploads sessionId={sessionId} />
          )
        }
        loadEarlierMessagesProps={{
          isAvailable: history.hasOlder,
          isLoading: false,
          isInfiniteScrollEnabled: true,
          onPress: history.loadOlder,
        }}
        listProps={{
          testID: "message-list",
          contentContainerStyle: styles.content,
          // The target must be among the first rows, which are always measured.
          initialNumToRender: targetId ? NEWER_BATCH_SIZE * 2 : NEWER_BATCH_SIZE,
          onEndReachedThreshold: 1,
          // On Android, the default can detach the row that anchors the scroll position.
          removeClippedSubviews: false,
          keyboardDismissMode: "on-drag",
          maintainVisibleContentPosition: {
            minIndexForVisible: 0,
            autoscrollToTopThreshold: isAtLatest ? LATEST_OFFSET_THRESHOLD : undefined,
          },
          ...targetListProps,
          onScroll({ contentOffset }) {
            setIsNearEnd(contentOffset.y <= LATEST_OFFSET_THRESHOLD);
            if (isPositioned && contentOffset.y <= LOAD_NEWER_OFFSET_THRESHOLD) loadNewer();
          },
        }}
        // This list remounts on a jump, so the composer and its keyboard inset are outside it.
        renderInputToolbar={() => null}
        keyboardAvoidingViewProps={{ enabled: false }}
        disableKeyboardProvider
      />
      {isPositioned && !isAtLatest && (
        <JumpToLatestButton sessionId={sessionId} onPress={showLatest} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingVertical: spacing.xs },
});
