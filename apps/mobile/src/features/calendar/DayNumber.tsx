import { View } from "react-native";

import { createStyles } from "../../theme/createStyles";
import type { ColorRole } from "../../theme/themes";
import { COMPACT_FONT_SCALE } from "../../theme/tokens";
import { Text } from "../../ui/Text";

interface DayNumberProps {
  day: Date;
  isToday: boolean;
  isSelected?: boolean;
  isMuted?: boolean;
}

function getTextColor({ isToday, isSelected, isMuted }: DayNumberProps): ColorRole {
  if (isSelected) return "onPrimary";
  if (isToday) return "accent";
  return isMuted ? "muted" : "text";
}

export function DayNumber(props: DayNumberProps) {
  const { day, isToday, isSelected } = props;
  const styles = useStyles();
  return (
    <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
      <Text
        color={getTextColor(props)}
        weight={isToday || isSelected ? "bold" : "regular"}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {String(day.getDate())}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    width: 34,
    height: 34,
    alignItems: "center",
    justifyContent: "center",
    // Keeps the radius on Android when the background color is added later.
    overflow: "hidden",
    borderRadius: 17,
  },
  today: { backgroundColor: colors.selected },
  selected: { backgroundColor: colors.primary },
}));
