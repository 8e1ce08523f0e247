import { useWindowDimensions } from "react-native";

import { COMPACT_FONT_SCALE, spacing } from "../../theme/tokens";
import { DAYS_PER_WEEK, type CalendarMode } from "./periods";

export const BLOCK_GAP = 2;

const MIN_LANE_WIDTH = 76;

export interface TimelineMetrics {
  /** True for a week, whose narrow blocks hold only a title in small text. */
  isCompact: boolean;
  /** The width of the hour labels. */
  axisWidth: number;
  pageWidth: number;
  dayWidth: number;
  hourHeight: number;
  allDayLaneHeight: number;
  /** How many overlapping entries fit side by side in a day. */
  maxLaneCount: number;
}

export function useTimelineMetrics(mode: CalendarMode): TimelineMetrics {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), COMPACT_FONT_SCALE);
  const isCompact = mode === "week";
  const axisWidth = (isCompact ? 42 : 58) * scale;
  const pageWidth = width - axisWidth;
  const dayWidth = isCompact ? pageWidth / DAYS_PER_WEEK : pageWidth - spacing.md;
  return {
    isCompact,
    axisWidth,
    pageWidth,
    dayWidth,
    // A quarter of an hour holds one line of text.
    hourHeight: (isCompact ? 60 : 72) * scale,
    allDayLaneHeight: (isCompact ? 26 : 30) * scale,
    maxLaneCount: Math.max(2, Math.floor(dayWidth / MIN_LANE_WIDTH)),
  };
}
