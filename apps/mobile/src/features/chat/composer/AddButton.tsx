import { StackActions, useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";

import { useIsOffline } from "../../../client/hooks/useClient";
import { useSessionValue } from "../../../client/hooks/useSession";
import { IconButton } from "../../../ui/IconButton";
import { showActionSheet } from "../../../ui/overlays/showActionSheet";
import { ITEM_PRESENTATIONS } from "../../items/itemPresentations";
import { useChatSlots } from "../chatSlots";

/** The "+" menu, which creates an item and so posts its card. */
export function AddButton({ sessionId }: { sessionId: string }) {
  const navigation = useNavigation();
  const { useQuickAdd } = useChatSlots();
  const openQuickAdd = useQuickAdd();
  const isOffline = useIsOffline();
  const isFull = useSessionValue(sessionId, (session) => session?.type === "full");

  function showMenu() {
    const actions = Object.values(ITEM_PRESENTATIONS).map(({ label, addAction }) => {
      if (!addAction || (addAction.isFullOnly && !isFull)) return undefined;
      const route = addAction.getRoute?.(sessionId);
      // In a task's discussion, `navigate` would replace that task and its unsaved edits.
      const onPress = () =>
        route
          ? navigation.dispatch(StackActions.push(route.name, route.params))
          : openQuickAdd({ sessionId });
      return { label, description: addAction.description, icon: addAction.icon, onPress };
    });
    showActionSheet({ title: "Add to this session", actions });
  }

  return (
    <IconButton
      icon={Plus}
      label="Add to session"
      variant="filled"
      isDisabled={isOffline}
      onPress={showMenu}
    />
  );
}
