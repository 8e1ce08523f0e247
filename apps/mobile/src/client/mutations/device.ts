import type { Schemas } from "../../api/types";
import type { Client } from "../createClient";
import { DEVICE_KEY } from "../queryKeys";

export async function updateDevice(
  { api, queryClient }: Client,
  body: Partial<Schemas["Device"]>,
): Promise<void> {
  const device = await api.patch("/me/device", { body });
  // A read in flight may predate the update.
  await queryClient.cancelQueries({ queryKey: DEVICE_KEY });
  queryClient.setQueryData(DEVICE_KEY, device);
}
