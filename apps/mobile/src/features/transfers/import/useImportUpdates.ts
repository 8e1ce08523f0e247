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
  const activeIdsRef = useRef<string[]>([]);
  useImportPolling();

  useEffect(() => {
    const endedEntries = entries.filter(
      ({ id, state }) => activeIdsRef.current.includes(id) && !isJobActive(state),
    );
    activeIdsRef.current = entries.filter(({ state }) => isJobActive(state)).map(({ id }) => id);

    for (const { id, state } of endedEntries) {
      const taskImport = client.queryClient.getQueryData(getImportQuery(client, id).queryKey);
      if (!taskImport || getVisibleImportId(navigation.getState()) === id) continue;
      showToast({
        tone: state === "failed" ? "danger" : "success",
        message: describeState({ state, counts: taskImport.counts }),
        action: {
          label: "View",
          onPress: () => navigation.dispatch(StackActions.push("Import", { importId: id })),
        },
      });
    }
  }, [client, entries, navigation]);
}
