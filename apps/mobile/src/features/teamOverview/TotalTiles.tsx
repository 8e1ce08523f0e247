import { View } from "react-native";

import { formatNumber } from "../../lib/text";
import { createStyles } from "../../theme/createStyles";
import { COMPACT_FONT_SCALE } from "../../theme/tokens";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { FIGURE_TEXTS, TOTAL_FIGURES, type Figure, type TaskCounts } from "./figures";

const COUNT_COLORS = { overdue: "danger", blocked: "warning", unassigned: "text" } as const;

interface TotalTilesProps {
  counts: TaskCounts;
  onPress: (figure: Figure) => void;
}

export function TotalTiles({ counts, onPress }: TotalTilesProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {TOTAL_FIGURES.map((figure) => (
        <Touchable
          accessibilityRole="button"
          key={figure}
          aria-label={`${formatNumber(counts[figure])} ${figure}`}
          onPress={() => onPress(figure)}
          style={styles.tile}
        >
          <Text
            variant="title"
            color={counts[figure] > 0 ? COUNT_COLORS[figure] : "muted"}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatNumber(counts[figure])}
          </Text>
          <Text
            variant="secondary"
            color="muted"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {FIGURE_TEXTS[figure].label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  row: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  tile: {
    flex: 1,
    paddingLeft: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
}));
