import { randomUUID } from "node:crypto";

import fc from "fast-check";
import { createStore } from "zustand/vanilla";

import { createTestClient } from "../../../../test/createTestClient";
import { buildItem, buildTask, USER_ID } from "../../../../test/factories";
import { createEditableItem } from "../../../../test/mockEditableItem";
import { isUnreachable } from "../../../api/errors";
import { updateChecklist } from "../../../client/mutations/checklists";
import { updateTask } from "../../../client/mutations/tasks";
import * as checklistForm from "../../checklists/checklistForm";
import * as taskForm from "../../tasks/editor/taskForm";
import { toTextConflict } from "./conflicts";
import { createEditState, getEdits, rebaseEdits } from "./editState";
import { saveEdits } from "./saveEdits";

const TASK = {
  kind: "task",
  buildStoredItem: () => buildTask({ title: "Title", description: "Text" }),
  toValues: (task) => taskForm.toFormValues(task, USER_ID),
  getChanges: taskForm.getChanges,
  toFieldConflict: toTextConflict,
  update: updateTask,
  listTextNames: () => ["title", "description"],
};

const CHECKLIST = {
  kind: "checklist",
  buildStoredItem: () =>
    buildItem({ title: "Title", items: ["a", "b"].map((id) => ({ id, text: id, done: false })) }),
  toValues: checklistForm.toChecklistValues,
  getChanges: checklistForm.getChanges,
  toFieldConflict: (conflict) => checklistForm.toFieldConflict(conflict, randomUUID),
  update: updateChecklist,
  listTextNames: (values) => [
    "title",
    ...checklistForm.listRows(values).map(({ id }) => `text_${id}`),
  ],
};

const stepArbitrary = fc.record({
  editorIndex: fc.nat(1),
  action: fc.constantFrom(
    ...["append", "append", "rewrite", "addRow", "deleteRow", "receive"],
    ...["save", "save", "saveAndLoseResponse", "saveWhileTyping"],
  ),
  fieldIndex: fc.nat(3),
  choice: fc.constantFrom("both", "theirs", "mine", undefined),
});

/** Every edit types a unique word, which shows where that edit is. */
function listWords(value) {
  return JSON.stringify(value ?? "").match(/word\d+/g) ?? [];
}

function openEditor(itemType, client, item) {
  const store = createStore(() => createEditState(itemType.toValues(item)));
  /** The words that this user saw and then removed, by editing or by a choice in a conflict. */
  const discardedWords = new Set();
  const typedWords = new Set();

  function editValues(edit) {
    const { values } = store.getState();
    const removedWords = Object.keys(edit)
      .flatMap((name) => listWords(values[name]))
      .filter((word) => !listWords(edit).includes(word));
    removedWords.forEach((word) => discardedWords.add(word));
    listWords(edit).forEach((word) => typedWords.add(word));
    store.setState({ values: { ...values, ...edit } });
  }

  function saveValues(choice) {
    return saveEdits(store, store.getState().values, {
      async update(baseValues, values) {
        const changes = itemType.getChanges(baseValues, values);
        return itemType.toValues(await itemType.update(client, item.id, changes));
      },
      toFieldConflict: itemType.toFieldConflict,
      async chooseVersion({ theirText, myText, canKeepBoth }) {
        const rejectedText = { mine: theirText, theirs: myText }[choice];
        listWords(rejectedText).forEach((word) => discardedWords.add(word));
        return choice === "both" && !canKeepBoth ? undefined : choice;
      },
    });
  }

  return { store, typedWords, discardedWords, editValues, saveValues };
}

async function runStep({ itemType, server, storedItem, editor }, step, word) {
  const { action, fieldIndex, choice } = step;
  const { values } = editor.store.getState();
  const names = itemType.listTextNames(values);
  const name = names[fieldIndex % names.length];
  const appendWord = () => editor.editValues({ [name]: `${values[name]} ${word}` });

  if (action === "append") appendWord();
  if (action === "rewrite") editor.editValues({ [name]: word });
  if (action === "deleteRow" && name.startsWith("text_")) editor.editValues({ [name]: undefined });
  if (action === "addRow" && itemType === CHECKLIST) {
    const rows = checklistForm.listRows(values);
    const row = { id: randomUUID(), text: word, done: false };
    editor.editValues(checklistForm.insertRows(rows, fieldIndex % (rows.length + 1), [row]));
  }
  if (action === "receive") {
    const storedValues = itemType.toValues(storedItem.getItem());
    editor.store.setState(rebaseEdits(editor.store.getState(), storedValues));
  }
  if (!action.startsWith("save")) return;

  server.onPatch().reply(({ data }) => {
    const response = storedItem.applyPatch(JSON.parse(data));
    if (action !== "saveAndLoseResponse") return response;
    throw Object.assign(new Error("timeout"), { isAxiosError: true });
  });
  const result = editor.saveValues(choice).catch((error) => {
    if (!isUnreachable(error)) throw error;
  });
  if (action === "saveWhileTyping") appendWord();
  await result;
}

describe.each([TASK, CHECKLIST])("two editors of one $kind", (itemType) => {
  /** Calls `checkWords` after each step of random scenarios. */
  async function assertAfterEveryStep(checkWords) {
    const { client, server } = await createTestClient();

    async function runScenario(steps) {
      const storedItem = createEditableItem(itemType.buildStoredItem());
      const editors = [0, 1].map(() => openEditor(itemType, client, storedItem.getItem()));
      const savedWords = new Set();
      for (const [stepIndex, step] of steps.entries()) {
        const editor = editors[step.editorIndex];
        await runStep({ itemType, server, storedItem, editor }, step, `word${stepIndex}`);
        const storedWords = listWords(storedItem.getItem());
        storedWords.forEach((word) => savedWords.add(word));
        checkWords({
          storedWords,
          savedWords: [...savedWords],
          typedWords: editors.flatMap(({ typedWords }) => [...typedWords]),
          unsavedWords: editors.flatMap(({ store }) => listWords(getEdits(store.getState()))),
          discardedWords: editors.flatMap(({ discardedWords }) => [...discardedWords]),
        });
      }
    }

    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: "max" });
    await fc.assert(fc.asyncProperty(stepsArbitrary, runScenario), {
      seed: 20270312,
      numRuns: 100,
    });
  }

  test("saved text stays stored, unless a user saw it and discarded it", () =>
    assertAfterEveryStep(({ savedWords, storedWords, discardedWords }) => {
      expect([...storedWords, ...discardedWords]).toEqual(expect.arrayContaining(savedWords));
    }));

  test("typed text is stored or still an unsaved edit, unless a user discarded it", () =>
    assertAfterEveryStep(({ typedWords, storedWords, unsavedWords, discardedWords }) => {
      const knownWords = [...storedWords, ...unsavedWords, ...discardedWords];
      expect(knownWords).toEqual(expect.arrayContaining(typedWords));
    }));
});
