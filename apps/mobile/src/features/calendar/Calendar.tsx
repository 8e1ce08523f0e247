import type { CalendarEvent, Task } from "../../api/types";

export interface CalendarRange {
  from: string;
  to: string;
}

export interface CalendarProps {
  events: readonly CalendarEvent[];
  tasks: readonly Task[];
  query: { isSuccess: boolean; error: unknown; refetch: () => Promise<unknown> };
  onRangeChange: (range: CalendarRange) => void;
  onEventPress: (event: CalendarEvent) => void;
  onTaskPress: (task: Task) => void;
  onCreateEvent?: (startAt: Date) => void;
  getSessionName?: (sessionId: string) => string | undefined;
}

export function Calendar(_props: CalendarProps) {
  return null;
}
