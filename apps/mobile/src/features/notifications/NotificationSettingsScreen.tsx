import type { LucideIcon } from "lucide-react-native";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import AtSign from "lucide-react-native/icons/at-sign";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Bell from "lucide-react-native/icons/bell";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import CircleCheckBig from "lucide-react-native/icons/circle-check-big";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Eye from "lucide-react-native/icons/eye";
import KeyRound from "lucide-react-native/icons/key-round";
import Lock from "lucide-react-native/icons/lock";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Reply from "lucide-react-native/icons/reply";
import Stamp from "lucide-react-native/icons/stamp";
import UserPlus from "lucide-react-native/icons/user-plus";
import { ScrollView, StyleSheet } from "react-native";

import type { Schemas } from "../../api/types";
import { useIsOffline } from "../../client/hooks/useClient";
import { spacing } from "../../theme/tokens";
import { LoadState } from "../../ui/LoadState";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { SectionHeader } from "../../ui/SectionHeader";
import { SwitchRow } from "../../ui/SwitchRow";
import { Text } from "../../ui/Text";
import { useBottomInset } from "../../ui/useBottomInset";
import { ExactAlarmRow } from "./ExactAlarmRow";
import { PushPermissionRow } from "./PushPermissionRow";
import { QuietHoursFields } from "./QuietHoursFields";
import { useDevice } from "./useDevice";

const KIND_ROWS: Record<Schemas["NotificationKind"], { label: string; icon: LucideIcon }> = {
  new_messages: { label: "New messages", icon: MessageCircle },
  mentioned: { label: "Mentions", icon: AtSign },
  replied: { label: "Replies and task comments", icon: Reply },
  assigned: { label: "Tasks assigned to me", icon: CircleCheckBig },
  task_changed: { label: "Changes to tasks I follow", icon: Eye },
  due_soon: { label: "Tasks due soon", icon: AlarmClock },
  event_invited: { label: "Invitations to events", icon: CalendarPlus },
  event_changed: { label: "Changes to my events", icon: CalendarSync },
  event_soon: { label: "Event reminders", icon: CalendarClock },
  approval_requested: { label: "Approval requests", icon: Stamp },
  approval_decided: { label: "Approval decisions", icon: BadgeCheck },
  shared: { label: "Sessions shared with me", icon: UserPlus },
  status_changed: { label: "Session status changes", icon: CircleDot },
  access_request: { label: "Access requests", icon: KeyRound },
  access_denied: { label: "My denied requests", icon: Lock },
};

/** Push and email toggles for each kind of notification. */
export function NotificationSettingsScreen() {
  const { query, device, updateDevice } = useDevice();
  const isOffline = useIsOffline();
  const bottomInset = useBottomInset();

  return (
    <Screen>
      <ScreenHeader title="Notification settings" />
      <OfflineBanner />
      {device ? (
        <ScrollView contentContainerStyle={{ paddingBottom: bottomInset }}>
          <SwitchRow
            icon={Bell}
            label="Push and email"
            description="These settings don't change your feed."
            value={device.pushEnabled}
            isDisabled={isOffline}
            onChange={(pushEnabled) => updateDevice({ pushEnabled })}
          />
          {device.pushEnabled && (
            <>
              <QuietHoursFields
                value={device.quietHours}
                isDisabled={isOffline}
                onChange={(quietHours) => updateDevice({ quietHours })}
              />
              <SectionHeader title="This phone" />
              <PushPermissionRow />
              <ExactAlarmRow />
              <SectionHeader title="Notify me about" />
              {Object.entries(KIND_ROWS).map(([kind, row]) => (
                <SwitchRow
                  key={kind}
                  {...row}
                  value={device.prefs[kind] ?? true}
                  isDisabled={isOffline}
                  onChange={(isEnabled) => updateDevice({ prefs: { [kind]: isEnabled } })}
                />
              ))}
              <Text variant="secondary" color="muted" style={styles.note}>
                Pushes can arrive late while the app is closed. So we also email direct messages,
                mentions, replies, assignments, approvals and access requests that stay unread for
                10 minutes. Each session has its own notification level, in its menu.
              </Text>
            </>
          )}
        </ScrollView>
      ) : (
        <LoadState query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { padding: spacing.gutter } });
