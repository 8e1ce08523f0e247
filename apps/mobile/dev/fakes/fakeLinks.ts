import type { Links } from "../../src/platform/types";
import { createEmitter } from "./createEmitter";
import { showSystemBanner } from "./systemBanner";

const LINK_PARAMETER = "link";

const linkEmitter = createEmitter<string>();

export const linkRecords = { sharedTexts: [] as string[], settingsOpenCount: 0 };

/** Delivers a link to the running app. */
export const emitLink = linkEmitter.emit;

export const fakeLinks: Links = {
  async getInitialUrl() {
    const pageUrl = new URL(window.location.href);
    const link = pageUrl.searchParams.get(LINK_PARAMETER);
    // Removed from the address so that a reload does not open the link again.
    pageUrl.searchParams.delete(LINK_PARAMETER);
    window.history.replaceState(window.history.state, "", pageUrl);
    return link;
  },
  subscribe: linkEmitter.subscribe,
  async openUrl(url) {
    if (url.startsWith("threadwork://")) emitLink(url);
    else window.open(url, "_blank", "noopener");
  },
  async openMap(query) {
    showSystemBanner({ testId: "maps-banner", title: "Maps", body: query });
  },
  async openSettings() {
    linkRecords.settingsOpenCount += 1;
    showSystemBanner({
      testId: "settings-banner",
      title: "Settings",
      body: "A phone opens the system settings here.",
    });
  },
  async shareText(text) {
    linkRecords.sharedTexts.push(text);
    showSystemBanner({ testId: "share-banner", title: "Shared", body: text });
  },
};
