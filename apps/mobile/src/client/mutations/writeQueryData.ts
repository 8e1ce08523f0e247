import type { QueryClient, QueryKey, Updater } from "@tanstack/react-query";

/** Caches the result of a write. A read in flight is cancelled first, because it may predate it. */
export async function writeQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updater: Updater<Data | undefined, Data | undefined>,
): Promise<void> {
  const wasInvalidated = queryClient.getQueryState(queryKey)?.isInvalidated;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Data>(queryKey, updater);
  // Setting data clears `isInvalidated`, but an `updater` function keeps the outdated remainder.
  if (wasInvalidated && typeof updater === "function") {
    void queryClient.invalidateQueries({ queryKey });
  }
}
