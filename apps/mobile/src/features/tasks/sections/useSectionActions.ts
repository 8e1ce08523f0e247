import { randomUUID } from "expo-crypto";

import { LIMITS } from "../../../api/generated/limits";
import type { Section } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { confirmAction } from "../../../ui/overlays/confirmAction";
import { promptText } from "../../../ui/overlays/promptText";
import { showError } from "../../../ui/overlays/showError";
import { createWithValues } from "../../items/createWithValues";

const NAME_PROMPT = { label: "Name", maxLength: LIMITS.sectionName };

export function useSectionActions(sessionId: string) {
  const { api, content, sync } = useClient();

  /** Asks for a name. Resolves to the new section's id, or to undefined when dismissed. */
  async function addSection(): Promise<string | undefined> {
    const id = randomUUID();
    const savedName = await promptText({
      ...NAME_PROMPT,
      title: "New section",
      confirmLabel: "Add",
      async onSubmit(name) {
        const section = await createWithValues(
          { name },
          () =>
            api.post("/sessions/{sessionId}/sections", { path: { sessionId }, body: { id, name } }),
          () => api.patch("/sections/{sectionId}", { path: { sectionId: id }, body: { name } }),
        );
        content.mergeItem("section", section);
      },
    });
    return savedName === undefined ? undefined : id;
  }

  async function renameSection(section: Section) {
    await promptText({
      ...NAME_PROMPT,
      title: "Rename section",
      initialValue: section.name,
      async onSubmit(name) {
        const request = { path: { sectionId: section.id }, body: { name } };
        content.mergeItem("section", await api.patch("/sections/{sectionId}", request));
      },
    });
  }

  /** Resolves once the cache has the new order of every section. */
  async function moveSection(sectionId: string, order: number) {
    await api.patch("/sections/{sectionId}", { path: { sectionId }, body: { order } });
    await sync.syncSession(sessionId);
  }

  async function deleteSection(section: Section) {
    const isConfirmed = await confirmAction({
      title: `Delete “${section.name}”?`,
      message: "Its tasks stay on the board, without a section.",
      confirmLabel: "Delete section",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      const path = { sectionId: section.id };
      content.removeItem(await api.delete("/sections/{sectionId}", { path }));
    } catch (error) {
      showError(error);
    }
  }

  return { addSection, renameSection, moveSection, deleteSection };
}
