import { pickChangedFields } from "../../lib/changedFields";

function pickFields<Fields, Name extends keyof Fields>(fields: Fields, names: Name[]) {
  return Object.fromEntries(names.map((name) => [name, fields[name]])) as Pick<Fields, Name>;
}

/**
 * The PATCH body that turns `baseFields` into `fields`. Each of `checkedGroups` lists the fields of
 * one text or schedule: a changed group is sent whole, with its base values in `previous`.
 */
export function getFieldChanges<Fields extends object, Name extends keyof Fields>(
  baseFields: NoInfer<Fields>,
  fields: Fields,
  checkedGroups: Name[][],
): Partial<Fields> & { previous?: Partial<Pick<Fields, Name>> } {
  const changes = pickChangedFields(baseFields, fields);
  const names = checkedGroups.filter((group) => group.some((name) => name in changes)).flat();
  if (names.length === 0) return changes;
  return { ...changes, ...pickFields(fields, names), previous: pickFields(baseFields, names) };
}
