import Clock from "lucide-react-native/icons/clock";

import { Tag } from "../../ui/Tag";

export function OfflineToggleTag({ count }: { count: number }) {
  return count > 0 && <Tag tone="warning" icon={Clock} label={`${count} to send`} />;
}
