import { useEffect } from "react";
import { useStore } from "zustand";

import { useClient } from "../../../client/hooks/useClient";
import { showToast } from "../../../ui/overlays/showToast";

/** Tells the user when the server rejects the removal of a cancelled message or upload. */
export function useCancellationErrors() {
  const { cancellations } = useClient().unsentWork;
  const rejected = useStore(cancellations.store, ({ entries }) =>
    entries.find(({ errorMessage }) => errorMessage !== null),
  );

  useEffect(() => {
    if (!rejected) return;
    const message = `What you cancelled had already been posted, and stays. ${rejected.errorMessage}`;
    showToast({ tone: "danger", message });
    void cancellations.removeEntry(rejected.id);
  }, [cancellations, rejected]);
}
