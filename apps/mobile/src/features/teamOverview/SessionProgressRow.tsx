import { StyleSheet, View } from "react-native";

import { useSessionValue } from "../../client/hooks/useSession";
import { COMPACT_FONT_SCALE, spacing } from "../../theme/tokens";
import { ListRow } from "../../ui/ListRow";
import { ProgressBar } from "../../ui/ProgressBar";
import { Text } from "../../ui/Text";
import { SessionAvatar } from "../people/SessionAvatar";
import { FigureLine } from "./FigureLine";
import { describeProgress, getCompletedPercent, type SessionProgress } from "./figures";

interface SessionProgressRowProps {
  progress: SessionProgress;
  now: Date;
  onPress: () => void;
}

export function SessionProgressRow({ progress, now, onPress }: SessionProgressRowProps) {
  const { sessionId, open, completed, overdue } = progress;
  const name = useSessionValue(sessionId, (session) => session?.name);
  if (name === undefined) return null;
  const percent = getCompletedPercent(progress);
  const detail = describeProgress(progress, now);

  return (
    <ListRow
      title={<Text weight="medium">{name}</Text>}
      accessibilityLabel={`${name}: ${percent}% completed, ${overdue} overdue. ${detail}`}
      lineCount={1}
      leading={<SessionAvatar session={{ id: sessionId, name, directUserId: null }} size={40} />}
      trailing={
        <View style={styles.progress}>
          <ProgressBar
            progress={percent / 100}
            label={`${completed} of ${open + completed} tasks completed`}
            style={styles.bar}
          />
          <Text
            aria-hidden
            variant="secondary"
            color="muted"
            align="right"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.percent}
          >
            {`${percent}%`}
          </Text>
        </View>
      }
      onPress={onPress}
    >
      <FigureLine overdueCount={overdue} detail={detail} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  bar: { width: 48 },
  percent: { minWidth: 36 },
});
