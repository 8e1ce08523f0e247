import { LIMITS } from "../../../api/generated/limits";
import type { Section } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { deleteSection, renameSection } from "../../../client/mutations/sections";
import { confirmAction } from "../../../ui/overlays/confirmAction";
import { showError } from "../../../ui/overlays/showError";
import { promptRename } from "../../items/editing/promptName";
import { promptNewSection } from "../properties/pickProperties";

export function useSectionActions(sessionId: string) {
  const client = useClient();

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

  return {
    promptNewSection: () => promptNewSection(client, sessionId),
    promptRenameSection,
    confirmDeleteSection,
  };
}
