import { CommonActions, useNavigation, type NavigationAction } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useForm, type FieldPath, type FieldValues } from "react-hook-form";

import { pickChangedFields } from "../../lib/changedFields";
import { showFormError } from "../../ui/overlays/showError";
import { useUnsavedChangesGuard } from "../../ui/useUnsavedChangesGuard";

interface ItemEditorOptions<Item, Values extends FieldValues, Changes> {
  /** Undefined while creating. Fields that the user has not edited follow its changes. */
  item: Item | undefined;
  /** The form's values while `item` is undefined. */
  newItemValues: Values;
  toValues: (item: Item) => Values;
  /** The PATCH body that turns `savedValues` into `values`. Empty when nothing changed. */
  getChanges: (savedValues: Values, values: Values) => Changes;
  /** `id` is the same in every attempt, so a retry cannot create a second item. */
  create: (id: string, values: Values) => Promise<Item>;
  update: (id: string, changes: Changes) => Promise<Item>;
  /** Runs after the fields' own rules have passed. False cancels the save. */
  shouldSave?: (values: Values) => boolean | Promise<boolean>;
  /** The fields that can display a server error. Any other error is shown as a toast. */
  errorFieldNames: readonly FieldPath<Values>[];
}

function isEmpty(changes: object): boolean {
  return Object.keys(changes).length === 0;
}

/**
 * The form of a screen that creates or edits one item. It sends only the changed fields, shows
 * server errors on their fields, and asks for confirmation before unsaved changes are discarded.
 */
export function useItemEditor<
  Item extends { id: string },
  Values extends FieldValues,
  Changes extends object,
>(options: ItemEditorOptions<Item, Values, Changes>) {
  const { item, newItemValues, toValues, getChanges, shouldSave, errorFieldNames } = options;
  const navigation = useNavigation();
  const [newItemId] = useState(() => randomUUID());
  const itemId = item?.id ?? newItemId;
  const savedValues = item ? toValues(item) : newItemValues;
  const form = useForm<Values>({
    values: savedValues,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const values = form.watch();
  const hasChanges = !isEmpty(getChanges(savedValues, values));
  const { allowLeaving } = useUnsavedChangesGuard(hasChanges);

  async function writeItem(submittedValues: Values): Promise<Item> {
    if (!item) return options.create(itemId, submittedValues);
    const changes = getChanges(savedValues, submittedValues);
    return isEmpty(changes) ? item : options.update(itemId, changes);
  }

  /** Shows `savedItem`, except in the fields that have changed since they held `previousValues`. */
  function resetForm(savedItem: Item, previousValues: Values) {
    const laterEdits = pickChangedFields(previousValues, form.getValues());
    form.reset(toValues(savedItem), { keepDirtyValues: false });
    for (const [name, value] of Object.entries(laterEdits)) {
      form.setValue(name as FieldPath<Values>, value, { shouldDirty: true });
    }
  }

  /** Saves the form's values with `overrides`. Resolves to false when they were not saved. */
  async function saveItem(overrides: Partial<Values> = {}): Promise<boolean> {
    let isSaved = false;
    await form.handleSubmit(async (validValues) => {
      const submittedValues = { ...validValues, ...overrides };
      if (shouldSave && !(await shouldSave(submittedValues))) return;
      try {
        resetForm(await writeItem(submittedValues), validValues);
        isSaved = true;
      } catch (error) {
        showFormError(error, form, errorFieldNames);
      }
    })();
    return isSaved;
  }

  /** Dispatches `action` without the unsaved-changes confirmation. */
  function closeEditor(action: NavigationAction = CommonActions.goBack()) {
    allowLeaving();
    // If the user left during a request, `action` would close the screen that is focused now.
    if (navigation.isFocused()) navigation.dispatch(action);
  }

  async function saveAndClose(action?: NavigationAction) {
    if (await saveItem()) closeEditor(action);
  }

  const isSaving = form.formState.isSubmitting;
  return { itemId, form, values, hasChanges, isSaving, saveItem, saveAndClose, closeEditor };
}
