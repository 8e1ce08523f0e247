import type { Schemas } from "../../../api/types";
import type { ItemLists } from "../../../client/items";

type MessagePage = Schemas["MessagePage"];

/** The messages of `pages` and the items of their cards, as the content cache takes them. */
export function collectItems(
  pages: MessagePage[],
): ItemLists & { messages: MessagePage["results"] } {
  return {
    messages: pages.flatMap((page) => page.results),
    tasks: pages.flatMap((page) => page.tasks),
    events: pages.flatMap((page) => page.events),
    checklists: pages.flatMap((page) => page.checklists),
    files: pages.flatMap((page) => page.files),
  };
}
