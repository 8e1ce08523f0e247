import type { ReactNode } from "react";
import { useStore } from "zustand";

import { useClient } from "../../../client/hooks/useClient";
import { TapGuard } from "../../../ui/TapGuard";

/** Guards the controls of unsent messages and uploads, which move when an entry leaves a queue. */
export function UnsentTapGuard({ children }: { children: ReactNode }) {
  const { outbox, uploads } = useClient();
  const messageCount = useStore(outbox.store, ({ entries }) => entries.length);
  const uploadCount = useStore(uploads.store, ({ entries }) => entries.length);
  return <TapGuard layoutKey={`${messageCount} ${uploadCount}`}>{children}</TapGuard>;
}
