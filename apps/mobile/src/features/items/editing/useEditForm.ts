import { useState } from "react";
import { useForm, type DefaultValues, type FieldValues, type Path } from "react-hook-form";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";

import { pickChangedFields } from "../../../lib/changedFields";
import { createEditState, type EditState } from "./editState";
import type { EditStore } from "./saveEdits";

/** A form, and an EditStore whose `values` are the form's. */
export function useEditForm<Values extends FieldValues>(initialValues: Values) {
  const form = useForm<Values>({ defaultValues: initialValues as DefaultValues<Values> });
  const [baseStore] = useState(() =>
    createStore<Omit<EditState<Values>, "values">>(() => createEditState(initialValues)),
  );

  function setValues(values: Partial<Values>) {
    for (const [name, value] of Object.entries(values)) form.setValue(name as Path<Values>, value);
  }

  const store: EditStore<Values> = {
    getState: () => ({ ...baseStore.getState(), values: form.getValues() }),
    setState({ values, ...baseState }) {
      setValues(pickChangedFields(form.getValues(), values));
      baseStore.setState(baseState, true);
    },
  };
  const state: EditState<Values> = { ...useStore(baseStore), values: form.watch() };
  return { form, store, state, setValues };
}
