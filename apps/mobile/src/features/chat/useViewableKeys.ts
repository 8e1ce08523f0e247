import { useState } from "react";
import { createStore, type StoreApi } from "zustand/vanilla";

/**
 * A row is viewable when all of it is on screen, or when it covers 15% of the list. The minimum
 * time also excludes the rows that pass by while a list is positioned.
 */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 15, minimumViewTime: 250 };

export type ViewableKeys = StoreApi<{ keys: string[] }>;

/** The keys of a list's rows on screen. They are in a store, so that scrolling renders no row. */
export function useViewableKeys() {
  const [result] = useState(() => {
    const viewableKeys: ViewableKeys = createStore(() => ({ keys: [] as string[] }));
    const viewabilityProps = {
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged({ viewableItems }: { viewableItems: { key: string }[] }) {
        viewableKeys.setState({ keys: viewableItems.map(({ key }) => key) });
      },
    };
    return { viewableKeys, viewabilityProps };
  });
  return result;
}
