import type { Services } from "../../platform/services";

/** Presents the notifications that arrived while the app was closed. */
export async function pollNotifications(_services: Services): Promise<void> {}
