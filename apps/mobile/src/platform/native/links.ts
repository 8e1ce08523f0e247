import { Linking, Platform, Share } from "react-native";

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
    async openMap(query) {
      const searchUrl = Platform.OS === "ios" ? "https://maps.apple.com/?q=" : "geo:0,0?q=";
      // Android reads text in parentheses as the label of a coordinate.
      const encodedQuery = encodeURIComponent(query).replaceAll("(", "%28").replaceAll(")", "%29");
      await Linking.openURL(searchUrl + encodedQuery);
    },
    openSettings: () => Linking.openSettings(),
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
