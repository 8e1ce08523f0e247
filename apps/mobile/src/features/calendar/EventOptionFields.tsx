import Bell from "lucide-react-native/icons/bell";
import Repeat from "lucide-react-native/icons/repeat";
import Users from "lucide-react-native/icons/users";

import { useClient } from "../../client/hooks/useClient";
import { describeRecurrence } from "../../lib/recurrence/describeRecurrence";
import { useServices } from "../../platform/services";
import { FieldRow } from "../../ui/FieldRow";
import { pickOption } from "../../ui/overlays/pickOption";
import { pickRecurrence } from "../items/repeat/pickRecurrence";
import { usePushPermission } from "../notifications/usePushPermission";
import { pickPeople } from "../people/pickPerson";
import type { EventValues } from "./eventValues";
import { formatReminder, listReminderOptions } from "./reminders";
import { useAttendeeNames } from "./useAttendeeNames";

interface EventOptionFieldsProps {
  sessionId: string;
  values: EventValues;
  recurrenceError: string | undefined;
  onChange: (values: Partial<EventValues>) => void;
  isDisabled: boolean;
}

/** The repeat, reminder and attendees of the Event Editor. */
export function EventOptionFields(props: EventOptionFieldsProps) {
  const { sessionId, recurrenceError, onChange, isDisabled } = props;
  const { schedule, recurrence, reminderMinutes, attendeeIds } = props.values;
  const client = useClient();
  const attendeeNames = useAttendeeNames(attendeeIds);
  const { push } = useServices();
  const { requestPermission } = usePushPermission();

  async function editRecurrence() {
    const picked = await pickRecurrence({ recurrence, startDate: schedule.startAt });
    if (picked !== undefined) onChange({ recurrence: picked });
  }

  async function editReminder() {
    const options = listReminderOptions(schedule, reminderMinutes);
    const picked = await pickOption({ title: "Reminder", options, selected: reminderMinutes });
    if (picked === undefined) return;
    onChange({ reminderMinutes: picked });
    // The phone shows no reminder without this permission.
    if (picked !== null && (await push.getPermission()) === "undetermined") requestPermission();
  }

  async function editAttendees() {
    const picked = await pickPeople(client, {
      title: "Attendees",
      sessionId,
      // Only attendees get the reminder, so a new list starts with the user who makes it.
      selected: attendeeIds.length > 0 ? attendeeIds : [client.userId],
    });
    if (picked !== undefined) onChange({ attendeeIds: picked });
  }

  return (
    <>
      <FieldRow
        icon={Repeat}
        label="Repeat"
        value={recurrence && describeRecurrence(recurrence)}
        placeholder="Never"
        error={recurrenceError}
        onPress={isDisabled ? undefined : () => void editRecurrence()}
      />
      <FieldRow
        icon={Bell}
        label="Reminder"
        value={reminderMinutes === null ? null : formatReminder(reminderMinutes, schedule.allDay)}
        onPress={isDisabled ? undefined : () => void editReminder()}
      />
      <FieldRow
        icon={Users}
        label="Attendees"
        value={attendeeNames}
        placeholder="Everyone"
        onPress={isDisabled ? undefined : () => void editAttendees()}
        onClear={isDisabled ? undefined : () => onChange({ attendeeIds: [] })}
      />
    </>
  );
}
