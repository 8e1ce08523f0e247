import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type Ref,
} from "react";
import { StyleSheet, View } from "react-native";
import type { FlatList } from "react-native-gesture-handler";
import { disableMaintenanceNotice, GiftedChat } from "react-native-gifted-chat";

import type { OutboxEntry } from "../../../client/outbox";
import { createStyles } from "../../../theme/createStyles";
import { Frozen } from "../../../ui/Frozen";
import { ListSkeleton } from "../../../ui/ListSkeleton";
import { useChatSlots } from "../chatSlots";
import { useViewableKeys } from "../useViewableKeys";
import { BACKLOG_SIZE, type ChatTarget } from "./chatTarget";
import { HistoryRow } from "./HistoryRow";
import { PageStatus } from "./PageStatus";
import type { Row } from "./rows";
import { UnreadControls } from "./UnreadControls";
import { NEWER_BATCH_SIZE, type History } from "./useHistory";
import { useRows } from "./useRows";
import { useTargetScroll } from "./useTargetScroll";
import { useUnreadDivider } from "./useUnreadDivider";

disableMaintenanceNotice();

/** Up to this scroll offset, the latest message is on screen and new ones scroll in. */
const LATEST_OFFSET_THRESHOLD = 80;
const LOAD_NEWER_OFFSET_THRESHOLD = 400;
/** A row can be taller than the list. One that is wholly on screen is always viewable. */
const VIEWABILITY_THRESHOLD = { viewAreaCoveragePercentThreshold: 15 };
/** Without it, FlatList wraps `renderItem` anew in each render, and so renders every cell. */
const MEMOIZED_CELL_PROPS = { strictMode: true };
const NO_ENTRIES: OutboxEntry[] = [];

export interface MessageListHandle {
  isAtLatest: boolean;
  showLatest: () => void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  sessionId: string;
  history: History;
  entries: OutboxEntry[];
  target: ChatTarget;
  isVisible: boolean;
  onJump: (target: ChatTarget) => void;
}

export function MessageList(props: MessageListProps) {
  const { ref, sessionId, history, target, isVisible, onJump } = props;
  const { messages, hasNewer, loadNewer } = history;
  const styles = useStyles();
  const { PendingUploads } = useChatSlots();
  const listRef = useRef<FlatList<Row>>(null!);
  const [isNearEnd, setIsNearEnd] = useState(true);
  const [jumpCount, setJumpCount] = useState(0);
  const { viewableKeys, viewabilityProps } = useViewableKeys(VIEWABILITY_THRESHOLD);
  const { divider, countUnreadAfter } = useUnreadDivider(sessionId, history, isVisible);
  const firstUnreadId = divider?.messageId;
  const linkedId = target.type === "message" ? target.messageId : undefined;
  const entries = hasNewer ? NO_ENTRIES : props.entries;
  const { rows, expandedId, expandGroup } = useRows({ messages, entries, firstUnreadId, linkedId });

  const [initialId] = useState(target.type === "unread" ? firstUnreadId : linkedId);
  // An inverted list grows upward, so it scrolls back to the first card that an expansion added.
  const targetId = expandedId ?? initialId;
  // The list is inverted: index 0 is the newest row.
  const targetIndex = rows.findIndex((row) => row._id === targetId);
  const targetScroll = useTargetScroll(listRef, {
    id: targetId,
    index: targetIndex < 0 ? undefined : targetIndex,
    position: target.type === "unread" && !expandedId ? "top" : "center",
  });
  const { isPositioned, isHighlighted, onListLayout, onTargetLayout, targetListProps } =
    targetScroll;
  // The list mounts at its end, which must not show before a target that is far from it.
  const isCovered = targetScroll.isAwaitingScroll && !expandedId && targetIndex >= BACKLOG_SIZE;
  // The target must be among the first rows, which are always measured.
  const [initialRowCount] = useState(Math.max(targetIndex, 0) + NEWER_BATCH_SIZE);
  const isAtLatest = isPositioned && isNearEnd && !hasNewer;

  // A list that reached its end while it was being positioned sends no further scroll event.
  const loadNewerAtEnd = useEffectEvent(() => isNearEnd && loadNewer());
  useEffect(() => {
    if (isPositioned) loadNewerAtEnd();
  }, [isPositioned]);

  function showLatest() {
    if (hasNewer) return onJump({ type: "latest" });
    // Set ahead of the scroll event, so that a message sent in the same render scrolls in too.
    setIsNearEnd(true);
    setJumpCount((count) => count + 1);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }
  useImperativeHandle(ref, () => ({ isAtLatest, showLatest }));

  const highlightedId = isHighlighted && !expandedId ? linkedId : undefined;
  const renderRow = useCallback(
    ({ item: row }: { item: Row }) => (
      <HistoryRow
        row={row}
        unreadDivider={row._id === divider?.messageId ? divider : undefined}
        isHighlighted={row._id === highlightedId}
        onLayout={row._id === initialId ? onTargetLayout : undefined}
        onExpandGroup={expandGroup}
      />
    ),
    [divider, expandGroup, highlightedId, initialId, onTargetLayout],
  );

  return (
    <View onLayout={onListLayout} style={styles.list}>
      {/* A new message changes every cell's index, so a hidden chat skips their renders. */}
      <Frozen isFrozen={!isVisible && isPositioned}>
        <GiftedChat<Row>
          messages={rows}
          messagesContainerRef={listRef}
          isDayAnimationEnabled={false}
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
            // GiftedChat's own `renderItem` changes in every render, which renders every row.
            renderItem: renderRow,
            ...MEMOIZED_CELL_PROPS,
            contentContainerStyle: styles.content,
            initialNumToRender: initialRowCount,
            onEndReachedThreshold: 1,
            // On Android, the default can detach the row that anchors the scroll position.
            removeClippedSubviews: false,
            keyboardDismissMode: "on-drag",
            maintainVisibleContentPosition: {
              minIndexForVisible: 0,
              autoscrollToTopThreshold: isAtLatest ? LATEST_OFFSET_THRESHOLD : undefined,
            },
            ...targetListProps,
            ...viewabilityProps,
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
      </Frozen>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <ListSkeleton avatarSize={36} />
        </View>
      )}
      <UnreadControls
        sessionId={sessionId}
        history={history}
        rows={rows}
        viewableKeys={viewableKeys}
        target={target}
        targetId={initialId}
        jumpCount={jumpCount}
        isVisible={isVisible}
        canJumpToLatest={isPositioned && !isAtLatest}
        countUnreadAfter={countUnreadAfter}
        onShowLatest={showLatest}
        onJump={onJump}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  list: { flex: 1 },
  content: { paddingVertical: spacing.xs },
  cover: { backgroundColor: colors.background },
}));
