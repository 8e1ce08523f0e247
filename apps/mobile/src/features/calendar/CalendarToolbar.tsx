import { isThisYear } from "date-fns/isThisYear";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { StyleSheet, View } from "react-native";

import { formatDate, formatMonth } from "../../lib/dateFormat";
import { COMPACT_FONT_SCALE, spacing } from "../../theme/tokens";
import { Icon } from "../../ui/Icon";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { SelectChip } from "../../ui/SelectChip";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { useIsNarrow } from "../../ui/useIsNarrow";
import { shiftPeriod, type CalendarMode, type Period } from "./periods";
import { pickDay } from "./pickDay";

const MODE_OPTIONS: { value: CalendarMode; label: string }[] = [
  { value: "agenda", label: "Agenda" },
  { value: "month", label: "Month" },
  { value: "week", label: "Week" },
  { value: "day", label: "Day" },
];

interface CalendarToolbarProps {
  period: Period;
  onModeChange: (mode: CalendarMode) => void;
  onDateChange: (date: Date) => void;
}

function formatTitle({ mode, date }: Period): string {
  if (mode === "day") return formatDate(date, { weekday: "short", day: "numeric", month: "short" });
  return formatDate(
    date,
    isThisYear(date) ? { month: "long" } : { month: "short", year: "numeric" },
  );
}

export function CalendarToolbar({ period, onModeChange, onDateChange }: CalendarToolbarProps) {
  const ModeControl = useIsNarrow() ? SelectChip : SegmentedControl;
  const stepName = period.mode === "agenda" ? "day" : period.mode;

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
        aria-label={period.mode === "day" ? undefined : formatMonth(period.date)}
        accessibilityHint="Goes to another day"
        accessibilityActions={[
          { name: "activate" },
          { name: "previous", label: `Previous ${stepName}` },
          { name: "next", label: `Next ${stepName}` },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          handleAccessibilityAction(nativeEvent.actionName)
        }
        onPress={() => void goToDay()}
        style={styles.titleButton}
      >
        <Text
          // A day's title is too long for the header size beside the four modes.
          variant={period.mode === "day" ? "body" : "header"}
          weight="bold"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {formatTitle(period)}
        </Text>
        <Icon icon={ChevronDown} size={14} color="muted" />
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
    paddingRight: spacing.xs,
  },
  title: { flexShrink: 1 },
});
