/**
 * Creates an item that ends up with `values`. After a lost response, a repeated create returns the
 * first attempt's item, so whatever the user changed since then follows as an update.
 */
export async function createWithValues<Item extends object>(
  values: Partial<NoInfer<Item>>,
  create: () => Promise<Item>,
  update: () => Promise<Item>,
): Promise<Item> {
  const item = await create();
  const names = Object.keys(values) as (keyof Item)[];
  return names.every((name) => item[name] === values[name]) ? item : update();
}
