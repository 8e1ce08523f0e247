/** Saves an editor's edits, and resolves their conflicts with the user. No React and no UI. */
import { ApiError, isPermanentError } from "../../../api/errors";
import type { EditConflict } from "../../../api/types";
import {
  getChosenValues,
  getVersions,
  type ConflictChoice,
  type ConflictVersions,
  type FieldConflict,
} from "./conflicts";
import {
  getEdits,
  isSameValue,
  listFieldNames,
  rebaseEdits,
  setBaseValues,
  toSentValues,
  trimValues,
  wasSent,
  type EditState,
} from "./editState";

/** The user can edit the state while a request is in flight, so it is read again after each. */
export interface EditStore<Values> {
  getState: () => EditState<Values>;
  setState: (state: EditState<Values>) => void;
}

export interface SaveSteps<Values> {
  /** Sends the difference, with `baseValues` as `previous`. Resolves to the stored values. */
  update: (baseValues: Values, values: Values) => Promise<Values>;
  toFieldConflict: (conflict: EditConflict) => FieldConflict<Values>;
  /** Resolves to undefined when the user dismisses the question. */
  chooseVersion: (versions: ConflictVersions) => Promise<ConflictChoice | undefined>;
}

/** Runs `request`, and keeps `edits` in `sentValues` unless the server rejects it. */
async function trackRequest<Values, Result>(
  store: EditStore<Values>,
  edits: Partial<Values>,
  request: () => Promise<Result>,
): Promise<Result> {
  const newSentValues = toSentValues(edits);
  const stateBefore = store.getState();
  store.setState({ ...stateBefore, sentValues: [...stateBefore.sentValues, ...newSentValues] });
  try {
    return await request();
  } catch (error) {
    if (isPermanentError(error)) {
      const state = store.getState();
      const sentValues = state.sentValues.filter((sent) => !newSentValues.includes(sent));
      store.setState({ ...state, sentValues });
    }
    throw error;
  }
}

/**
 * Creates the item, unless an earlier call did. The server answers a repeated id with the item of
 * an earlier attempt, so edits can remain afterwards; `saveEdits` then saves them like any others.
 */
export async function saveNewItem<Values extends object>(
  store: EditStore<Values>,
  submittedValues: Values,
  create: (values: Values) => Promise<Values>,
): Promise<void> {
  if (store.getState().isCreated) return;
  const values = trimValues(submittedValues);
  const baseValues = store.getState().firstCreateValues ?? values;
  try {
    const storedValues = await trackRequest(store, values, () => create(values));
    const state = rebaseEdits({ ...store.getState(), baseValues }, storedValues);
    store.setState({ ...state, sentValues: [], isCreated: true });
  } catch (error) {
    if (!isPermanentError(error))
      store.setState({ ...store.getState(), firstCreateValues: baseValues });
    throw error;
  }
}

/** Resolves to the chosen values, or to undefined when the user goes back to editing. */
async function resolveConflicts<Values extends object>(
  store: EditStore<Values>,
  conflicts: EditConflict[],
  steps: SaveSteps<Values>,
): Promise<Partial<Values> | undefined> {
  const questions = [];
  for (const conflict of conflicts) {
    const field = steps.toFieldConflict(conflict);
    const storedValues = { [field.name]: field.storedValue } as Partial<Values>;
    // The stored value can be the user's own, from a request whose response was lost.
    if (wasSent(store.getState(), field.name, field.storedValue)) {
      store.setState(setBaseValues(store.getState(), storedValues));
    } else {
      questions.push({ conflict, field, storedValues });
    }
  }

  const chosenValues: Partial<Values> = {};
  let shouldEdit = false;
  for (const [index, { conflict, field, storedValues }] of questions.entries()) {
    const { values } = store.getState();
    const choice = await steps.chooseVersion({
      ...getVersions(field, values),
      changedById: conflict.changedById,
      changedAt: conflict.changedAt,
      index,
      count: questions.length,
    });
    if (!choice) return undefined;
    Object.assign(chosenValues, getChosenValues(field, values, choice));
    const state = setBaseValues(store.getState(), storedValues);
    store.setState({ ...state, values: { ...state.values, ...chosenValues } });
    shouldEdit ||= choice === "both";
  }
  return shouldEdit ? undefined : chosenValues;
}

/**
 * Saves the edits of the fields in `submittedValues`, which can be one field or all. A field that
 * the user has changed again since stays unsaved. Resolves to false when a conflict returns the
 * user to editing.
 */
export async function saveEdits<Values extends object>(
  store: EditStore<Values>,
  submittedValues: Partial<Values>,
  steps: SaveSteps<Values>,
): Promise<boolean> {
  const state = store.getState();
  const names = listFieldNames(submittedValues).filter((name) =>
    isSameValue(submittedValues[name], state.values[name]),
  );
  const edits = getEdits(state, names);
  try {
    const storedValues = await trackRequest(store, edits, () =>
      steps.update(state.baseValues, { ...state.baseValues, ...edits }),
    );
    store.setState(rebaseEdits(setBaseValues(store.getState(), edits), storedValues));
    return true;
  } catch (error) {
    if (!(error instanceof ApiError) || error.conflicts.length === 0) throw error;
    const chosenValues = await resolveConflicts(store, error.conflicts, steps);
    if (!chosenValues) return false;
    return saveEdits(store, { ...submittedValues, ...chosenValues }, steps);
  }
}
