import { useNavigation } from "@react-navigation/native";
import CircleCheckBig from "lucide-react-native/icons/circle-check-big";
import { StyleSheet, View } from "react-native";

import { useCachedItem } from "../../client/hooks/useContent";
import { useSession, useSessionValue } from "../../client/hooks/useSession";
import { useUser } from "../../client/hooks/useUser";
import { formatListTimestamp } from "../../lib/dateFormat";
import { formatFileSize } from "../../lib/fileSize";
import { toPlainText } from "../../lib/plainText";
import { isRightToLeft, pluralize } from "../../lib/text";
import { spacing } from "../../theme/tokens";
import { IconTile } from "../../ui/IconTile";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { FileTile } from "../files/FileTile";
import { useMentionNames } from "../people/useMentionNames";
import { SessionAvatar } from "../people/SessionAvatar";
import { UserAvatar } from "../people/UserAvatar";
import { STATUS_APPEARANCE } from "../tasks/taskLabels";
import { DueTag, PriorityTag, StatusTag } from "../tasks/TaskTags";
import { HighlightedText } from "./HighlightedText";
import type { Hit } from "./resultRows";

const LEADING_SIZE = 36;

interface RowProps {
  sessionId: string;
  id: string;
  query: string;
  /** The name of the hit's session. Undefined when all hits are from one session. */
  sessionName: string | undefined;
  onPress: () => void;
}

function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(" · ");
}

function SessionHit({ sessionId, query, onPress }: RowProps) {
  const session = useSession(sessionId);
  if (!session) return null;
  return (
    <ListRow
      title={<HighlightedText text={session.name} query={query} />}
      subtitle={
        session.directUserId
          ? "Direct conversation"
          : joinDetails(
              session.archived && "Archived",
              session.type === "chat" ? "Chat session" : "Full session",
              pluralize(session.peopleCount, "person", "people"),
            )
      }
      leading={<SessionAvatar session={session} size={LEADING_SIZE} />}
      onPress={onPress}
    />
  );
}

function MessageHit({ sessionId, id, query, sessionName, onPress }: RowProps) {
  const message = useCachedItem(sessionId, "message", id);
  const author = useUser(message?.authorId);
  const getMentionName = useMentionNames(message?.body ?? "");
  if (!message || message.deleted) return null;
  const text = toPlainText(message.body, getMentionName);
  return (
    <Touchable role="button" feedback="highlight" onPress={onPress} style={styles.message}>
      <UserAvatar userId={message.authorId} size={LEADING_SIZE} />
      <View style={styles.fill}>
        <View style={styles.byline}>
          <Text weight="semibold" numberOfLines={1} style={styles.author}>
            {author?.displayName}
          </Text>
          <Text variant="secondary" color="muted" numberOfLines={1} style={styles.fill}>
            {sessionName && `in ${sessionName}`}
          </Text>
          <Text variant="caption" color="muted">
            {formatListTimestamp(message.createdAt)}
          </Text>
        </View>
        <Text numberOfLines={3} align={isRightToLeft(text) ? "right" : "left"}>
          <HighlightedText text={text} query={query} />
        </Text>
      </View>
    </Touchable>
  );
}

function TaskHit({ sessionId, id, query, sessionName, onPress }: RowProps) {
  const task = useCachedItem(sessionId, "task", id);
  const assignee = useUser(task?.assigneeId);
  if (!task) return null;
  const { tone } = STATUS_APPEARANCE[task.status];
  return (
    <ListRow
      title={<HighlightedText text={task.title} query={query} />}
      subtitle={joinDetails(sessionName, task.assigneeId ? assignee?.displayName : "Unassigned")}
      leading={
        <View style={styles.topAligned}>
          <IconTile icon={CircleCheckBig} tone={tone} size={LEADING_SIZE} />
        </View>
      }
      onPress={onPress}
    >
      <View style={styles.tags}>
        <StatusTag status={task.status} />
        <PriorityTag priority={task.priority} />
        <DueTag task={task} />
      </View>
    </ListRow>
  );
}

function FileHit({ sessionId, id, query, sessionName, onPress }: RowProps) {
  const file = useCachedItem(sessionId, "file", id);
  if (!file) return null;
  return (
    <ListRow
      title={<HighlightedText text={file.name} query={query} />}
      subtitle={joinDetails(
        sessionName,
        formatFileSize(file.sizeBytes),
        formatListTimestamp(file.createdAt),
      )}
      leading={<FileTile file={file} size={LEADING_SIZE} />}
      onPress={onPress}
    />
  );
}

const HIT_COMPONENTS = { session: SessionHit, message: MessageHit, task: TaskHit, file: FileHit };

interface HitRowProps {
  hit: Hit;
  query: string;
  showsSession: boolean;
  onOpen: () => void;
}

export function HitRow({ hit, query, showsSession, onOpen }: HitRowProps) {
  const { sessionId, id } = hit;
  const navigation = useNavigation();
  const sessionName = useSessionValue(sessionId, (session) => session?.name);
  // Results that are still on screen must not show a session that has become unreachable.
  if (sessionName === undefined) return null;

  function openItem() {
    onOpen();
    switch (hit.type) {
      case "session":
        return navigation.navigate("Session", { sessionId });
      case "message":
        return navigation.navigate("Session", { sessionId, messageId: id });
      case "task":
        return navigation.navigate("Task", { sessionId, taskId: id });
      case "file":
        return navigation.navigate("File", { sessionId, fileId: id });
    }
  }

  const HitComponent = HIT_COMPONENTS[hit.type];
  return (
    <HitComponent
      sessionId={sessionId}
      id={id}
      query={query}
      sessionName={showsSession ? sessionName : undefined}
      onPress={openItem}
    />
  );
}

const styles = StyleSheet.create({
  message: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  fill: { flex: 1 },
  byline: { flexDirection: "row", alignItems: "baseline", gap: spacing.xs },
  author: { maxWidth: "55%" },
  topAligned: { alignSelf: "flex-start", paddingTop: 2 },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, paddingTop: spacing.xs },
});
