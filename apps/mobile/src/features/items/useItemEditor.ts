import { CommonActions, useNavigation, type NavigationAction } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";

import { hasStatus } from "../../api/errors";
import type { EditConflict } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { restoreFromTrash } from "../../client/mutations/trash";
import { showError, showFormError } from "../../ui/overlays/showError";
import { showToast } from "../../ui/overlays/showToast";
import { useUnsavedChangesGuard } from "../../ui/useUnsavedChangesGuard";
import { chooseVersion } from "./editing/chooseVersion";
import { toTextConflict, type FieldConflict } from "./editing/conflicts";
import {
  getEdits,
  isSameValue,
  rebaseEdits,
  revertEdits,
  trimValues,
  type EditState,
} from "./editing/editState";
import { saveEdits, saveNewItem, type SaveSteps } from "./editing/saveEdits";
import { showUnsavedText } from "./editing/showUnsavedText";
import { useEditForm } from "./editing/useEditForm";
import { useSaveQueue } from "./editing/useSaveQueue";

interface ItemEditorOptions<Item, Values extends FieldValues, Changes> {
  /** Names the item in a sentence: "task". */
  noun: string;
  /** Undefined while creating. Fields that the user has not edited follow its changes. */
  item: Item | undefined;
  /** `item` is then its last known state. */
  isDeleted?: boolean;
  /** Leaving the screen saves the changes, and asks only if that fails. */
  shouldSaveOnLeave?: boolean;
  /** False when the trash does not hold the deleted `item` under its own id. */
  isRestorable?: boolean;
  /** The form's values while `item` is undefined. */
  newItemValues: Values;
  toValues: (item: Item) => Values;
  /** The PATCH body that turns `baseValues` into `values`, with `previous`. Empty if they are equal. */
  getChanges: (baseValues: Values, values: Values) => Changes;
  /** Replaces `rebaseEdits` when `item` changes, for fields that depend on each other. */
  rebaseEdits?: (state: EditState<Values>, storedValues: Values) => EditState<Values>;
  /** Needed for a schedule, and for text whose name in the form differs from the API's. */
  toFieldConflict?: (conflict: EditConflict) => FieldConflict<Values>;
  /** The texts to copy when the values cannot be saved. */
  listTexts: (values: Values) => string[];
  /** `id` is the same in every attempt, so a retry cannot create a second item. */
  create: (id: string, values: Values) => Promise<Item>;
  /** Replaces the ids inside `values`, before they are saved in place of a deleted item. */
  copyValues?: (values: Values) => Values;
  update: (id: string, changes: Changes) => Promise<Item>;
  /** Runs after the fields' own rules have passed. False cancels the save. */
  shouldSave?: (values: Values) => boolean | Promise<boolean>;
  /** The fields that can display a server error. Any other error is shown as a toast. */
  errorFieldNames: readonly FieldPath<Values>[];
}

/** A function is called after the save, so the action can depend on its result. */
type CloseAction = NavigationAction | (() => NavigationAction);

function isEmpty(changes: object): boolean {
  return Object.keys(changes).length === 0;
}

/**
 * The form of a screen that creates or edits one item. It sends only the changed fields, lets the
 * user resolve conflicts, shows server errors on their fields, and asks for confirmation before
 * unsaved changes are discarded.
 */
export function useItemEditor<
  Item extends { id: string },
  Values extends FieldValues,
  Changes extends object,
>(options: ItemEditorOptions<Item, Values, Changes>) {
  const { noun, item, isDeleted = false, toValues, getChanges, shouldSave } = options;
  const client = useClient();
  const navigation = useNavigation();
  const [newItemId] = useState(() => randomUUID());
  const itemId = item?.id ?? newItemId;
  const copyAttemptRef = useRef<{ id: string; values: Values; copiedValues: Values }>(null);
  const { form, store, state, setValues } = useEditForm(
    item ? toValues(item) : options.newItemValues,
  );
  const saveQueue = useSaveQueue();
  const isSaving = form.formState.isSubmitting || saveQueue.isPending;
  const hasChanges = hasUnsavedChanges(state);
  const { allowLeaving, isSavingToLeave } = useUnsavedChangesGuard(
    hasChanges,
    options.shouldSaveOnLeave ? saveRemainingEdits : undefined,
  );

  const followItem = useEffectEvent(() => {
    const rebaseState = options.rebaseEdits ?? rebaseEdits;
    if (item) store.setState(rebaseState(store.getState(), toValues(item)));
  });
  // `item` can be newer than the response that ends a save.
  useEffect(() => followItem(), [item, isSaving]);

  function hasUnsavedChanges(editState: EditState<Values>): boolean {
    const { baseValues } = editState;
    return !isEmpty(getChanges(baseValues, { ...baseValues, ...getEdits(editState) }));
  }

  function joinTexts(values: Values): string {
    return options.listTexts(trimValues(values)).filter(Boolean).join("\n");
  }

  function getUnsavedText(): string {
    return joinTexts(form.getValues());
  }

  async function saveCopy() {
    const values = trimValues(form.getValues());
    // A retry repeats the ids only for the same values, because the server would ignore new ones.
    if (!copyAttemptRef.current || !isSameValue(copyAttemptRef.current.values, values)) {
      const copiedValues = options.copyValues?.(values) ?? values;
      copyAttemptRef.current = { id: randomUUID(), values, copiedValues };
    }
    await options.create(copyAttemptRef.current.id, copyAttemptRef.current.copiedValues);
    showToast({ message: `Saved as a new ${noun}` });
    closeEditor();
  }

  async function restoreItem() {
    await restoreFromTrash(client, itemId);
    showToast({ message: "Restored. Save to keep your changes." });
  }

  function showDeletedOptions(): Promise<void> {
    const restoreAction = {
      label: `Restore the ${noun}`,
      onPress: () => restoreItem().catch(showError),
    };
    return showUnsavedText({
      title: `This ${noun} was deleted`,
      text: getUnsavedText(),
      actions: [
        ...(options.isRestorable === false ? [] : [restoreAction]),
        { label: `Save as a new ${noun}`, onPress: () => saveCopy().catch(showError) },
      ],
    });
  }

  function createSaveSteps(): SaveSteps<Values> {
    return {
      async update(baseValues, values) {
        const changes = getChanges(baseValues, values);
        return isEmpty(changes) ? values : toValues(await options.update(itemId, changes));
      },
      toFieldConflict: options.toFieldConflict ?? toTextConflict,
      chooseVersion,
    };
  }

  function showSaveError(error: unknown): false {
    if (item && hasStatus(error, 404)) void showDeletedOptions();
    else showFormError(error, form, options.errorFieldNames);
    return false;
  }

  async function writeValues(submittedValues: Values) {
    if (!item) {
      const createItem = async (values: Values) => toValues(await options.create(itemId, values));
      await saveNewItem(store, submittedValues, createItem);
    }
    return saveEdits(store, submittedValues, createSaveSteps());
  }

  /** Saves the form's values. Resolves to false when they were not saved. */
  async function saveItem(): Promise<boolean> {
    let isSaved = false;
    await form.handleSubmit(async (submittedValues) => {
      if (shouldSave && !(await shouldSave(submittedValues))) return;
      isSaved = await writeValues(submittedValues).catch(showSaveError);
    })();
    return isSaved;
  }

  function writeFields(values: Partial<Values>): Promise<boolean> {
    return saveEdits(store, values, createSaveSteps()).catch(showSaveError);
  }

  /** Sets and saves choices of an existing `item`. After a failure they have their stored values. */
  function saveFields(values: Partial<Values>): Promise<boolean> {
    setValues(values);
    return saveQueue.enqueueSave(async () => {
      const isSaved = await writeFields(values);
      if (!isSaved) store.setState(revertEdits(store.getState(), values));
      return isSaved;
    });
  }

  /** Validates and saves what was typed in the fields `names`. After a failure it stays unsaved. */
  function saveEnteredFields(names: FieldPath<Values>[]): Promise<boolean> {
    const entries = names.map((name) => [name, form.getValues(name)]);
    const values = Object.fromEntries(entries) as Partial<Values>;
    return saveQueue.enqueueSave(async () => (await form.trigger(names)) && writeFields(values));
  }

  /** Resolves to whether everything is saved. A save in progress that fails is not repeated. */
  async function saveRemainingEdits(): Promise<boolean> {
    if (!(await saveQueue.waitForSaves())) return false;
    return (await saveQueue.enqueueSave(saveItem)) && !hasUnsavedChanges(store.getState());
  }

  /** Dispatches `action` without the unsaved-changes confirmation. */
  function closeEditor(action: CloseAction = CommonActions.goBack()) {
    allowLeaving();
    // If the user left during a request, `action` would close the screen that is focused now.
    if (navigation.isFocused()) navigation.dispatch(action);
  }

  async function saveAndClose(action?: CloseAction) {
    if (!(await saveItem())) return;
    if (hasUnsavedChanges(store.getState())) {
      showToast({ message: "Saved. Save again to keep what you changed since." });
    } else {
      closeEditor(action);
    }
  }

  return {
    noun,
    itemId,
    form,
    values: state.values,
    hasChanges,
    hasTextChanges: hasChanges && joinTexts(state.values) !== joinTexts(state.baseValues),
    isSaving,
    isSavingToLeave,
    isDeleted,
    setValues,
    saveFields,
    saveEnteredFields,
    saveRemainingEdits,
    saveAndClose,
    closeEditor,
    getUnsavedText,
    showDeletedOptions,
  };
}
