import AlarmClock from "lucide-react-native/icons/alarm-clock";

import { Button } from "../../ui/Button";
import { IconTile } from "../../ui/IconTile";
import { ListRow } from "../../ui/ListRow";
import { useExactAlarmSettings } from "./reminders/useExactAlarmSettings";

export function ExactAlarmRow() {
  const { isAvailable, isPending, openSettings } = useExactAlarmSettings();
  if (!isAvailable) return null;

  return (
    <ListRow
      leading={<IconTile icon={AlarmClock} tone="accent" />}
      title="On-time reminders"
      subtitle="They can be late unless “Alarms & reminders” is allowed."
      lineCount={0}
      accessory={
        <Button
          variant="secondary"
          size="small"
          label="Settings"
          accessibilityLabel="Open Alarms & reminders"
          isLoading={isPending}
          onPress={() => openSettings()}
        />
      }
    />
  );
}
