import type { Client } from "../createClient";

export async function updateDisplayName({ api, setMe }: Client, displayName: string) {
  setMe(await api.patch("/me", { body: { displayName } }));
}

/** Runs in the background, so the response is not merged: it may predate an edit by the user. */
export async function updateTimeZone({ api }: Client, timeZone: string): Promise<void> {
  await api.patch("/me", { body: { timeZone } });
}
