import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import { use, useEffect } from "react";

import type { Task } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { useSessionValue } from "../../client/hooks/useSession";
import { showToast } from "../../ui/overlays/showToast";
import { ItemScreenPlaceholder } from "../items/ItemPlaceholders";
import { useEditedItem } from "../items/useEditedItem";
import { useMovedTask } from "./actions/useMovedTask";
import { TaskEditor } from "./editor/TaskEditor";

type Props = StaticScreenProps<{
  sessionId: string;
  taskId?: string;
  initialValues?: Partial<Task>;
  /** Shows a toast for the new task. Set it when the previous screen will not show that task. */
  shouldAnnounceCreation?: boolean;
  /** Clears the text of quick add once the task is created. */
  isFromQuickAdd?: boolean;
}>;

/** Shows and edits a task. Without `taskId` it creates one. */
export function TaskScreen({ route }: Props) {
  const { sessionId, taskId } = route.params;
  return taskId === undefined ? (
    <NewTask {...route.params} />
  ) : (
    <SavedTask key={taskId} sessionId={sessionId} taskId={taskId} />
  );
}

function NewTask(params: Props["route"]["params"]) {
  const { sessionId, initialValues, shouldAnnounceCreation, isFromQuickAdd } = params;
  const { drafts } = useClient();
  // The toast outlives this screen and its `navigation` object.
  const navigation = use(NavigationContainerRefContext);
  // A session's only user is the default assignee, so the task is in My Tasks and has a reminder.
  const soleUserId = useSessionValue(sessionId, (session) =>
    session?.peopleCount === 1 ? session.ownerId : null,
  );
  const assigneeId = initialValues?.assigneeId ?? soleUserId;

  function announceCreation(taskId: string) {
    if (isFromQuickAdd) drafts.setQuickAddText("");
    const openTask = () => navigation?.dispatch(StackActions.push("Task", { sessionId, taskId }));
    showToast({ message: "Task added", action: { label: "Open", onPress: openTask } });
  }

  return (
    <TaskEditor
      sessionId={sessionId}
      initialValues={{ ...initialValues, assigneeId }}
      onCreated={shouldAnnounceCreation || isFromQuickAdd ? announceCreation : undefined}
    />
  );
}

function SavedTask({ sessionId, taskId }: { sessionId: string; taskId: string }) {
  const navigation = useNavigation();
  const itemState = useEditedItem(sessionId, "task", taskId);
  const { newSessionId, isPending } = useMovedTask(sessionId, taskId);
  useEffect(() => {
    if (newSessionId) navigation.dispatch(CommonActions.setParams({ sessionId: newSessionId }));
  }, [navigation, newSessionId]);

  // To its old session, a task that moved looks deleted.
  const state = { ...itemState, isDeleted: itemState.isDeleted && !isPending && !newSessionId };
  const placeholder = <ItemScreenPlaceholder sessionId={sessionId} kind="task" state={state} />;
  if (!state.item) return placeholder;
  const deletedScreen = state.isDeleted ? placeholder : undefined;
  return <TaskEditor sessionId={sessionId} task={state.item} deletedScreen={deletedScreen} />;
}
