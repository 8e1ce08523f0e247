import { SESSION_ID } from "./factories";

const HOUR_MS = 3_600_000;

export function buildReminder(fields = {}) {
  return {
    key: "task:1",
    remindAt: new Date(Date.now() + HOUR_MS).toISOString(),
    title: "Due soon in Q3 Launch",
    body: "Send the invoice · due at 17:00",
    kind: "due_soon",
    sessionId: SESSION_ID,
    refKind: "task",
    refId: "00000000-0000-4000-8000-00000000000d",
    occurrenceDate: null,
    ...fields,
  };
}
