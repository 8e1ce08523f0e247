import { randomUUID } from "expo-crypto";
import { createStore } from "zustand/vanilla";

import { promptText, type PromptOptions } from "../../../ui/overlays/promptText";
import { chooseVersion } from "./chooseVersion";
import { toTextConflict } from "./conflicts";
import { createEditState } from "./editState";
import { saveEdits, saveNewItem, type SaveSteps } from "./saveEdits";

interface Named {
  name: string;
}

type NameChanges = Named & { previous: Named };

interface NameOptions
  extends
    Pick<PromptOptions, "title" | "confirmLabel" | "maxLength" | "inputProps">,
    Partial<Pick<PromptOptions, "label">> {
  name: string;
  create?: (values: Named) => Promise<Named>;
  update: (changes: NameChanges) => Promise<Named>;
  /** Convert between the name and the prompt's text, where the two differ. */
  toText?: (name: string) => string;
  toName?: (text: string) => string;
}

interface NewNameOptions extends Omit<NameOptions, "name" | "create" | "update"> {
  /** `id` is the same in every attempt, so a retry cannot create a second item. */
  create: (id: string, name: string) => Promise<Named>;
  /** Called when a retry has another name than the attempt that the server stored. */
  update: (id: string, changes: NameChanges) => Promise<Named>;
}

/** Resolves to whether the name was saved. The user resolves a conflict in a sheet above the prompt. */
async function promptName(options: NameOptions): Promise<boolean> {
  const { name, create, update, toText = String, toName = String, ...promptOptions } = options;
  const store = createStore(() => createEditState({ name }));
  const steps: SaveSteps<Named> = {
    async update(previous, values) {
      if (values.name === previous.name) return values;
      return { name: (await update({ ...values, previous })).name };
    },
    toFieldConflict: toTextConflict,
    chooseVersion,
  };

  const savedText = await promptText({
    label: "Name",
    ...promptOptions,
    initialValue: toText(name),
    async onSubmit(text, keepEditing) {
      const values = { name: toName(text) };
      store.setState({ values });
      if (create) {
        await saveNewItem(store, values, async () => ({ name: (await create(values)).name }));
      }
      if (!(await saveEdits(store, values, steps)))
        keepEditing(toText(store.getState().values.name));
    },
  });
  return savedText !== undefined;
}

export async function promptRename(options: Omit<NameOptions, "create">): Promise<void> {
  await promptName(options);
}

/** Asks for a name and creates its item. Resolves to the item's id, or to undefined when dismissed. */
export async function promptNewName(options: NewNameOptions): Promise<string | undefined> {
  const id = randomUUID();
  const isSaved = await promptName({
    ...options,
    name: "",
    create: ({ name }) => options.create(id, name),
    update: (changes) => options.update(id, changes),
  });
  return isSaved ? id : undefined;
}
