import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import Moon from "lucide-react-native/icons/moon";
import Sunrise from "lucide-react-native/icons/sunrise";
import Sunset from "lucide-react-native/icons/sunset";

import type { Schemas } from "../../api/types";
import { DateTimeField } from "../../ui/DateTimeField";
import { showToast } from "../../ui/overlays/showToast";
import { SwitchRow } from "../../ui/SwitchRow";

type QuietHours = Schemas["QuietHours"];

const DEFAULT_QUIET_HOURS: QuietHours = { start: "22:00", end: "07:00" };
/** A day without a daylight saving change, so that every time of day exists. */
const REFERENCE_DAY = "2001-01-01";
const BOUND_ROWS = [
  { bound: "start", label: "From", icon: Sunset },
  { bound: "end", label: "Until", icon: Sunrise },
] as const;

interface QuietHoursFieldsProps {
  value: QuietHours | null;
  isDisabled: boolean;
  onChange: (value: QuietHours | null) => void;
}

export function QuietHoursFields({ value, isDisabled, onChange }: QuietHoursFieldsProps) {
  function changeHours(hours: QuietHours) {
    if (hours.start !== hours.end) return onChange(hours);
    showToast({ message: "Quiet hours can't start and end at the same time.", tone: "danger" });
  }

  return (
    <>
      <SwitchRow
        icon={Moon}
        label="Quiet hours"
        description="Pushes and emails wait until they end."
        value={Boolean(value)}
        isDisabled={isDisabled}
        onChange={(isEnabled) => onChange(isEnabled ? DEFAULT_QUIET_HOURS : null)}
      />
      {value &&
        BOUND_ROWS.map(({ bound, ...row }) => (
          <DateTimeField
            key={bound}
            {...row}
            mode="time"
            value={parseISO(`${REFERENCE_DAY}T${value[bound]}`)}
            isDisabled={isDisabled}
            onChange={(time) => changeHours({ ...value, [bound]: format(time, "HH:mm") })}
          />
        ))}
    </>
  );
}
