/** An editor's unsaved edits, and the pure functions that merge stored values into them. */

export type FieldName<Values> = keyof Values & string;

export interface SentValue {
  name: string;
  value: unknown;
}

export interface EditState<Values> {
  /** The values that the user started from. They are sent as `previous`. */
  baseValues: Values;
  values: Values;
  /** The edits of requests that have had no response, and so may be stored. */
  sentValues: readonly SentValue[];
  /** The values of the first create request that had no response. */
  firstCreateValues?: Values;
  /** Whether a create request has had its response. */
  isCreated?: boolean;
}

export function createEditState<Values>(values: Values): EditState<Values> {
  return { baseValues: values, values, sentValues: [] };
}

export function toSentValues(values: object): SentValue[] {
  return Object.entries(values).map(([name, value]: [string, unknown]) => ({ name, value }));
}

function trimValue(value: unknown): unknown {
  return typeof value === "string" ? value.trim() : value;
}

/** Compares by content. Text is compared trimmed, and blank text equals an absent value. */
export function isSameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(trimValue(first) ?? "") === JSON.stringify(trimValue(second) ?? "");
}

/** The names that any of `valueSets` has. */
export function listFieldNames<Values extends object>(...valueSets: Values[]): FieldName<Values>[] {
  return [...new Set(valueSets.flatMap((values) => Object.keys(values)))] as FieldName<Values>[];
}

export function trimValues<Values extends object>(values: Values): Values {
  const entries = Object.entries(values).map(([name, value]) => [name, trimValue(value)]);
  return Object.fromEntries(entries) as Values;
}

/** The trimmed values that differ from `baseValues`, among the fields `names`. */
export function getEdits<Values extends object>(
  { baseValues, values }: EditState<Values>,
  names = listFieldNames(baseValues, values),
): Partial<Values> {
  const entries = names
    .filter((name) => !isSameValue(values[name], baseValues[name]))
    .map((name) => [name, trimValue(values[name])]);
  return Object.fromEntries(entries) as Partial<Values>;
}

export function wasSent<Values>(state: EditState<Values>, name: string, value: unknown): boolean {
  return state.sentValues.some((sent) => sent.name === name && isSameValue(sent.value, value));
}

/**
 * Merges the item's latest values. A field that the user has not edited follows them. An edited
 * field keeps its base value, unless the stored value is the user's own.
 */
export function rebaseEdits<Values extends object>(
  state: EditState<Values>,
  storedValues: Values,
): EditState<Values> {
  const baseValues = { ...state.baseValues };
  const values = { ...state.values };
  for (const name of listFieldNames(baseValues, storedValues)) {
    const storedValue = storedValues[name];
    if (isSameValue(storedValue, baseValues[name])) continue;
    if (wasSent(state, name, storedValue) || isSameValue(storedValue, values[name])) {
      baseValues[name] = storedValue;
    } else if (isSameValue(values[name], baseValues[name])) {
      baseValues[name] = storedValue;
      values[name] = storedValue;
    }
  }
  const sentValues = state.sentValues.filter(
    ({ name, value }) => !isSameValue(value, storedValues[name as FieldName<Values>]),
  );
  return { ...state, baseValues, values, sentValues };
}

/** Makes `baseValues` the starting point of their fields, whose earlier requests are now obsolete. */
export function setBaseValues<Values>(
  state: EditState<Values>,
  baseValues: Partial<Values>,
): EditState<Values> {
  return {
    ...state,
    baseValues: { ...state.baseValues, ...baseValues },
    sentValues: state.sentValues.filter(({ name }) => !(name in baseValues)),
  };
}

/** Returns the fields of `edits` to their base values, except those that were edited again since. */
export function revertEdits<Values extends object>(
  state: EditState<Values>,
  edits: Partial<Values>,
): EditState<Values> {
  const entries = listFieldNames(edits)
    .filter((name) => isSameValue(edits[name], state.values[name]))
    .map((name) => [name, state.baseValues[name]]);
  const baseValues = Object.fromEntries(entries) as Partial<Values>;
  return { ...setBaseValues(state, baseValues), values: { ...state.values, ...baseValues } };
}
