import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Repeat from "lucide-react-native/icons/repeat";

import type { CalendarEvent } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { isRepeating } from "../../client/occurrences";
import { useServices } from "../../platform/services";
import { showActionSheet } from "../../ui/overlays/showActionSheet";
import { showError } from "../../ui/overlays/showError";
import { showToast } from "../../ui/overlays/showToast";
import { getCachedSeries } from "./cachedSeries";
import { toDeviceEvent } from "./deviceEvent";

/** Returns a function that copies an event, with the times of one occurrence, to the phone. */
export function useAddToCalendar(): (occurrence: CalendarEvent) => void {
  const client = useClient();
  const { api, serverUrl } = client;
  const { calendar, links } = useServices();

  async function showEventForm(event: CalendarEvent) {
    const result = await calendar.showEventForm(toDeviceEvent(event, serverUrl)).catch(() => {
      showToast({ tone: "danger", message: "Couldn't open a calendar app on this phone." });
    });
    if (result === "saved") showToast({ message: "Added to your calendar" });
    if (result === "denied") {
      showToast({
        message: "Allow Threadwork to use your calendar.",
        action: { label: "Settings", onPress: () => void links.openSettings() },
      });
    }
  }

  function addSeries(occurrence: CalendarEvent) {
    const series = getCachedSeries(client, occurrence);
    if (series) return showEventForm(series);
    const eventId = occurrence.seriesId ?? occurrence.id;
    return api.get("/events/{eventId}", { path: { eventId } }).then(showEventForm, showError);
  }

  return function addToCalendar(occurrence) {
    const addOccurrence = () => showEventForm({ ...occurrence, recurrence: null });
    if (!isRepeating(occurrence)) return void addOccurrence();
    showActionSheet({
      title: "Add to calendar",
      actions: [
        { label: "Only this date", icon: CalendarPlus, onPress: addOccurrence },
        {
          label: "Every date",
          description: "Edits to single dates aren't copied",
          icon: Repeat,
          onPress: () => addSeries(occurrence),
        },
      ],
    });
  };
}
