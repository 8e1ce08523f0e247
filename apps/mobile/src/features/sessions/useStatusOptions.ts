import { useTheme } from "../../theme/ThemeProvider";
import type { Option } from "../../ui/overlays/OptionList";
import { SESSION_STATUSES, STATUS_VALUES, type SessionStatus } from "./sessionFields";

export function useStatusOptions(): Option<SessionStatus>[] {
  const { tones } = useTheme();
  return STATUS_VALUES.map((value) => {
    const { label, tone } = SESSION_STATUSES[value];
    return { value, label, color: tones[tone].solid };
  });
}
