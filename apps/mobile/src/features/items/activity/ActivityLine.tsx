import { StyleSheet, View } from "react-native";

import { useUsers } from "../../../client/hooks/useUser";
import { formatListTimestamp } from "../../../lib/dateFormat";
import { getFirstName, isolateName, preventLineBreaks } from "../../../lib/text";
import { spacing } from "../../../theme/tokens";
import { Icon } from "../../../ui/Icon";
import { presentOverlay } from "../../../ui/overlays/overlayStore";
import { SheetBody } from "../../../ui/overlays/SheetBody";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { useLineHeight } from "../../../ui/useLineHeight";
import { useNow } from "../../../ui/useNow";
import {
  describeActivity,
  type ActivityEntry,
  type ActivityPhrase,
  type DescribeEntry,
} from "./describeActivity";

interface ActivityLineProps {
  entry: ActivityEntry;
  /** Names the item in a sentence: "task". */
  noun: string;
  describeEntry?: DescribeEntry;
}

function listUserIds({ actorId, before, after }: ActivityEntry): string[] {
  const userIds = [actorId, before?.assigneeId, after?.assigneeId, after?.approverId];
  userIds.push(...(before?.attendeeIds ?? []), ...(after?.attendeeIds ?? []));
  return userIds.filter((userId) => typeof userId === "string");
}

function Version({ label, text }: { label: string; text: string }) {
  return (
    <View>
      <Text variant="secondary" weight="semibold" color="muted">
        {label}
      </Text>
      <Text selectable align="content" color={text ? "text" : "muted"}>
        {text || "Empty"}
      </Text>
    </View>
  );
}

function showVersions({ before, after }: NonNullable<ActivityPhrase["versions"]>) {
  void presentOverlay({ label: "What changed" }, () => (
    <SheetBody title="What changed" isPadded>
      <Version label="Before" text={before} />
      <Version label="After" text={after} />
    </SheetBody>
  ));
}

/** "Ben moved the due date from 7 Jul to 9 Jul · 9:02", aligned with message rows. */
export function ActivityLine({ entry, noun, describeEntry }: ActivityLineProps) {
  const now = useNow();
  const lineHeight = useLineHeight("secondary");
  const userIds = listUserIds(entry);
  const users = useUsers(userIds);

  function getName(userId: string | null | undefined): string {
    const user = users.find((candidate) => candidate?.id === userId);
    return user ? isolateName(getFirstName(user.displayName)) : "someone";
  }

  const { icon, text, versions } = describeEntry?.(entry, getName) ?? describeActivity(entry, noun);
  const time = preventLineBreaks(formatListTimestamp(entry.createdAt, now));
  const content = (
    <View style={styles.line}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon icon={icon} size={15} color="muted" />
      </View>
      <Text variant="secondary" color="muted" style={styles.text}>
        <Text weight="semibold">{entry.actorId ? getName(entry.actorId) : "Threadwork"}</Text>
        {` ${text} · ${time}`}
        {versions && <Text color="accent"> · Show</Text>}
      </Text>
    </View>
  );

  if (!versions) return content;
  return (
    <Touchable
      accessibilityRole="button"
      feedback="highlight"
      hitSlop={spacing.sm}
      onPress={() => showVersions(versions)}
      style={styles.pressable}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 10, paddingHorizontal: spacing.gutter, paddingVertical: 5 },
  // As wide as a message's avatar.
  icon: { width: 36, alignItems: "center", justifyContent: "center" },
  text: { flex: 1 },
  // With `hitSlop`, the target is 44 pt high.
  pressable: { minHeight: 28 },
});
