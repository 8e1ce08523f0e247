import { randomUUID } from "expo-crypto";

import { LIMITS } from "../../../api/generated/limits";
import type { Section } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { createSection, deleteSection, renameSection } from "../../../client/mutations/sections";
import { confirmAction } from "../../../ui/overlays/confirmAction";
import { promptText } from "../../../ui/overlays/promptText";
import { showError } from "../../../ui/overlays/showError";
import { promptRename } from "../../items/editing/promptRename";

const NAME_PROMPT = { label: "Name", maxLength: LIMITS.sectionName };

export function useSectionActions(sessionId: string) {
  const client = useClient();

  /** Resolves to the new section's id, or to undefined when dismissed. */
  async function promptNewSection(): Promise<string | undefined> {
    const id = randomUUID();
    const savedName = await promptText({
      ...NAME_PROMPT,
      title: "New section",
      confirmLabel: "Add",
      async onSubmit(name) {
        await createSection(client, sessionId, { id, name });
      },
    });
    return savedName === undefined ? undefined : id;
  }

  async function promptRenameSection(section: Section) {
    await promptRename({
      ...NAME_PROMPT,
      title: "Rename section",
      name: section.name,
      update: (changes) => renameSection(client, section.id, changes),
    });
  }

  async function confirmDeleteSection(section: Section) {
    const isConfirmed = await confirmAction({
      title: `Delete “${section.name}”?`,
      message: "Its tasks stay on the board, without a section.",
      confirmLabel: "Delete section",
      isDestructive: true,
    });
    if (isConfirmed) await deleteSection(client, section.id).catch(showError);
  }

  return { promptNewSection, promptRenameSection, confirmDeleteSection };
}
