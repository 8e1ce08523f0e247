import type { StaticScreenProps } from "@react-navigation/native";

/** Shows and edits a checklist. Without `checklistId` it creates one. */
export function ChecklistScreen(
  _props: StaticScreenProps<{ sessionId: string; checklistId?: string }>,
) {
  return null;
}
