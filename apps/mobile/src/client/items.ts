import type { Api } from "../api/http";
import type { Changes } from "../api/types";

interface ItemDefinition {
  /** The key of the kind's list in API responses. */
  listName: keyof Changes;
  /** The most bytes of this kind that one session's snapshot stores on the phone. */
  snapshotByteLimit: number;
  /** Defined for the kinds that a link or a card can refer to by id. */
  fetchItem?: (api: Api, id: string) => Promise<unknown>;
}

/** Every synced item kind. The cache, snapshots, socket events and their types derive from this. */
export const ITEM_DEFINITIONS = {
  message: {
    listName: "messages",
    snapshotByteLimit: 200_000,
    fetchItem: (api, messageId) => api.get("/messages/{messageId}", { path: { messageId } }),
  },
  task: {
    listName: "tasks",
    snapshotByteLimit: 1_000_000,
    fetchItem: (api, taskId) => api.get("/tasks/{taskId}", { path: { taskId } }),
  },
  section: { listName: "sections", snapshotByteLimit: 20_000 },
  event: {
    listName: "events",
    snapshotByteLimit: 200_000,
    fetchItem: (api, eventId) => api.get("/events/{eventId}", { path: { eventId } }),
  },
  checklist: {
    listName: "checklists",
    snapshotByteLimit: 100_000,
    fetchItem: (api, checklistId) =>
      api.get("/checklists/{checklistId}", { path: { checklistId } }),
  },
  folder: { listName: "folders", snapshotByteLimit: 50_000 },
  file: {
    listName: "files",
    snapshotByteLimit: 200_000,
    fetchItem: (api, fileId) => api.get("/files/{fileId}/metadata", { path: { fileId } }),
  },
} as const satisfies Record<string, ItemDefinition>;

type Definitions = typeof ITEM_DEFINITIONS;

export type ItemKind = keyof Definitions;
export type Item<Kind extends ItemKind = ItemKind> = Changes[Definitions[Kind]["listName"]][number];
export type ItemsById<Kind extends ItemKind> = Readonly<Record<string, Item<Kind>>>;

/** Any response that carries items: a page, a list or a set of changes. */
export type ItemLists = Partial<Pick<Changes, Definitions[ItemKind]["listName"]>>;

/** The kinds that define `fetchItem`. */
export type LinkedItemKind = {
  [Kind in ItemKind]: "fetchItem" extends keyof Definitions[Kind] ? Kind : never;
}[ItemKind];

export const ITEM_KINDS = Object.keys(ITEM_DEFINITIONS) as ItemKind[];

export const LINKED_ITEM_KINDS = ITEM_KINDS.filter(
  (kind): kind is LinkedItemKind => "fetchItem" in ITEM_DEFINITIONS[kind],
);

export function fetchItem<Kind extends LinkedItemKind>(
  api: Api,
  kind: Kind,
  id: string,
): Promise<Item<Kind>> {
  const definitions: {
    [Key in LinkedItemKind]: { fetchItem: (api: Api, id: string) => Promise<Item<Key>> };
  } = ITEM_DEFINITIONS;
  return definitions[kind].fetchItem(api, id);
}

export function listItems(lists: ItemLists, kind: ItemKind): Item[] {
  return lists[ITEM_DEFINITIONS[kind].listName] ?? [];
}

/** Builds the list of every kind from `getItems`, which must return items of that kind. */
export function buildItemLists(getItems: (kind: ItemKind) => Item[]): ItemLists {
  return Object.fromEntries(
    ITEM_KINDS.map((kind) => [ITEM_DEFINITIONS[kind].listName, getItems(kind)]),
  );
}

export function toItemLists<Kind extends ItemKind>(kind: Kind, item: Item<Kind>): ItemLists {
  return { [ITEM_DEFINITIONS[kind].listName]: [item] };
}
