import { useNavigation } from "@react-navigation/native";

import { useUnsavedChangesGuard } from "../../ui/useUnsavedChangesGuard";

/**
 * Asks before an editor with unsaved changes is left. Returns the function that closes it without
 * asking, after a save or a deletion.
 */
export function useEditorExit(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const { allowLeaving } = useUnsavedChangesGuard(hasUnsavedChanges);
  return function closeEditor() {
    allowLeaving();
    // If the user left during the request, goBack would close the screen that is open now.
    if (navigation.isFocused()) navigation.goBack();
  };
}
