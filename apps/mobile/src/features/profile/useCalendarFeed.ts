import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useClient } from "../../client/hooks/useClient";
import type { CalendarFeed } from "../../client/mutations/calendarFeed";
import { CALENDAR_FEED_KEY } from "../../client/queryKeys";

/** The user's feed. Its `url` is kept for as long as the server has the same feed. */
export function useCalendarFeed(): UseQueryResult<CalendarFeed> {
  const { api, queryClient } = useClient();
  return useQuery({
    queryKey: CALENDAR_FEED_KEY,
    async queryFn({ signal }) {
      const status = await api.get("/me/calendar-feed", { signal });
      const known = queryClient.getQueryData<CalendarFeed>(CALENDAR_FEED_KEY);
      return { ...status, url: known?.createdAt === status.createdAt ? known.url : null };
    },
    // No event announces a change on another phone.
    refetchOnMount: "always",
    meta: { changesWithoutEvent: true, isPersisted: true },
  });
}
