import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

import { ApiError, getErrorMessage } from "../../api/errors";
import { playHaptic } from "../../platform/haptics";
import { showToast } from "./showToast";

export function showError(error: unknown) {
  playHaptic("error");
  showToast({ tone: "danger", message: getErrorMessage(error) });
}

/** Shows an API error's `fieldErrors` on the form. Only `fieldNames` can display an error. */
export function showFormError<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, "setError">,
  fieldNames: readonly FieldPath<Values>[],
) {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
  const invalidFieldNames = fieldNames.filter((name) => name in fieldErrors);
  if (invalidFieldNames.length === 0) return showError(error);
  playHaptic("error");
  for (const name of invalidFieldNames)
    form.setError(name, { message: fieldErrors[name]?.join(" ") });
}
