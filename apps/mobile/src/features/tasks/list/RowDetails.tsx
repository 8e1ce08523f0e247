import { StyleSheet, View } from "react-native";

import type { Task } from "../../../api/types";
import { useSessionValue } from "../../../client/hooks/useSession";
import { useTheme } from "../../../theme/ThemeProvider";
import { Text } from "../../../ui/Text";
import { useNow } from "../../../ui/useNow";
import { listTaskDetails, type TaskDetail } from "../taskDetails";
import { useSectionName } from "../useTaskContent";

export interface RowDetailOptions {
  /** For a list that spans sessions. */
  hasSession?: boolean;
  /** Set these to false where a heading says the same. */
  hasSection?: boolean;
  hasDueDay?: boolean;
}

/** The line under a row's title. Renders nothing for a task with only default values. */
export function RowDetails(props: RowDetailOptions & { task: Task }) {
  const { task, hasSession = false, hasSection = true, hasDueDay } = props;
  const now = useNow();
  const sessionName = useSessionValue(task.sessionId, (session) => session?.name);
  const sectionName = useSectionName(task.sessionId, hasSection ? task.sectionId : null);
  const hasStatus = task.status !== "completed";
  const details = listTaskDetails(task, {
    now,
    hasStatus,
    hasDueDay,
    sectionName,
    isCompact: true,
  });
  if (hasSession && sessionName) details.unshift({ key: "session", label: sessionName });
  if (details.length === 0) return null;

  return (
    <View style={styles.details}>
      {details.map(({ key, ...detail }) => (
        <Detail key={key} {...detail} />
      ))}
    </View>
  );
}

function Detail({
  label,
  accessibilityLabel,
  icon: Glyph,
  tone = "neutral",
}: Omit<TaskDetail, "key">) {
  const { colors, tones } = useTheme();
  const color = tone === "neutral" ? colors.muted : tones[tone].text;
  return (
    <View style={styles.detail}>
      {Glyph && <Glyph size={13} color={color} aria-hidden />}
      <Text
        variant="secondary"
        numberOfLines={1}
        aria-label={accessibilityLabel}
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: "row", flexWrap: "wrap", columnGap: 10, rowGap: 1 },
  detail: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 3 },
  label: { flexShrink: 1 },
});
