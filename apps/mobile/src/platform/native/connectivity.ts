import NetInfo from "@react-native-community/netinfo";

import type { Connectivity } from "../types";

// While the server is reachable. The socket's heartbeat detects a lost connection within 45 seconds.
const PROBE_INTERVAL_MS = 15 * 60_000;

export const connectivity: Connectivity = {
  subscribe(serverUrl, listener) {
    // Configured before subscribing, because the default probe goes to a third party.
    NetInfo.configure({
      reachabilityUrl: `${serverUrl}/health`,
      reachabilityMethod: "GET",
      reachabilityLongTimeout: PROBE_INTERVAL_MS,
      reachabilityTest: async (response) => response.ok,
      // Android's own check fails on a network that reaches the server but not the internet.
      useNativeReachability: false,
    });
    return NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) =>
      listener({
        // Both fields are null until determined, and null must not be treated as offline.
        isOnline: isConnected !== false && isInternetReachable !== false,
        type: type === "unknown" ? undefined : type,
      }),
    );
  },
};
