import type { Label } from "../../api/types";
import { pickChangedFields } from "../../lib/changedFields";
import type { Client } from "../createClient";
import { getLabelsKey } from "../queryKeys";
import { createOrUpdate } from "./createOrUpdate";

export type LabelFields = Pick<Label, "name" | "color">;

function refetchLabels({ queryClient }: Client, accountId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getLabelsKey(accountId) });
}

export function createLabel(
  client: Client,
  accountId: string,
  body: LabelFields & { id: string },
): Promise<Label> {
  const { id, ...fields } = body;
  return createOrUpdate({
    async create() {
      const options = { path: { accountId }, body };
      const label = await client.api.post("/accounts/{accountId}/labels", options);
      await refetchLabels(client, accountId);
      return label;
    },
    getChanges: (stored) => pickChangedFields(stored, fields),
    update: (changes) => updateLabel(client, id, changes),
  });
}

export async function updateLabel(
  client: Client,
  labelId: string,
  body: Partial<LabelFields>,
): Promise<Label> {
  const label = await client.api.patch("/labels/{labelId}", { path: { labelId }, body });
  await refetchLabels(client, label.accountId);
  return label;
}

export async function deleteLabel(client: Client, { id, accountId }: Label): Promise<void> {
  await client.api.delete("/labels/{labelId}", { path: { labelId: id } });
  await refetchLabels(client, accountId);
}
