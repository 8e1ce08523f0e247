import Calendar from "lucide-react-native/icons/calendar";
import CircleCheckBig from "lucide-react-native/icons/circle-check-big";
import ListChecks from "lucide-react-native/icons/list-checks";
import MapPin from "lucide-react-native/icons/map-pin";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import TextAlignStart from "lucide-react-native/icons/text-align-start";
import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import { useCachedItem } from "../../client/hooks/useContent";
import { useDirectUserId, useSession } from "../../client/hooks/useSession";
import { useUser } from "../../client/hooks/useUser";
import { formatListTimestamp, formatShortDate, formatTime } from "../../lib/dateFormat";
import { formatFileSize } from "../../lib/fileSize";
import { toPlainText } from "../../lib/plainText";
import { describeRecurrenceShort } from "../../lib/recurrence/describeRecurrence";
import { isRightToLeft, pluralize } from "../../lib/text";
import { COMPACT_FONT_SCALE, spacing } from "../../theme/tokens";
import { IconTile } from "../../ui/IconTile";
import { ListRow } from "../../ui/ListRow";
import { Tag } from "../../ui/Tag";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { useIsLargeText } from "../../ui/useIsLargeText";
import { useNow } from "../../ui/useNow";
import { createEventEntry } from "../calendar/entries";
import { FileTile } from "../files/FileTile";
import { useMentionNames } from "../people/useMentionNames";
import { SessionAvatar } from "../people/SessionAvatar";
import { UserAvatar } from "../people/UserAvatar";
import { listTaskDetails } from "../tasks/taskDetails";
import { STATUS_APPEARANCE } from "../tasks/taskLabels";
import { getSnippetLineCount } from "./highlight";
import { HighlightedText } from "./HighlightedText";
import { MatchedDetails } from "./MatchedDetails";

const LEADING_SIZE = 36;

interface RowProps {
  sessionId: string;
  id: string;
  query: string;
  /** The name of the hit's session. Undefined when all hits are from one session. */
  sessionName: string | undefined;
  onPress: () => void;
}

function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(" · ");
}

/** A direct session is named after `directUserId`, so "in" would read "Ben in Ben". */
function describeAudience(
  sessionName: string,
  authorId: string,
  directUserId: string | null,
): string {
  if (directUserId === null) return `in ${sessionName}`;
  return authorId === directUserId ? "to you" : `to ${sessionName}`;
}

function ItemTile(props: Pick<ComponentProps<typeof IconTile>, "icon" | "tone">) {
  return (
    <View style={styles.topAligned}>
      <IconTile {...props} size={LEADING_SIZE} />
    </View>
  );
}

export function SessionHit({ sessionId, query, onPress }: RowProps) {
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

export function MessageHit({ sessionId, id, query, sessionName, onPress }: RowProps) {
  const message = useCachedItem(sessionId, "message", id);
  const author = useUser(message?.authorId);
  const getMentionName = useMentionNames(message?.body ?? "");
  const directUserId = useDirectUserId(sessionId);
  const isLargeText = useIsLargeText();
  if (!message || message.deleted) return null;
  const audience = sessionName && describeAudience(sessionName, message.authorId, directUserId);
  const audienceText = (
    <Text variant="secondary" color="muted" numberOfLines={1}>
      {audience}
    </Text>
  );
  const text = toPlainText(message.body, getMentionName);
  return (
    <Touchable role="button" feedback="highlight" onPress={onPress} style={styles.message}>
      <UserAvatar userId={message.authorId} size={LEADING_SIZE} />
      <View style={styles.fill}>
        <View style={styles.byline}>
          <Text
            weight="semibold"
            numberOfLines={1}
            style={isLargeText ? styles.fill : styles.author}
          >
            {author?.displayName}
          </Text>
          {!isLargeText && <View style={styles.fill}>{audienceText}</View>}
          <Text variant="caption" color="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatListTimestamp(message.createdAt)}
          </Text>
        </View>
        {isLargeText && audience !== undefined && audienceText}
        <Text
          numberOfLines={getSnippetLineCount(query)}
          align={isRightToLeft(text) ? "right" : "left"}
        >
          <HighlightedText text={text} query={query} />
        </Text>
      </View>
    </Touchable>
  );
}

export function TaskHit({ sessionId, id, query, sessionName, onPress }: RowProps) {
  const task = useCachedItem(sessionId, "task", id);
  const assignee = useUser(task?.assigneeId);
  const now = useNow();
  if (!task) return null;
  const details = listTaskDetails(task, { now, hasStatus: true });
  const { tone } = STATUS_APPEARANCE[task.status];
  return (
    <ListRow
      title={<HighlightedText text={task.title} query={query} />}
      subtitle={joinDetails(sessionName, task.assigneeId ? assignee?.displayName : "Unassigned")}
      leading={<ItemTile icon={CircleCheckBig} tone={tone} />}
      onPress={onPress}
    >
      <MatchedDetails
        title={task.title}
        details={[{ text: task.description, icon: TextAlignStart }]}
        query={query}
      />
      <View style={details.length > 0 && styles.tags}>
        {details.map(({ key, ...detail }) => (
          <Tag key={key} {...detail} />
        ))}
      </View>
    </ListRow>
  );
}

export function EventHit({ sessionId, id, query, sessionName, onPress }: RowProps) {
  const event = useCachedItem(sessionId, "event", id);
  if (!event) return null;
  const { start, isAllDay } = createEventEntry(event);
  const day = event.recurrence ? describeRecurrenceShort(event.recurrence) : formatShortDate(start);
  const details = [
    { text: event.location, icon: MapPin },
    { text: event.notes, icon: TextAlignStart },
  ];
  return (
    <ListRow
      title={<HighlightedText text={event.title} query={query} />}
      subtitle={joinDetails(sessionName, isAllDay ? day : `${day}, ${formatTime(start)}`)}
      leading={<ItemTile icon={Calendar} tone="event" />}
      onPress={onPress}
    >
      <MatchedDetails title={event.title} details={details} query={query} />
    </ListRow>
  );
}

export function ChecklistHit({ sessionId, id, query, sessionName, onPress }: RowProps) {
  const checklist = useCachedItem(sessionId, "checklist", id);
  if (!checklist) return null;
  const { title, items, taskId } = checklist;
  const progress = `${items.filter(({ done }) => done).length} of ${items.length}`;
  const details = items.map(({ text, done }) => ({ text, icon: done ? SquareCheck : Square }));
  return (
    <ListRow
      title={<HighlightedText text={title} query={query} />}
      subtitle={joinDetails(
        sessionName,
        items.length > 0 && `${progress} ${taskId ? "subtasks done" : "done"}`,
      )}
      leading={<ItemTile icon={ListChecks} />}
      onPress={onPress}
    >
      <MatchedDetails title={title} details={details} query={query} />
    </ListRow>
  );
}

export function FileHit({ sessionId, id, query, sessionName, onPress }: RowProps) {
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
