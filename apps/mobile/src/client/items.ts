import type { Changes } from "../api/types";

/** The name of each synced item kind's list in API responses. */
export const LIST_NAMES = {
  message: "messages",
  task: "tasks",
  section: "sections",
  event: "events",
  checklist: "checklists",
  folder: "folders",
  file: "files",
} as const;

export type ItemKind = keyof typeof LIST_NAMES;
export type Item<Kind extends ItemKind = ItemKind> = Changes[(typeof LIST_NAMES)[Kind]][number];
export type ItemsById<Kind extends ItemKind> = Readonly<Record<string, Item<Kind>>>;

/** Any response that carries items: a page, a list or a set of changes. */
export type ItemLists = Partial<Pick<Changes, (typeof LIST_NAMES)[ItemKind]>>;

export const ITEM_KINDS = Object.keys(LIST_NAMES) as ItemKind[];

export function toItemLists<Kind extends ItemKind>(kind: Kind, item: Item<Kind>): ItemLists {
  return { [LIST_NAMES[kind]]: [item] };
}
