import { OTHER_USER_ID } from "./factories";

const FIELD_GROUPS = {
  name: ["name"],
  title: ["title"],
  description: ["description"],
  notes: ["notes"],
  schedule: ["startAt", "endAt", "allDay", "dueAt", "dueAllDay"],
};

function pickFields(fields, names) {
  return Object.fromEntries(names.map((name) => [name, fields[name]]));
}

function buildConflict(fields) {
  return { itemId: null, changedById: OTHER_USER_ID, changedAt: null, ...fields };
}

function findFieldConflicts(item, { previous = {}, ...body }) {
  return Object.entries(FIELD_GROUPS).flatMap(([field, groupNames]) => {
    const names = groupNames.filter((name) => name in previous);
    const isStored = (values) => names.every((name) => values[name] === item[name]);
    if (isStored(previous) || isStored(body)) return [];
    return [buildConflict({ field, stored: pickFields(item, names) })];
  });
}

function findRowConflicts(item, deletedIds, { items = [], previous = {} }) {
  const checks = [
    ...items
      .filter((row) => row.previous)
      .map((row) => ({ id: row.id, texts: [row.previous.text, row.text], isEdit: true })),
    ...(previous.deletedItems ?? []).map(({ id, text }) => ({ id, texts: [text], isEdit: false })),
  ];
  return checks.flatMap(({ id, texts, isEdit }) => {
    const row = item.items.find((storedRow) => storedRow.id === id);
    const isConflict = row ? !texts.includes(row.text) : isEdit && deletedIds.has(id);
    const stored = row ? { text: row.text } : null;
    return isConflict ? [buildConflict({ field: "text", itemId: id, stored })] : [];
  });
}

function applyRowChanges(storedRows, { items = [], deletedItemIds = [], itemMoves = [] }) {
  const rowsById = new Map(storedRows.map((row) => [row.id, row]));
  for (const { previous, ...row } of items)
    rowsById.set(row.id, { ...rowsById.get(row.id), ...row });
  const ids = [...rowsById.keys()].filter((id) => !deletedItemIds.includes(id));
  for (const { id, afterId } of itemMoves) {
    if (!ids.includes(id) || (afterId !== null && !ids.includes(afterId))) continue;
    ids.splice(ids.indexOf(id), 1);
    ids.splice(ids.indexOf(afterId) + 1, 0, id);
  }
  return ids.map((id) => rowsById.get(id));
}

/** A model of the server's rules for one item: `applyPatch` returns a status and a body. */
export function createEditableItem(initialItem) {
  let item = initialItem;
  const deletedIds = new Set();

  function applyPatch(body) {
    const conflicts = [
      ...findFieldConflicts(item, body),
      ...findRowConflicts(item, deletedIds, body),
    ];
    if (conflicts.length > 0)
      return [409, { code: "edit_conflict", message: "Changed.", conflicts }];
    const { previous, items, deletedItemIds = [], itemMoves, ...fields } = body;
    deletedItemIds.forEach((id) => deletedIds.add(id));
    const rows = item.items && { items: applyRowChanges(item.items, body) };
    item = { ...item, ...fields, ...rows, revision: item.revision + 1 };
    return [200, item];
  }

  return { applyPatch, getItem: () => item };
}

/** Serves `item` at `path`, and returns its model. */
export function mockEditableItem(server, path, item) {
  const model = createEditableItem(item);
  server.onGet(path).reply(() => [200, model.getItem()]);
  server.onPatch(path).reply(({ data }) => model.applyPatch(JSON.parse(data)));
  return model;
}
