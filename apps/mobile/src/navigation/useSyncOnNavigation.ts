import { NavigationContainerRefContext } from "@react-navigation/native";
import { use, useEffect } from "react";

import { useClient } from "../client/hooks/useClient";

/** A user who opens a screen or a tab does not wait for the check that an outage deferred. */
export function useSyncOnNavigation() {
  const navigation = use(NavigationContainerRefContext);
  const { sync } = useClient();
  useEffect(() => navigation?.addListener("state", sync.syncIfDeferred), [navigation, sync]);
}
