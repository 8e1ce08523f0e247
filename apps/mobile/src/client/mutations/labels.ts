import type { Label, Schemas } from "../../api/types";
import type { Client } from "../createClient";
import { getLabelsKey } from "../queryKeys";

export type LabelFields = Pick<Label, "name" | "color">;

function refetchLabels({ queryClient }: Client, accountId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getLabelsKey(accountId) });
}

export async function createLabel(
  client: Client,
  accountId: string,
  body: LabelFields & { id: string },
): Promise<Label> {
  const label = await client.api.post("/accounts/{accountId}/labels", {
    path: { accountId },
    body,
  });
  await refetchLabels(client, accountId);
  return label;
}

export async function updateLabel(
  client: Client,
  labelId: string,
  body: Schemas["PatchedLabelUpdateRequest"],
): Promise<Label> {
  const label = await client.api.patch("/labels/{labelId}", { path: { labelId }, body });
  await refetchLabels(client, label.accountId);
  return label;
}

export async function deleteLabel(client: Client, { id, accountId }: Label): Promise<void> {
  await client.api.delete("/labels/{labelId}", { path: { labelId: id } });
  await refetchLabels(client, accountId);
}
