import { useNavigation } from "@react-navigation/native";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CircleCheckBig from "lucide-react-native/icons/circle-check-big";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";

import { useIsOffline } from "../../../client/hooks/useClient";
import { useSessionValue } from "../../../client/hooks/useSession";
import { IconButton } from "../../../ui/IconButton";
import { showActionSheet } from "../../../ui/overlays/showActionSheet";

/** The "+" menu, which creates an item and so posts its card. */
export function AddButton({ sessionId }: { sessionId: string }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isFull = useSessionValue(sessionId, (session) => session?.type === "full");

  function showMenu() {
    showActionSheet({
      title: "Add to this session",
      actions: [
        isFull && {
          label: "Task",
          description: "Assign work and track it on the board",
          icon: CircleCheckBig,
          onPress: () => navigation.navigate("Task", { sessionId }),
        },
        isFull && {
          label: "Event",
          description: "Put a time on the calendar",
          icon: CalendarPlus,
          onPress: () => navigation.navigate("Event", { sessionId }),
        },
        {
          label: "Checklist",
          description: "A quick list to tick off together",
          icon: ListChecks,
          onPress: () => navigation.navigate("Checklist", { sessionId }),
        },
      ],
    });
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
