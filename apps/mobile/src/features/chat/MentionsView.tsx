import AtSign from "lucide-react-native/icons/at-sign";

import { Divider } from "../../ui/Divider";
import { EmptyState } from "../../ui/EmptyState";
import { LoadState } from "../../ui/LoadState";
import { RecyclerList } from "../../ui/RecyclerList";
import { useBottomInset } from "../../ui/useBottomInset";
import type { SessionViewProps } from "../items/sessionViews";
import { PageStatus } from "./history/PageStatus";
import { MessageLinkRow } from "./message/MessageLinkRow";
import { useMentions } from "./useMentions";
import { useOpenMessage } from "./useOpenMessage";
import { useSeenMentions } from "./useSeenMentions";

/** The session's messages that mention the user, newest first. */
export function MentionsView({ sessionId, isActive }: SessionViewProps) {
  const paddingBottom = useBottomInset();
  const openMessage = useOpenMessage(sessionId);
  const { mentions, query } = useMentions(sessionId);
  const { newSequences, viewabilityProps } = useSeenMentions(sessionId, mentions, isActive);

  if (mentions.length === 0) {
    if (!query.data) return <LoadState query={query} />;
    return (
      <EmptyState
        icon={AtSign}
        title="No mentions yet"
        message="When someone mentions you in this session, the message appears here."
      />
    );
  }
  const pageQuery = { ...query, refetch: query.data ? query.fetchNextPage : query.refetch };
  return (
    <RecyclerList
      {...viewabilityProps}
      data={mentions}
      extraData={newSequences}
      keyExtractor={(message) => message.id}
      renderItem={({ item }) => (
        <MessageLinkRow
          message={item}
          isUnread={newSequences.includes(item.sequence)}
          onPress={() => openMessage(item.id)}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListFooterComponent={
        query.hasNextPage || query.isError ? (
          <PageStatus query={pageQuery} failureMessage="Earlier mentions didn't load." />
        ) : null
      }
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
      }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
