import { useIsOffline } from "../client/hooks/useClient";
import { Banner } from "./Banner";

/** Indicates that a list has cached items only. Hidden offline, where OfflineBanner shows. */
export function PartialListBanner({ noun, onRetry }: { noun: string; onRetry: () => unknown }) {
  if (useIsOffline()) return null;
  return (
    <Banner
      message={`Some ${noun} couldn't be loaded.`}
      action={{ label: "Retry", onPress: () => void onRetry() }}
    />
  );
}
