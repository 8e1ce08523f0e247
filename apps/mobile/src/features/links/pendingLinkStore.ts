import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { persist } from "zustand/middleware";

import { createPersistOptions, type StoredFormat } from "../../lib/storage";
import type { AppLink } from "./appLink";

export interface PendingLink extends AppLink {
  /** The notification whose push was tapped. */
  notificationId?: string;
}

interface PendingLinkState {
  link: PendingLink | null;
}

const PENDING_LINK_FORMAT: StoredFormat<PendingLinkState> = {
  key: "threadwork:pendingInvitation",
  version: 1,
  defaultValue: { link: null },
};

/**
 * The latest unopened link. It persists across sign-in, which replaces the navigator. An invitation
 * is also stored, because the OS can end the app while the user reads the mailed code.
 */
export const usePendingLinkStore = create<PendingLinkState>()(
  persist(() => PENDING_LINK_FORMAT.defaultValue, {
    ...createPersistOptions(AsyncStorage, PENDING_LINK_FORMAT),
    partialize: ({ link }) => ({ link: link?.invitation ? link : null }),
    merge: (stored, current) => (current.link ? current : (stored as PendingLinkState)),
    skipHydration: true,
  }),
);

export async function restorePendingLink(): Promise<void> {
  await usePendingLinkStore.persist.rehydrate();
}

export function setPendingLink(link: PendingLink | null) {
  usePendingLinkStore.setState({ link });
}

/** Returns the pending link and clears it, so that it opens once. */
export function takePendingLink(): PendingLink | null {
  const { link } = usePendingLinkStore.getState();
  if (link) setPendingLink(null);
  return link;
}
