import { addDays } from "date-fns/addDays";

import { OTHER_USER_ID, SESSION_ID } from "./factories";

export function buildTrashEntry(fields = {}) {
  return {
    id: "trashed-task",
    kind: "task",
    sessionId: SESSION_ID,
    title: "Order lanyards",
    itemCount: 0,
    deletedById: OTHER_USER_ID,
    deletedAt: new Date().toISOString(),
    expiresAt: addDays(new Date(), 30).toISOString(),
    ...fields,
  };
}
