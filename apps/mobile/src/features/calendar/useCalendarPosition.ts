import { isSameDay } from "date-fns/isSameDay";
import { isSameMonth } from "date-fns/isSameMonth";
import { startOfDay } from "date-fns/startOfDay";
import { useCallback, useMemo, useState } from "react";

import { getFirstDayOfWeek } from "../../lib/deviceLocale";
import { useCalendarModeStore } from "./calendarModeStore";
import {
  getDayRange,
  getVisibleRange,
  INITIAL_AGENDA_DAY_COUNT,
  listVisibleDays,
  MAX_AGENDA_DAY_COUNT,
  type CalendarMode,
  type Period,
} from "./periods";

function includesToday(period: Period, now: Date): boolean {
  if (period.mode === "month") return isSameMonth(period.date, now);
  return listVisibleDays(period).some((day) => isSameDay(day, now));
}

/** Which mode and days a calendar shows. Until a day is selected, it follows today. */
export function useCalendarPosition(now: Date) {
  const storedMode = useCalendarModeStore(({ mode }) => mode);
  // Opening one day from the week does not change the stored mode.
  const [isDayOpen, setIsDayOpen] = useState(false);
  const [selectedDay, setSelectedDay] = useState<Date>();
  const [agendaDayCount, setAgendaDayCount] = useState(INITIAL_AGENDA_DAY_COUNT);
  const [agendaTopDay, setAgendaTopDay] = useState<Date>();
  const [selectionCount, setSelectionCount] = useState(0);

  const todayMs = startOfDay(now).getTime();
  const date = useMemo(() => selectedDay ?? new Date(todayMs), [selectedDay, todayMs]);
  const mode = isDayOpen ? "day" : storedMode;
  const period: Period = { mode, date, weekStartsOn: getFirstDayOfWeek() };
  const isAgenda = mode === "agenda";
  const scrolledPeriod = isAgenda && agendaTopDay ? { ...period, date: agendaTopDay } : period;

  function selectDay(day: Date) {
    setSelectedDay(isSameDay(day, now) ? undefined : startOfDay(day));
    setAgendaDayCount(INITIAL_AGENDA_DAY_COUNT);
    setAgendaTopDay(undefined);
    setSelectionCount((count) => count + 1);
  }

  function selectMode(nextMode: CalendarMode) {
    selectDay(scrolledPeriod.date);
    setIsDayOpen(false);
    useCalendarModeStore.setState({ mode: nextMode });
  }

  function openDay(day: Date) {
    selectDay(day);
    setIsDayOpen(true);
  }

  // Each request covers the whole agenda, so doubling keeps their total within twice the last.
  const extendAgenda = useCallback(
    () => setAgendaDayCount((count) => Math.min(count * 2, MAX_AGENDA_DAY_COUNT)),
    [],
  );

  return {
    period,
    /** `period`, at the day that the agenda is scrolled to. */
    scrolledPeriod,
    range: isAgenda ? getDayRange(date, agendaDayCount) : getVisibleRange(period),
    isTodayVisible: includesToday(scrolledPeriod, now),
    agendaDayCount,
    /** Changes whenever the agenda has to scroll back to its top. */
    selectionCount,
    selectDay,
    selectMode,
    openDay,
    extendAgenda,
    setAgendaTopDay,
  };
}
