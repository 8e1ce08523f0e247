import { buildItem } from "./factories";

/**
 * Makes `server` store created items as the real server does: a POST whose id exists returns the
 * stored item and ignores the body. The first POST is stored, but its response times out. Returns
 * the stored items by id.
 */
export function mockLostCreateResponse(server, buildStoredItem = buildItem) {
  const storedItems = new Map();
  let postCount = 0;

  function getItemId(url) {
    return url.split("/").at(-1);
  }

  server.onPost().reply(({ url, data }) => {
    const body = JSON.parse(data);
    const sessionId = /^\/sessions\/([^/]+)\//.exec(url)?.[1];
    if (!storedItems.has(body.id))
      storedItems.set(body.id, buildStoredItem({ sessionId, ...body }));
    postCount += 1;
    if (postCount > 1) return [201, storedItems.get(body.id)];
    return Promise.reject(Object.assign(new Error("timeout"), { isAxiosError: true }));
  });

  server.onPatch().reply(({ url, data }) => {
    const item = storedItems.get(getItemId(url));
    const updated = { ...item, ...JSON.parse(data), revision: item.revision + 1 };
    storedItems.set(item.id, updated);
    return [200, updated];
  });

  server.onDelete().reply(({ url }) => {
    const item = storedItems.get(getItemId(url));
    if (!item) return [404, { code: "not_found", message: "Not found." }];
    storedItems.delete(item.id);
    return [200, { id: item.id, sessionId: item.sessionId, revision: item.revision + 1 }];
  });

  return storedItems;
}
