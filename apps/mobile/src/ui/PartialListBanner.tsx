import { useIsOffline } from "../client/hooks/useClient";
import { Banner } from "./Banner";

/** Indicates that a list failed to load and shows only its cached items. */
export function PartialListBanner({ noun, onRetry }: { noun: string; onRetry: () => unknown }) {
  if (useIsOffline()) {
    return <Banner tone="neutral" message={`Some ${noun} may not be saved on your phone.`} />;
  }
  return (
    <Banner
      message={`Some ${noun} couldn't be loaded.`}
      action={{ label: "Retry", onPress: () => void onRetry() }}
    />
  );
}
