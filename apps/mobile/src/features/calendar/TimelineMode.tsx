import { isSameDay } from "date-fns/isSameDay";
import { useRef } from "react";
import { ActivityIndicator, ScrollView, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { formatDate } from "../../lib/dateFormat";
import { createStyles } from "../../theme/createStyles";
import { useTheme } from "../../theme/ThemeProvider";
import { COMPACT_FONT_SCALE } from "../../theme/tokens";
import { Text } from "../../ui/Text";
import { useBottomInset } from "../../ui/useBottomInset";
import { DayColumn } from "./DayColumn";
import type { ModeProps } from "./modeProps";
import { PeriodPages } from "./PeriodPages";
import { listVisibleDays } from "./periods";
import { MAX_ALL_DAY_LANES, TimelineHeader } from "./TimelineHeader";
import { countLanes, layOutAllDayRow } from "./timelineLayout";
import { TODAY_BUTTON_CLEARANCE } from "./TodayButton";
import { usePeriodSwipe } from "./usePeriodSwipe";
import { BLOCK_GAP, useTimelineMetrics } from "./useTimelineMetrics";

const HOURS_PER_DAY = 24;
const HOUR_LABEL_HEIGHT = 24;
const MORNING_HOUR = 8;
/** The hours between the top of the timeline and the current time when today is visible. */
const HOURS_BEFORE_NOW = 4;

interface TimelineModeProps extends ModeProps {
  isLoading: boolean;
  onDayPress: (day: Date) => void;
}

function listHourLabels(): string[] {
  // A date without a DST transition in any time zone.
  return Array.from({ length: HOURS_PER_DAY }, (_, hour) =>
    formatDate(new Date(2001, 0, 10, hour), { hour: "numeric" }),
  );
}

/** The week and day modes: one row per hour and one column per day. */
export function TimelineMode({
  period,
  now,
  entries,
  isLoading,
  onDateChange,
  onDayPress,
  onEntryPress,
  onCreateEvent,
}: TimelineModeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const metrics = useTimelineMetrics(period.mode);
  const swipe = usePeriodSwipe(period, metrics.pageWidth, onDateChange);
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  const days = listVisibleDays(period);
  const hourLabels = listHourLabels();
  const laneCount = countLanes(layOutAllDayRow(entries, days, MAX_ALL_DAY_LANES));

  function scrollToInitialHour() {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const isTodayVisible = days.some((day) => isSameDay(day, now));
    const hour = isTodayVisible ? Math.max(0, now.getHours() - HOURS_BEFORE_NOW) : MORNING_HOUR;
    scrollRef.current?.scrollTo({ y: hour * metrics.hourHeight, animated: false });
  }

  function renderAxisLabel(label: string) {
    return (
      <Text
        aria-hidden
        variant="caption"
        color="muted"
        align="right"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[
          metrics.isCompact ? styles.weekLabel : styles.dayLabel,
          { width: metrics.axisWidth },
        ]}
      >
        {label}
      </Text>
    );
  }

  return (
    <GestureDetector gesture={swipe.gesture}>
      <View testID="period-swipe" collapsable={false} style={styles.timeline}>
        <View style={styles.header}>
          {laneCount > 0 && (
            <View
              style={[
                styles.allDayLabel,
                {
                  height: metrics.allDayLaneHeight,
                  marginBottom: (laneCount - 1) * metrics.allDayLaneHeight,
                },
              ]}
            >
              {renderAxisLabel("All day")}
            </View>
          )}
          <PeriodPages
            swipe={swipe}
            renderPage={(page) => (
              <TimelineHeader
                period={page}
                now={now}
                entries={entries}
                metrics={metrics}
                onDayPress={swipe.guardPress(onDayPress)}
                onEntryPress={swipe.guardPress(onEntryPress)}
              />
            )}
          />
        </View>
        <ScrollView
          ref={scrollRef}
          onContentSizeChange={scrollToInitialHour}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: bottomInset + TODAY_BUTTON_CLEARANCE },
          ]}
        >
          <View style={styles.hours}>
            {hourLabels.map((label, hour) => (
              <View key={hour} style={[styles.hour, { top: hour * metrics.hourHeight }]}>
                {renderAxisLabel(label)}
                <View style={styles.hourLine} />
              </View>
            ))}
            <PeriodPages
              swipe={swipe}
              renderPage={(page) => (
                <View style={styles.columns}>
                  {listVisibleDays(page).map((day) => (
                    <DayColumn
                      key={day.getDay()}
                      day={day}
                      now={now}
                      entries={entries}
                      hourLabels={hourLabels}
                      metrics={metrics}
                      onEntryPress={swipe.guardPress(onEntryPress)}
                      onCreateEvent={onCreateEvent && swipe.guardPress(onCreateEvent)}
                    />
                  ))}
                </View>
              )}
            />
          </View>
        </ScrollView>
        {isLoading && (
          <ActivityIndicator aria-label="Loading" color={colors.muted} style={styles.spinner} />
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  timeline: { flex: 1 },
  header: {
    flexDirection: "row",
    justifyContent: "flex-end",
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  allDayLabel: { alignSelf: "flex-end", justifyContent: "center", paddingBottom: BLOCK_GAP },
  weekLabel: { paddingRight: spacing.xs, fontSize: 11, letterSpacing: -0.2 },
  dayLabel: { paddingRight: spacing.sm },
  content: { paddingTop: spacing.md },
  hours: { alignItems: "flex-end" },
  hour: {
    position: "absolute",
    left: 0,
    right: 0,
    height: HOUR_LABEL_HEIGHT,
    marginTop: -HOUR_LABEL_HEIGHT / 2,
    flexDirection: "row",
    alignItems: "center",
  },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
  columns: { flexDirection: "row" },
  spinner: { position: "absolute", top: "45%", alignSelf: "center", pointerEvents: "none" },
}));
