import type { StaticScreenProps } from "@react-navigation/native";

import { ItemScreenPlaceholder } from "../items/ItemPlaceholders";
import { useEditedItem } from "../items/useEditedItem";
import { ChecklistEditor } from "./ChecklistEditor";

type Props = StaticScreenProps<{ sessionId: string; checklistId?: string }>;

/** Shows and edits a checklist. Without `checklistId` it creates one. */
export function ChecklistScreen({ route }: Props) {
  const { sessionId, checklistId } = route.params;
  const state = useEditedItem(sessionId, "checklist", checklistId);
  const placeholder = <ItemScreenPlaceholder kind="checklist" state={state} />;
  if (checklistId && !state.item) return placeholder;
  return (
    <ChecklistEditor
      key={checklistId}
      sessionId={sessionId}
      checklist={state.item}
      deletedScreen={state.item && state.isDeleted ? placeholder : undefined}
    />
  );
}
