import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";

import { Tag } from "../../../ui/Tag";
import type { UnsentSummary } from "./useUnsentSummary";

/** Marks a session's row. Failed work takes precedence over work that is still being sent. */
export function UnsentTag({ summary: { failedCount, pendingCount } }: { summary: UnsentSummary }) {
  if (failedCount > 0) {
    return <Tag tone="danger" icon={CircleAlert} label={`${failedCount} not sent`} />;
  }
  return pendingCount > 0 && <Tag tone="warning" icon={Clock} label={`${pendingCount} to send`} />;
}
