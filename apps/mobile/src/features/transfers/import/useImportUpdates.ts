import { StackActions, useNavigation, type NavigationState } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { useClient } from "../../../client/hooks/useClient";
import { getImportQuery } from "../../../client/mutations/imports";
import { isJobActive } from "../../../client/recentImports";
import { showToast } from "../../../ui/overlays/showToast";
import { describeState } from "./importText";
import { useImportPolling, useRecentEntries } from "./useImports";

function getVisibleImportId(state: NavigationState | undefined): string | undefined {
  return (state?.routes.at(-1)?.params as { importId?: string } | undefined)?.importId;
}

/** Follows the active imports, and announces the end of one whose screen is not visible. */
export function useImportUpdates(): void {
  const client = useClient();
  const navigation = useNavigation();
  const entries = useRecentEntries();
  const previousEntriesRef = useRef(entries);
  useImportPolling();

  useEffect(() => {
    const previousEntries = previousEntriesRef.current;
    previousEntriesRef.current = entries;

    for (const { id, state } of entries) {
      const previousState = previousEntries.find((entry) => entry.id === id)?.state;
      if (!previousState || !isJobActive(previousState) || isJobActive(state)) continue;
      const taskImport = client.queryClient.getQueryData(getImportQuery(client, id).queryKey);
      if (!taskImport || getVisibleImportId(navigation.getState()) === id) continue;
      const hasUndoFailed = previousState === "undoing" && state === "done";
      showToast({
        tone: hasUndoFailed || state === "failed" ? "danger" : "success",
        message: hasUndoFailed ? "Undo didn't finish" : describeState({ ...taskImport, state }),
        action: {
          label: "View",
          onPress: () => navigation.dispatch(StackActions.push("Import", { importId: id })),
        },
      });
    }
  }, [client, entries, navigation]);
}
