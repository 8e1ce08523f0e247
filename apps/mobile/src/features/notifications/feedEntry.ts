import type { Schemas } from "../../api/types";
import { getDayKey } from "../../lib/calendarDate";
import { toPlainText } from "../../lib/plainText";
import { isLinkKind, type Destination } from "../links/appLink";
import { formatPreviewParts } from "./previewParts";
import { getReminderPushId } from "./reminders/ledger";

export type FeedEntry = Schemas["FeedEntry"];

export type FeedRow =
  { type: "day"; key: string; date: Date } | { type: "entry"; key: string; entry: FeedEntry };

export function getPushId({ id, reminderKey }: FeedEntry): string {
  return reminderKey ? getReminderPushId(reminderKey) : id;
}

export function formatHeadline({ headline }: FeedEntry): string {
  return headline.map(({ text }) => text).join("");
}

/** The server has replaced the mention tokens of a message, but not its markdown. */
export function formatEntryPreview({ refKind, preview, previewParts }: FeedEntry): string {
  if (previewParts) return formatPreviewParts(previewParts);
  return refKind === "message" ? toPlainText(preview, () => "someone") : preview;
}

/** A `refKind` that only a newer server knows leads to the session. */
export function getEntryDestination(entry: FeedEntry): Destination {
  const { sessionId, refKind, refId } = entry;
  // `new_messages` refers to the newest message, and the session opens at the first unread one.
  if (!refKind || !refId || entry.refDeleted || entry.kind === "new_messages") return { sessionId };
  // An import can assign hundreds of tasks, of which the first says little.
  if (entry.isSummary && entry.kind === "assigned") return { sessionId, view: "tasks" };
  const kind = refKind === "access_request" ? "request" : refKind;
  const occurrenceDate = entry.occurrenceDate ?? undefined;
  return isLinkKind(kind)
    ? { sessionId, item: { kind, id: refId, occurrenceDate } }
    : { sessionId };
}

/** Inserts a heading row before the first entry of each local day. */
export function buildFeedRows(entries: FeedEntry[]): FeedRow[] {
  const rows: FeedRow[] = [];
  let previousDayKey: string | undefined;
  for (const entry of entries) {
    const date = new Date(entry.createdAt);
    const dayKey = getDayKey(date);
    if (dayKey !== previousDayKey) rows.push({ type: "day", key: dayKey, date });
    rows.push({ type: "entry", key: entry.id, entry });
    previousDayKey = dayKey;
  }
  return rows;
}
