import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useEffect } from "react";

import { ItemScreenPlaceholder } from "../items/ItemPlaceholders";
import { useEditedItem } from "../items/useEditedItem";
import { ChecklistEditor } from "./ChecklistEditor";

type Props = StaticScreenProps<{ sessionId: string; checklistId?: string }>;

/** Shows and edits a checklist. Without `checklistId` it creates one. */
export function ChecklistScreen({ route }: Props) {
  const { sessionId, checklistId } = route.params;
  const state = useEditedItem(sessionId, "checklist", checklistId);
  const placeholder = (
    <ItemScreenPlaceholder sessionId={sessionId} kind="checklist" state={state} />
  );
  const navigation = useNavigation();
  const taskId = state.item?.taskId;

  // A link or a search result can name a task's subtasks, which are edited on the task's screen.
  useEffect(() => {
    if (taskId) navigation.dispatch(StackActions.replace("Task", { sessionId, taskId }));
  }, [navigation, sessionId, taskId]);

  if (taskId || (checklistId && !state.item)) return placeholder;
  return (
    <ChecklistEditor
      key={checklistId}
      sessionId={sessionId}
      checklist={state.item}
      deletedScreen={state.item && state.isDeleted ? placeholder : undefined}
    />
  );
}
