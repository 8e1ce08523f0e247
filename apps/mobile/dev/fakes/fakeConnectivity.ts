import type { Connectivity } from "../../src/platform/types";

export const fakeConnectivity: Connectivity = {
  subscribe(_serverUrl, listener) {
    const controller = new AbortController();
    const reportState = (): void => listener({ isOnline: navigator.onLine });
    window.addEventListener("online", reportState, { signal: controller.signal });
    window.addEventListener("offline", reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};
