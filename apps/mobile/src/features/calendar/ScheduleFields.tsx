import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Sun from "lucide-react-native/icons/sun";

import { DateTimeField } from "../../ui/DateTimeField";
import { SwitchRow } from "../../ui/SwitchRow";
import { getEndError, setAllDay, setEnd, setStart, type Schedule } from "./eventValues";

interface ScheduleFieldsProps {
  schedule: Schedule;
  onChange: (schedule: Schedule) => void;
  isDisabled: boolean;
}

export function ScheduleFields({ schedule, onChange, isDisabled }: ScheduleFieldsProps) {
  const mode = schedule.allDay ? "date" : "datetime";
  return (
    <>
      {!isDisabled && (
        <SwitchRow
          icon={Sun}
          label="All day"
          value={schedule.allDay}
          onChange={(allDay) => onChange(setAllDay(schedule, allDay))}
        />
      )}
      <DateTimeField
        icon={CalendarClock}
        label="Starts"
        mode={mode}
        value={schedule.startAt}
        isDisabled={isDisabled}
        onChange={(value) => onChange(setStart(schedule, value))}
      />
      <DateTimeField
        icon={CalendarCheck}
        label="Ends"
        mode={mode}
        value={schedule.endAt}
        error={getEndError(schedule)}
        isDisabled={isDisabled}
        onChange={(value) => onChange(setEnd(schedule, value))}
      />
    </>
  );
}
