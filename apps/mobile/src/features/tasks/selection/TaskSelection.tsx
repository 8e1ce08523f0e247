import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Task } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { useAndroidBack } from "../../../ui/useAndroidBack";
import { canCreateTasks } from "../taskSessions";
import { SelectionActions } from "./SelectionActions";
import { SelectionHeader } from "./SelectionHeader";
import { createSelectionStore, SelectionContext } from "./selectionStore";

interface TaskSelectionProps {
  /** The tasks of the rows or cards. One that leaves this list leaves the selection. */
  tasks: Task[];
  /** Whether the view is in front, and so handles Android's back button. */
  isActive: boolean;
  /** Stays above the toolbar, for a screen header that starts the selection. */
  header?: ReactNode;
  /** Replaced by the selection's header in selection mode. */
  toolbar: ReactNode;
  /** Hidden in selection mode. */
  floatingButton?: ReactNode;
  children: ReactNode;
}

/** Gives the rows or cards in `children` a selection mode, with its header and its actions. */
export function TaskSelection(props: TaskSelectionProps) {
  const { tasks, isActive, header, toolbar, floatingButton, children } = props;
  const [store] = useState(createSelectionStore);
  const { selectedIds, selectTasks, endSelection } = useStore(store);
  // Empty outside selection mode, so that a change of a session costs no pass over the tasks.
  const editableTasks = useStore(
    useClient().sessions.store,
    useShallow(({ sessions }) =>
      selectedIds ? tasks.filter(({ sessionId }) => canCreateTasks(sessions[sessionId])) : [],
    ),
  );
  const selectedTasks = selectedIds && editableTasks.filter(({ id }) => selectedIds.has(id));
  useAndroidBack(endSelection, isActive && selectedIds !== null);

  return (
    <SelectionContext value={store}>
      {header}
      {selectedTasks ? (
        <SelectionHeader
          tasks={editableTasks}
          selectedCount={selectedTasks.length}
          onSelect={selectTasks}
          onClose={endSelection}
        />
      ) : (
        toolbar
      )}
      <View style={styles.content}>{children}</View>
      {selectedTasks ? (
        <SelectionActions tasks={selectedTasks} onDone={endSelection} />
      ) : (
        floatingButton
      )}
    </SelectionContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
