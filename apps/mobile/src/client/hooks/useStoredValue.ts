import { useQuery } from "@tanstack/react-query";

import type { StoredFormat } from "../../lib/storage";
import { useClient } from "./useClient";

/** A value in the user's cache, which sign-out clears. It is undefined until it has been read. */
export function useStoredValue<Value>(
  format: StoredFormat<Value>,
): [value: Value | undefined, setValue: (value: Value) => void] {
  const { cacheStorage, queryClient } = useClient();
  const queryKey = ["storedValue", format.key];
  const { data } = useQuery({ queryKey, queryFn: () => cacheStorage.readValue(format) });

  function setValue(value: Value) {
    queryClient.setQueryData(queryKey, value);
    void cacheStorage.writeValue(format, value);
  }

  return [data, setValue];
}
