import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import Smartphone from "lucide-react-native/icons/smartphone";

import { useServices } from "../../platform/services";
import { Button } from "../../ui/Button";
import { IconTile } from "../../ui/IconTile";
import { ListRow } from "../../ui/ListRow";
import { usePushPermission } from "./usePushPermission";

const PERMISSION_ROWS = {
  granted: {
    icon: BellRing,
    tone: "success",
    title: "Push is allowed",
    subtitle: "Change sounds and banners in your phone's Settings.",
  },
  denied: {
    icon: BellOff,
    tone: "warning",
    title: "Push is blocked",
    subtitle: "Allow it in your phone's Settings. Your feed still works.",
  },
  undetermined: {
    icon: Smartphone,
    tone: "accent",
    title: "Push isn't set up",
    subtitle: "Your phone will ask for permission.",
  },
} as const;

/** The OS permission, with the action that changes it. */
export function PushPermissionRow() {
  const { links } = useServices();
  const { permission, requestPermission } = usePushPermission();
  if (!permission) return null;
  const { icon, tone, title, subtitle } = PERMISSION_ROWS[permission];

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
      lineCount={0}
      accessory={
        permission === "undetermined" ? (
          <Button size="small" label="Turn on" onPress={requestPermission} />
        ) : (
          <Button
            variant="secondary"
            size="small"
            label="Settings"
            accessibilityLabel="Open Settings"
            onPress={links.openSettings}
          />
        )
      }
    />
  );
}
