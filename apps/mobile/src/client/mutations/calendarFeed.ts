import type { Client } from "../createClient";
import { CALENDAR_FEED_KEY } from "../queryKeys";
import { writeQueryData } from "./writeQueryData";

export interface CalendarFeed {
  /** Null while the feed is off. */
  createdAt: string | null;
  lastFetchedAt: string | null;
  /** The server returns it once, so only the phone that created the feed has it. */
  url: string | null;
}

function storeFeed({ queryClient }: Client, feed: CalendarFeed): Promise<void> {
  return writeQueryData(queryClient, CALENDAR_FEED_KEY, feed);
}

/** Replaces the feed's earlier address, if any. */
export async function createCalendarFeed(client: Client): Promise<void> {
  const { url, createdAt } = await client.api.post("/me/calendar-feed");
  await storeFeed(client, { url, createdAt, lastFetchedAt: null });
}

export async function deleteCalendarFeed(client: Client): Promise<void> {
  await client.api.delete("/me/calendar-feed");
  await storeFeed(client, { url: null, createdAt: null, lastFetchedAt: null });
}
