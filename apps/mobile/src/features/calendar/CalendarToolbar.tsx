import ChevronDown from "lucide-react-native/icons/chevron-down";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { formatDate, formatMonth } from "../../lib/dateFormat";
import { COMPACT_FONT_SCALE, spacing } from "../../theme/tokens";
import { Icon } from "../../ui/Icon";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { SelectChip } from "../../ui/SelectChip";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { shiftPeriod, type CalendarMode, type Period } from "./periods";
import { pickDay } from "./pickDay";

const MODE_OPTIONS: { value: CalendarMode; label: string }[] = [
  { value: "month", label: "Month" },
  { value: "week", label: "Week" },
  { value: "day", label: "Day" },
];

/** In a narrower window, or with large text, the modes move into a menu. */
const MIN_SEGMENTED_WIDTH = 385;
/** A longer month title is abbreviated. */
const MAX_TITLE_LENGTH = 10;

interface CalendarToolbarProps {
  period: Period;
  onModeChange: (mode: CalendarMode) => void;
  onDateChange: (date: Date) => void;
}

function formatTitle({ mode, date }: Period): string {
  if (mode === "day") return formatDate(date, { weekday: "short", day: "numeric", month: "short" });
  const title = formatMonth(date);
  if (title.length <= MAX_TITLE_LENGTH) return title;
  return formatDate(date, { month: "short", year: "numeric" });
}

export function CalendarToolbar({ period, onModeChange, onDateChange }: CalendarToolbarProps) {
  const { width, fontScale } = useWindowDimensions();
  const ModeControl = width / fontScale < MIN_SEGMENTED_WIDTH ? SelectChip : SegmentedControl;

  async function goToDay() {
    const day = await pickDay(period);
    if (day) onDateChange(day);
  }

  function handleAccessibilityAction(actionName: string) {
    if (actionName === "activate") void goToDay();
    else onDateChange(shiftPeriod(period, actionName === "next" ? 1 : -1).date);
  }

  return (
    <View style={styles.toolbar}>
      <Touchable
        role="button"
        accessibilityHint="Goes to another day"
        accessibilityActions={[
          { name: "activate" },
          { name: "previous", label: `Previous ${period.mode}` },
          { name: "next", label: `Next ${period.mode}` },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          handleAccessibilityAction(nativeEvent.actionName)
        }
        onPress={() => void goToDay()}
        style={styles.titleButton}
      >
        <Text
          variant="header"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {formatTitle(period)}
        </Text>
        <Icon icon={ChevronDown} size={14} color="muted" />
      </Touchable>
      <Touchable role="button" onPress={() => onDateChange(new Date())} style={styles.todayButton}>
        <Text
          variant="secondary"
          weight="semibold"
          color="accent"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          Today
        </Text>
      </Touchable>
      <ModeControl
        label="View"
        options={MODE_OPTIONS}
        value={period.mode}
        onChange={onModeChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  titleButton: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: 2,
  },
  title: { flexShrink: 1 },
  todayButton: { paddingLeft: 6, paddingRight: 10 },
});
