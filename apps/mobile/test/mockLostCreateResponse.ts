import { buildItem } from "./factories";
import { createEditableItem } from "./mockEditableItem";

const NOT_FOUND_REPLY = [404, { code: "not_found", message: "Not found." }];

/**
 * Makes `server` store created items as the real server does: a POST whose id exists returns the
 * stored item and ignores the body, or answers 404 if it was deleted. The first POST is stored, but
 * its response times out. Returns the stored items by id.
 */
export function mockLostCreateResponse(server, buildStoredItem = buildItem) {
  const storedItems = new Map();
  const createdIds = new Set();
  let postCount = 0;

  function getItemId(url) {
    return url.split("/").at(-1);
  }

  server.onPost().reply(({ url, data }) => {
    const body = JSON.parse(data);
    const sessionId = /^\/sessions\/([^/]+)\//.exec(url)?.[1];
    if (!createdIds.has(body.id)) storedItems.set(body.id, buildStoredItem({ sessionId, ...body }));
    createdIds.add(body.id);
    if (!storedItems.has(body.id)) return NOT_FOUND_REPLY;
    postCount += 1;
    if (postCount > 1) return [201, storedItems.get(body.id)];
    return Promise.reject(Object.assign(new Error("timeout"), { isAxiosError: true }));
  });

  server.onPatch().reply(({ url, data }) => {
    const model = createEditableItem(storedItems.get(getItemId(url)));
    const reply = model.applyPatch(JSON.parse(data));
    storedItems.set(getItemId(url), model.getItem());
    return reply;
  });

  server.onDelete().reply(({ url }) => {
    const item = storedItems.get(getItemId(url));
    if (!item) return NOT_FOUND_REPLY;
    storedItems.delete(item.id);
    return [200, { id: item.id, sessionId: item.sessionId, revision: item.revision + 1 }];
  });

  return storedItems;
}
