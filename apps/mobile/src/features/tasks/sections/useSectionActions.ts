import { LIMITS } from "../../../api/generated/limits";
import type { Section } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { createSection, deleteSection, renameSection } from "../../../client/mutations/sections";
import { confirmAction } from "../../../ui/overlays/confirmAction";
import { showError } from "../../../ui/overlays/showError";
import { promptNewName, promptRename } from "../../items/editing/promptName";

export function useSectionActions(sessionId: string) {
  const client = useClient();

  /** Resolves to the new section's id, or to undefined when dismissed. */
  function promptNewSection(): Promise<string | undefined> {
    return promptNewName({
      title: "New section",
      confirmLabel: "Add",
      maxLength: LIMITS.sectionName,
      create: (id, name) => createSection(client, sessionId, { id, name }),
      update: (id, changes) => renameSection(client, id, changes),
    });
  }

  async function promptRenameSection(section: Section) {
    await promptRename({
      title: "Rename section",
      maxLength: LIMITS.sectionName,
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
