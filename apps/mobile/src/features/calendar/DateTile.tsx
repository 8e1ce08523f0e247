import { View } from "react-native";

import { formatDate } from "../../lib/dateFormat";
import { createStyles } from "../../theme/createStyles";
import { COMPACT_FONT_SCALE } from "../../theme/tokens";
import { Text } from "../../ui/Text";

/** The month over the day. Screen readers skip it, so adjacent text must give the date. */
export function DateTile({ date, isLarge = false }: { date: Date; isLarge?: boolean }) {
  const styles = useStyles();
  const textProps = { color: "event", maxFontSizeMultiplier: COMPACT_FONT_SCALE } as const;
  return (
    <View aria-hidden style={[styles.tile, isLarge && styles.largeTile]}>
      <Text {...textProps} weight="bold" style={styles.month}>
        {formatDate(date, { month: "short" })}
      </Text>
      <Text {...textProps} variant={isLarge ? "title" : "header"}>
        {String(date.getDate())}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing, tones }) => ({
  tile: {
    minWidth: 42,
    alignItems: "center",
    padding: spacing.xs,
    paddingBottom: 2,
    borderRadius: radius.input,
    backgroundColor: tones.event.background,
  },
  largeTile: { minWidth: 52, paddingTop: 7, paddingBottom: 3, borderRadius: radius.button },
  month: { fontSize: 11, lineHeight: 13, textTransform: "uppercase" },
}));
