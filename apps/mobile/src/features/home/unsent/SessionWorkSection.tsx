import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useClient } from "../../../client/hooks/useClient";
import { useDirectUserId, useSessionValue } from "../../../client/hooks/useSession";
import type { OutboxEntry } from "../../../client/outbox";
import { spacing } from "../../../theme/tokens";
import { ListRow } from "../../../ui/ListRow";
import { Text } from "../../../ui/Text";
import { DraftCard, UnsentTextCard } from "../../chat/unsent/UnsentTextCard";
import { UploadCard } from "../../files/uploads/UploadCard";
import { SessionAvatar } from "../../people/SessionAvatar";
import { UnsentTasksCard } from "../../tasks/quickAdd/UnsentTasksCard";
import type { SessionWork } from "./sessionWork";

function MessageCard({ entry, isBlocked }: { entry: OutboxEntry; isBlocked: boolean }) {
  const { outbox, unsentWork } = useClient();
  const { message, hasFailed, errorMessage } = entry;
  const failureStatus = isBlocked ? "Not sent" : `Not sent. ${errorMessage}`;
  return (
    <UnsentTextCard
      noun="message"
      status={hasFailed ? failureStatus : "Sending…"}
      hasFailed={hasFailed}
      body={message.body}
      onRetry={hasFailed && !isBlocked ? () => outbox.enqueueMessage(message) : undefined}
      onDiscard={() => unsentWork.cancelEntry(entry)}
    />
  );
}

export function SessionWorkSection({ work }: { work: SessionWork }) {
  const { sessionId, blockReason } = work;
  const navigation = useNavigation();
  const { nameStore, taskQueue } = useClient().unsentWork;
  const name = useStore(nameStore, (names) => names[sessionId] ?? "Session");
  const isReachable = useSessionValue(sessionId, (session) => session !== undefined);
  const directUserId = useDirectUserId(sessionId);
  const isBlocked = blockReason !== undefined;

  return (
    <View>
      <ListRow
        title={
          <Text variant="row" weight="semibold">
            {name}
          </Text>
        }
        subtitle={blockReason}
        lineCount={0}
        leading={<SessionAvatar session={{ id: sessionId, name, directUserId }} />}
        hasChevron={isReachable}
        onPress={isReachable ? () => navigation.navigate("Session", { sessionId }) : undefined}
      />
      <View style={styles.cards}>
        {work.messages.map((entry) => (
          <MessageCard key={entry.id} entry={entry} isBlocked={isBlocked} />
        ))}
        {work.uploads.map((upload) => (
          <UploadCard key={upload.id} upload={upload} isReasonHidden={isBlocked} />
        ))}
        {work.taskEntries.map((entry) => (
          <UnsentTasksCard
            key={entry.id}
            entry={entry}
            isBlocked={isBlocked}
            onDiscard={() => taskQueue.removeEntry(entry.id)}
          />
        ))}
        {work.drafts.map((draft) => (
          <DraftCard key={draft.id} draft={draft} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
