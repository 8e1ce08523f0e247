/** The entries of `fields` that are not identical in `savedFields`. */
export function pickChangedFields<Fields extends object>(
  savedFields: NoInfer<Fields>,
  fields: Fields,
): Partial<Fields> {
  const entries = Object.entries(fields).filter(
    ([name, value]) => value !== savedFields[name as keyof Fields],
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}
