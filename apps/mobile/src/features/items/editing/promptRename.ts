import { createStore } from "zustand/vanilla";

import { promptText, type PromptOptions } from "../../../ui/overlays/promptText";
import { chooseVersion } from "./chooseVersion";
import { toTextConflict } from "./conflicts";
import { createEditState } from "./editState";
import { saveEdits, type SaveSteps } from "./saveEdits";

interface Named {
  name: string;
}

interface RenameOptions extends Pick<PromptOptions, "title" | "maxLength" | "inputProps"> {
  name: string;
  update: (changes: Named & { previous: Named }) => Promise<Named>;
  /** Convert between the name and the prompt's text, where the two differ. */
  toText?: (name: string) => string;
  toName?: (text: string) => string;
}

/** Asks for a new name and saves it. The user resolves a conflict in a sheet above the prompt. */
export async function promptRename(options: RenameOptions): Promise<void> {
  const { name, update, toText = String, toName = String, ...promptOptions } = options;
  const store = createStore(() => createEditState({ name }));
  const steps: SaveSteps<Named> = {
    async update(previous, values) {
      if (values.name === previous.name) return values;
      return { name: (await update({ ...values, previous })).name };
    },
    toFieldConflict: toTextConflict,
    chooseVersion,
  };

  await promptText({
    ...promptOptions,
    label: "Name",
    initialValue: toText(name),
    async onSubmit(text, keepEditing) {
      const values = { name: toName(text) };
      store.setState({ values });
      if (!(await saveEdits(store, values, steps)))
        keepEditing(toText(store.getState().values.name));
    },
  });
}
