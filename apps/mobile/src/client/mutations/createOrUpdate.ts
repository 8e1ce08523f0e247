interface CreateOrUpdateSteps<Item, Changes> {
  /** Sends the create request, with an id that stays the same in every attempt. */
  create: () => Promise<Item>;
  /** The PATCH body that gives `stored` the values of this attempt. Empty when it has them. */
  getChanges: (stored: Item) => Changes;
  update: (changes: Changes) => Promise<Item>;
}

/**
 * Creates an item and resolves to it with the values of the latest attempt. The server answers a
 * create whose id exists with the stored item and ignores the body, so values that changed after a
 * lost response are sent as an update.
 */
export async function createOrUpdate<Item, Changes extends object>({
  create,
  getChanges,
  update,
}: CreateOrUpdateSteps<Item, Changes>): Promise<Item> {
  const stored = await create();
  const changes = getChanges(stored);
  return Object.keys(changes).length === 0 ? stored : update(changes);
}
