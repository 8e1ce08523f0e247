import type { Schemas } from "../../../api/types";
import { buildItemLists, listItems, type ItemLists } from "../../../client/items";

type MessagePage = Schemas["MessagePage"];

/** The messages of `pages` and the items of their cards, in the content cache's list format. */
export function collectItems(
  pages: MessagePage[],
): ItemLists & { messages: MessagePage["results"] } {
  return {
    ...buildItemLists((kind) => pages.flatMap((page) => listItems(page, kind))),
    messages: pages.flatMap((page) => page.results),
  };
}
