import { useMutation, useQuery } from "@tanstack/react-query";

import type { Schemas } from "../../api/types";
import { usePendingVariables } from "../../client/hooks/mutations";
import { useClient } from "../../client/hooks/useClient";
import { showError } from "../../ui/overlays/showError";

type Device = Schemas["Device"];

const DEVICE_KEY = ["device"];

function applyUpdate(device: Device, update: Partial<Device>): Device {
  return { ...device, ...update, prefs: { ...device.prefs, ...update.prefs } };
}

/** The user's notification preferences. `device` includes the updates that are being saved. */
export function useDevice() {
  const { api, queryClient } = useClient();
  const query = useQuery({
    queryKey: DEVICE_KEY,
    queryFn: () => api.get("/me/device"),
    // Another phone can change them, and no event reports that.
    staleTime: 0,
    meta: { isPersisted: true },
  });
  const { mutate: updateDevice } = useMutation({
    mutationKey: DEVICE_KEY,
    // Updates in one scope are sent in order, so the last tap wins.
    scope: { id: "device" },
    mutationFn: (body: Partial<Device>) => api.patch("/me/device", { body }),
    async onSuccess(device) {
      await queryClient.cancelQueries({ queryKey: DEVICE_KEY });
      queryClient.setQueryData(DEVICE_KEY, device);
    },
    onError: showError,
  });
  const pendingUpdates = usePendingVariables<Partial<Device>>(DEVICE_KEY);

  const device = query.data && pendingUpdates.reduce<Device>(applyUpdate, query.data);
  return { query, device, updateDevice };
}
