import { useEffect } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useClient } from "../../client/hooks/useClient";
import { isolateName, pluralize } from "../../lib/text";
import { playHaptic } from "../../platform/haptics";
import { showToast } from "../../ui/overlays/showToast";

/** Reports rejected toggles in one toast once no toggle is pending, and removes them. */
export function useToggleErrors() {
  const { toggles } = useClient().unsentWork;
  const rejected = useStore(
    toggles.store,
    useShallow(({ entries }) => (entries.every(({ hasFailed }) => hasFailed) ? entries : [])),
  );

  useEffect(() => {
    const [first, ...others] = rejected;
    if (!first) return;
    const verb = first.done ? "tick" : "untick";
    const suffix = others.length > 0 ? ` and ${pluralize(others.length, "other item")}` : "";
    const message = `Couldn't ${verb} “${isolateName(first.text)}”${suffix}. ${first.errorMessage}`;
    playHaptic("error");
    showToast({ tone: "danger", message });
    void toggles.removeEntries((entry) => rejected.includes(entry));
  }, [toggles, rejected]);
}
