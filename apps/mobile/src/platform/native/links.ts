import { Linking, Share } from "react-native";

import type { Links } from "../types";

export function createLinks(): Links {
  let isInitialUrlConsumed = false;

  return {
    async getInitialUrl() {
      // Linking returns the launch URL for as long as the process lives.
      if (isInitialUrlConsumed) return null;
      isInitialUrlConsumed = true;
      return (await Linking.getInitialURL()) ?? null;
    },
    subscribe(listener) {
      const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
      return () => subscription.remove();
    },
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openSettings: () => Linking.openSettings(),
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
