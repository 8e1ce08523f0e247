import type { Schemas } from "../../api/types";
import type { Client } from "../createClient";
import { DEVICE_KEY } from "../queryKeys";
import { writeQueryData } from "./writeQueryData";

export async function updateDevice(
  { api, queryClient }: Client,
  body: Partial<Schemas["Device"]>,
): Promise<void> {
  const device = await api.patch("/me/device", { body });
  await writeQueryData(queryClient, DEVICE_KEY, device);
}
