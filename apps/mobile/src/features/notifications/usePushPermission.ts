import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import { useServices } from "../../platform/services";
import { showError } from "../../ui/overlays/showError";

const PERMISSION_KEY = ["pushPermission"];

/** The OS permission. `permission` is undefined until it has been read. */
export function usePushPermission() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.getPermission(),
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => push.registerDevice(),
    onSuccess: (status) => queryClient.setQueryData(PERMISSION_KEY, status),
    onError: showError,
  });

  // The user may have changed it in Settings.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  return { permission, requestPermission };
}
