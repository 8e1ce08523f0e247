/** The entries of `fields` that differ in `savedFields`. Arrays and objects are compared by content. */
export function pickChangedFields<Fields extends object>(
  savedFields: NoInfer<Fields>,
  fields: Fields,
): Partial<Fields> {
  const entries = Object.entries(fields).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(savedFields[name as keyof Fields]),
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}
