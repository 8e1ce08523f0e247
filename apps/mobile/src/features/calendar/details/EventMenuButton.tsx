import { useNavigation } from "@react-navigation/native";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Copy from "lucide-react-native/icons/copy";
import Trash from "lucide-react-native/icons/trash";

import type { CalendarEvent } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { useIsEditable } from "../../../client/hooks/useSession";
import { deleteEvent } from "../../../client/mutations/events";
import { isRepeating } from "../../../client/occurrences";
import { showError } from "../../../ui/overlays/showError";
import { ItemMenuButton } from "../../items/ItemMenuButton";
import { showUndoToast } from "../../items/showUndoToast";
import { parseEvent, serializeEvent } from "../eventValues";
import { describeScope, pickScope } from "../pickScope";
import { useAddToCalendar } from "../useAddToCalendar";

export function EventMenuButton({ event }: { event: CalendarEvent }) {
  const client = useClient();
  const navigation = useNavigation();
  const isEditable = useIsEditable(event.sessionId);
  const addToCalendar = useAddToCalendar();

  function openCopy() {
    const copiedFields = serializeEvent({ ...parseEvent(event), recurrence: null });
    navigation.navigate("EventEditor", { sessionId: event.sessionId, copiedFields });
  }

  async function deleteWithUndo() {
    const scope = isRepeating(event)
      ? await pickScope(client, { title: "Delete a repeating event", event })
      : undefined;
    if (isRepeating(event) && !scope) return;
    const trashedId = await deleteEvent(client, event, scope);
    if (navigation.isFocused()) navigation.goBack();
    showUndoToast(
      client,
      { id: trashedId, title: event.title },
      scope && describeScope(scope, event),
    );
  }

  return (
    <ItemMenuButton
      kind="event"
      item={event}
      actions={[
        { label: "Add to calendar", icon: CalendarPlus, onPress: () => addToCalendar(event) },
        isEditable && { label: "Duplicate", icon: Copy, onPress: openCopy },
        isEditable && {
          label: "Delete event",
          icon: Trash,
          isDestructive: true,
          onPress: () => deleteWithUndo().catch(showError),
        },
      ]}
    />
  );
}
