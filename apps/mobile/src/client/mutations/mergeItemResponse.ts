import type { Client } from "../createClient";
import type { Item, ItemKind } from "../items";

/** Merges the item that `request` resolves to into the content cache, and resolves to it. */
export async function mergeItemResponse<Kind extends ItemKind>(
  client: Client,
  kind: Kind,
  request: Promise<Item<Kind>>,
): Promise<Item<Kind>> {
  const item = await request;
  client.content.mergeItem(kind, item);
  return item;
}
