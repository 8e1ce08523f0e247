import type { EditConflict } from "../../../api/types";
import type { FieldName } from "./editState";
import { combineLines } from "./textMerge";

const SINGLE_LINE_SEPARATOR = " + ";

/** A conflict of the API, in the terms of one form. */
export interface FieldConflict<Values> {
  name: FieldName<Values>;
  /** Undefined when the other user deleted the field's row. */
  storedValue: unknown;
  /** Completes "Dana changed the …". */
  label: string;
  isMultiline?: boolean;
  /** For a value that is not text, and so cannot be combined with another. */
  formatValue?: (values: Values) => string;
  /** For a deleted row, whose id cannot be reused: the changes that replace it with a new row. */
  recreateRow?: (values: Values) => Partial<Values>;
}

/** The two versions that the user chooses from. A version is undefined when it is a deletion. */
export interface ConflictVersions extends Pick<EditConflict, "changedById" | "changedAt"> {
  label: string;
  theirText: string | undefined;
  myText: string | undefined;
  canKeepBoth: boolean;
  /** Among the conflicts of one save. */
  index: number;
  count: number;
}

export type ConflictChoice = "both" | "theirs" | "mine";

/** For a text field that has the same name in the API and in the form. */
export function toTextConflict<Values>({ field, stored }: EditConflict): FieldConflict<Values> {
  return {
    name: field as FieldName<Values>,
    storedValue: stored?.[field as "name" | "title" | "description" | "notes" | "location"],
    label: field,
    isMultiline: field === "description" || field === "notes",
  };
}

export function getVersions<Values>(
  { name, storedValue, label, formatValue }: FieldConflict<Values>,
  values: Values,
): Pick<ConflictVersions, "label" | "theirText" | "myText" | "canKeepBoth"> {
  if (formatValue) {
    const theirText = formatValue({ ...values, [name]: storedValue });
    return { label, theirText, myText: formatValue(values), canKeepBoth: false };
  }
  const theirText = storedValue as string | undefined;
  const myText = (values[name] as string | undefined)?.trim();
  return { label, theirText, myText, canKeepBoth: Boolean(theirText && myText) };
}

/** The form values that result from `choice`. */
export function getChosenValues<Values>(
  { name, storedValue, isMultiline, recreateRow }: FieldConflict<Values>,
  values: Values,
  choice: ConflictChoice,
): Partial<Values> {
  const toValues = (value: unknown) => ({ [name]: value }) as Partial<Values>;
  const myValue = values[name];
  switch (choice) {
    case "theirs":
      return toValues(storedValue);
    case "mine":
      return recreateRow?.(values) ?? toValues(myValue);
    case "both": {
      const [theirText, myText] = [String(storedValue), String(myValue).trim()];
      return toValues(
        isMultiline ? combineLines(theirText, myText) : theirText + SINGLE_LINE_SEPARATOR + myText,
      );
    }
  }
}
