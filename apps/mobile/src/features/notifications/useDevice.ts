import { useMutation, useQuery } from "@tanstack/react-query";

import type { Schemas } from "../../api/types";
import { usePendingVariables } from "../../client/hooks/mutations";
import { useClient } from "../../client/hooks/useClient";
import { updateDevice } from "../../client/mutations/device";
import { DEVICE_KEY } from "../../client/queryKeys";
import { showError } from "../../ui/overlays/showError";

type Device = Schemas["Device"];

function applyUpdate(device: Device, update: Partial<Device>): Device {
  return { ...device, ...update, prefs: { ...device.prefs, ...update.prefs } };
}

/** The user's notification preferences. `device` includes the updates that are being saved. */
export function useDevice() {
  const client = useClient();
  const query = useQuery({
    queryKey: DEVICE_KEY,
    queryFn: () => client.api.get("/me/device"),
    // Another phone can change them, and no event reports that.
    staleTime: 0,
    meta: { isPersisted: true },
  });
  const mutation = useMutation({
    mutationKey: DEVICE_KEY,
    // Updates in one scope are sent in order, so the last tap wins.
    scope: { id: "device" },
    mutationFn: (body: Partial<Device>) => updateDevice(client, body),
    onError: showError,
  });
  const pendingUpdates = usePendingVariables<Partial<Device>>(DEVICE_KEY);

  const device = query.data && pendingUpdates.reduce<Device>(applyUpdate, query.data);
  return { query, device, updateDevice: mutation.mutate };
}
