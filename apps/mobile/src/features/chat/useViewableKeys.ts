import { useState } from "react";
import type { ViewabilityConfig } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";

/** Excludes the rows that only pass by, such as while a list is positioned. */
const MINIMUM_VIEW_TIME_MS = 250;

type Threshold = Pick<
  ViewabilityConfig,
  "itemVisiblePercentThreshold" | "viewAreaCoveragePercentThreshold"
>;

export type ViewableKeys = StoreApi<{ keys: string[] }>;

/** The keys of a list's rows on screen. They are in a store, so that scrolling renders no row. */
export function useViewableKeys(threshold: Threshold) {
  const [result] = useState(() => {
    const viewableKeys: ViewableKeys = createStore(() => ({ keys: [] as string[] }));
    const viewabilityProps = {
      viewabilityConfig: { ...threshold, minimumViewTime: MINIMUM_VIEW_TIME_MS },
      onViewableItemsChanged({ viewableItems }: { viewableItems: { key: string }[] }) {
        viewableKeys.setState({ keys: viewableItems.map(({ key }) => key) });
      },
    };
    return { viewableKeys, viewabilityProps };
  });
  return result;
}
