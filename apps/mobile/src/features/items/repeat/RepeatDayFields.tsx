import { View } from "react-native";

import { formatDate } from "../../../lib/dateFormat";
import {
  formatMonthDay,
  formatOrdinal,
  formatWeekday,
  listWeekdays,
} from "../../../lib/recurrence/describeRecurrence";
import {
  getYearlyDate,
  LAST_MONTH_DAY,
  LAST_ORDINAL,
  LEAP_YEAR,
  type RepeatPattern,
} from "../../../lib/recurrence/repeatPattern";
import { playHaptic } from "../../../platform/haptics";
import { createStyles } from "../../../theme/createStyles";
import { COMPACT_FONT_SCALE } from "../../../theme/tokens";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { SelectRow } from "./SelectRow";

const MONTHLY_OPTIONS = [
  { value: "date", label: "A date" },
  { value: "weekday", label: "A weekday" },
] as const;

const ORDINAL_OPTIONS = [1, 2, 3, 4, LAST_ORDINAL].map((value) => ({
  value,
  label: `The ${formatOrdinal(value)}`,
}));

const MONTH_DAY_OPTIONS = listNumbers(LAST_MONTH_DAY).map((value) => ({
  value,
  label: `The ${formatMonthDay(value)}`,
  description: value === 29 || value === 30 ? "Or the last day of a shorter month" : undefined,
}));

function listNumbers(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}

interface DayFieldsProps {
  pattern: RepeatPattern;
  onChange: (changes: Partial<RepeatPattern>) => void;
}

/** The controls that choose the days of the pattern's frequency. */
export function RepeatDayFields(props: DayFieldsProps) {
  switch (props.pattern.frequency) {
    case "daily":
      return null;
    case "weekly":
      return <WeeklyFields {...props} />;
    case "monthly":
      return <MonthlyFields {...props} />;
    case "yearly":
      return <YearlyFields {...props} />;
  }
}

function WeeklyFields({ pattern: { weekdays }, onChange }: DayFieldsProps) {
  const styles = useStyles();

  function toggleWeekday(weekday: number) {
    const otherWeekdays = weekdays.filter((other) => other !== weekday);
    // A weekly rule needs a day, so the only one stays selected.
    if (otherWeekdays.length === 0) return;
    playHaptic("selection");
    onChange({
      weekdays: weekdays.includes(weekday) ? otherWeekdays : [...weekdays, weekday].sort(),
    });
  }

  return (
    <View role="group" aria-label="Days" style={styles.week}>
      {listWeekdays().map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday)}
            aria-checked={isSelected}
            onPress={() => toggleWeekday(weekday)}
            style={styles.weekday}
          >
            <View style={[styles.circle, isSelected && styles.selectedCircle]}>
              <Text
                weight="semibold"
                color={isSelected ? "onPrimary" : "secondary"}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {formatWeekday(weekday, "narrow")}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

function MonthlyFields({ pattern, onChange }: DayFieldsProps) {
  return (
    <>
      <SelectRow
        label="On"
        options={MONTHLY_OPTIONS}
        value={pattern.monthlyBy}
        onChange={(monthlyBy) => onChange({ monthlyBy })}
      />
      {pattern.monthlyBy === "date" ? (
        <SelectRow
          label="Day"
          options={MONTH_DAY_OPTIONS}
          value={pattern.monthDay}
          onChange={(monthDay) => onChange({ monthDay })}
        />
      ) : (
        <>
          <SelectRow
            label="Which"
            options={ORDINAL_OPTIONS}
            value={pattern.ordinal}
            onChange={(ordinal) => onChange({ ordinal })}
          />
          <SelectRow
            label="Weekday"
            options={listWeekdays().map((value) => ({ value, label: formatWeekday(value) }))}
            value={pattern.ordinalWeekday}
            onChange={(ordinalWeekday) => onChange({ ordinalWeekday })}
          />
        </>
      )}
    </>
  );
}

function YearlyFields({ pattern, onChange }: DayFieldsProps) {
  const monthOptions = listNumbers(12).map((number) => ({
    value: number - 1,
    label: formatDate(new Date(LEAP_YEAR, number - 1), { month: "long" }),
  }));
  const monthLength = getYearlyDate({ ...pattern, monthDay: LAST_MONTH_DAY }).getDate();
  return (
    <>
      <SelectRow
        label="Month"
        options={monthOptions}
        value={pattern.month}
        onChange={(month) => onChange({ month })}
      />
      <SelectRow
        label="Day"
        options={listNumbers(monthLength).map((value) => ({ value, label: String(value) }))}
        value={getYearlyDate(pattern).getDate()}
        onChange={(monthDay) => onChange({ monthDay })}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  // Seven 44 pt targets leave 6 pt on each side of a 320 pt screen.
  week: {
    flexDirection: "row",
    paddingHorizontal: 6,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.fill,
  },
  weekday: { flex: 1, alignItems: "center" },
  circle: {
    width: 38,
    height: 38,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
  selectedCircle: { backgroundColor: colors.primary },
}));
