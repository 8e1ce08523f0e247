import { createStore } from "zustand/vanilla";

import { buildTask } from "../../../../test/factories";
import { createEditableItem } from "../../../../test/mockEditableItem";
import { ApiError } from "../../../api/errors";
import { getTaskChanges } from "../../../client/mutations/tasks";
import { toTextConflict } from "./conflicts";
import { createEditState, rebaseEdits } from "./editState";
import { saveEdits, saveNewItem } from "./saveEdits";

const START_VALUES = { title: "Pricing", description: "Three plans" };

const toValues = ({ title, description }) => ({ title, description });

/** `choices` answer the conflicts in order; any further conflict is dismissed. */
function openEditor({ choices = [] } = {}) {
  const task = createEditableItem(buildTask(START_VALUES));
  const store = createStore(() => createEditState(START_VALUES));
  const requests = [];
  const shownVersions = [];

  async function update(baseValues, values) {
    requests.push(getTaskChanges(baseValues, values));
    const [status, body] = task.applyPatch(requests.at(-1));
    if (status !== 200) throw new ApiError(status, body);
    return toValues(body);
  }

  async function chooseVersion(versions) {
    shownVersions.push(versions);
    return choices.shift();
  }

  const steps = { update, chooseVersion, toFieldConflict: toTextConflict };
  return {
    task,
    store,
    steps,
    requests,
    shownVersions,
    getValues: () => store.getState().values,
    typeText: (edit) => store.setState({ values: { ...store.getState().values, ...edit } }),
    receiveTask: () => store.setState(rebaseEdits(store.getState(), toValues(task.getItem()))),
    saveValues: (values = store.getState().values) => saveEdits(store, values, steps),
  };
}

function openConflict(choices) {
  const editor = openEditor({ choices });
  editor.typeText({ description: "Three plans\nStudent plan" });
  editor.task.applyPatch({ description: "Three plans\nVAT note" });
  editor.receiveTask();
  return editor;
}

test("previous is the value that the user started from, not the latest one received", async () => {
  const editor = openConflict();

  await editor.saveValues();

  expect(editor.requests).toMatchObject([{ previous: { description: "Three plans" } }]);
});

test.each([
  ["mine", true, "Three plans\nStudent plan", "Three plans\nStudent plan"],
  ["theirs", true, "Three plans\nVAT note", "Three plans\nVAT note"],
  ["both", false, "Three plans\nVAT note\nStudent plan", "Three plans\nVAT note"],
  [undefined, false, "Three plans\nStudent plan", "Three plans\nVAT note"],
])("the choice %s resolves to %s", async (choice, expectedResult, formText, storedText) => {
  const editor = openConflict([choice]);

  const isSaved = await editor.saveValues();

  expect(isSaved).toBe(expectedResult);
  expect(editor.getValues().description).toBe(formText);
  expect(editor.task.getItem().description).toBe(storedText);
});

test.each([
  ["both", 1],
  [undefined, 2],
])("after the choice %s and a second save, %d conflicts were shown", async (choice, count) => {
  const editor = openConflict([choice]);
  await editor.saveValues();

  await editor.saveValues();

  expect(editor.shownVersions).toHaveLength(count);
});

test("each of several conflicts has its own choice", async () => {
  const editor = openEditor({ choices: ["theirs", "mine"] });
  editor.typeText({ title: "My title", description: "My text" });
  editor.task.applyPatch({ title: "Their title", description: "Their text" });

  await editor.saveValues();

  expect(editor.task.getItem()).toMatchObject({ title: "Their title", description: "My text" });
});

test.each([
  ["before", true],
  ["without", false],
])("a trailing space is not sent %s the other user's update", async (_name, isReceived) => {
  const editor = openEditor();
  editor.typeText({ title: "Prices", description: "Three plans " });
  editor.task.applyPatch({ description: "Rewritten" });
  if (isReceived) editor.receiveTask();

  await editor.saveValues();

  expect(editor.requests).toEqual([{ title: "Prices", previous: { title: "Pricing" } }]);
});

test("a trailing space stays while another field is updated", () => {
  const editor = openEditor();
  editor.typeText({ description: "Three plans " });
  editor.task.applyPatch({ title: "Prices" });

  editor.receiveTask();

  expect(editor.getValues()).toEqual({ title: "Prices", description: "Three plans " });
});

test("saving one field leaves the others unsaved", async () => {
  const editor = openEditor();
  editor.typeText({ title: "Prices", description: "Unfinished" });

  await editor.saveValues({ title: "Prices" });

  expect(toValues(editor.task.getItem())).toEqual({ ...START_VALUES, title: "Prices" });
  expect(editor.getValues().description).toBe("Unfinished");
});

test("the user's own text from a lost response is no conflict", async () => {
  const editor = openEditor();
  async function loseResponse(baseValues, values) {
    await editor.steps.update(baseValues, values);
    throw new ApiError(0);
  }
  editor.typeText({ title: "First" });
  const lostSave = saveEdits(
    editor.store,
    { title: "First" },
    { ...editor.steps, update: loseResponse },
  );
  await expect(lostSave).rejects.toMatchObject({ status: 0 });
  editor.typeText({ title: "Second" });

  await editor.saveValues();

  expect(editor.task.getItem().title).toBe("Second");
});

describe("after a create whose response was lost", () => {
  async function retryCreate(editor) {
    const lostCreate = saveNewItem(editor.store, START_VALUES, () =>
      Promise.reject(new ApiError(0)),
    );
    await expect(lostCreate).rejects.toMatchObject({ status: 0 });
    const values = editor.getValues();
    await saveNewItem(editor.store, values, async () => toValues(editor.task.getItem()));
    await editor.saveValues(values);
  }

  test("a retry keeps both the later edit and another user's", async () => {
    const editor = openEditor();
    editor.typeText({ title: "Prices" });
    editor.task.applyPatch({ description: "Their text" });

    await retryCreate(editor);

    expect(editor.task.getItem()).toMatchObject({ title: "Prices", description: "Their text" });
  });

  test("a retry shows a conflict when both users changed one field", async () => {
    const editor = openEditor();
    editor.typeText({ title: "Prices" });
    editor.task.applyPatch({ title: "Their title" });

    await retryCreate(editor);

    expect(editor.shownVersions).toMatchObject([{ theirText: "Their title", myText: "Prices" }]);
  });
});
