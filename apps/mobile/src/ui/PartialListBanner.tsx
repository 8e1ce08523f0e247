import { useIsOffline } from "../client/hooks/useClient";
import { Banner } from "./Banner";

/** Says that a list shows cached items only. Offline, the Session screen's banner says so. */
export function PartialListBanner({ noun, onRetry }: { noun: string; onRetry: () => unknown }) {
  if (useIsOffline()) return null;
  return (
    <Banner
      message={`Some ${noun} couldn't be loaded.`}
      action={{ label: "Retry", onPress: () => void onRetry() }}
    />
  );
}
