import { create } from "zustand";

import type { AppLink } from "./appLink";

export interface PendingLink extends AppLink {
  /** The notification whose push was tapped. */
  notificationId?: string;
}

/** The latest unopened link. It persists across sign-in, which replaces the navigator. */
export const usePendingLinkStore = create<{ link: PendingLink | null }>(() => ({ link: null }));

export function setPendingLink(link: PendingLink | null) {
  usePendingLinkStore.setState({ link });
}

/** Returns the pending link and clears it, so that it opens once. */
export function takePendingLink(): PendingLink | null {
  const { link } = usePendingLinkStore.getState();
  if (link) setPendingLink(null);
  return link;
}
