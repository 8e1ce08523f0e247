import Users from "lucide-react-native/icons/users";
import { StyleSheet, View } from "react-native";

import { useUser } from "../../../client/hooks/useUser";
import { spacing } from "../../../theme/tokens";
import { ListRow } from "../../../ui/ListRow";
import { presentOverlay } from "../../../ui/overlays/overlayStore";
import { SheetBody } from "../../../ui/overlays/SheetBody";
import { Text } from "../../../ui/Text";
import { useNamesakeSuffix } from "../../people/useNamesakeSuffix";
import { UserAvatar } from "../../people/UserAvatar";
import { AttendeeAvatars } from "../AttendeeAvatars";
import { useAttendeeNames } from "../useAttendeeNames";
import { DetailRow } from "./DetailRow";

function Attendee({ sessionId, userId }: { sessionId: string; userId: string }) {
  const user = useUser(userId);
  const suffix = useNamesakeSuffix(sessionId, userId);
  return (
    <ListRow
      leading={<UserAvatar userId={userId} />}
      title={user ? user.displayName + suffix : "…"}
    />
  );
}

function showAttendees(sessionId: string, userIds: readonly string[]) {
  void presentOverlay({ label: "Attendees" }, () => (
    <SheetBody title="Attendees">
      {userIds.map((userId) => (
        <Attendee key={userId} sessionId={sessionId} userId={userId} />
      ))}
    </SheetBody>
  ));
}

export function AttendeesRow({
  sessionId,
  userIds,
}: {
  sessionId: string;
  userIds: readonly string[];
}) {
  const names = useAttendeeNames(userIds);
  if (userIds.length === 0) {
    return (
      <DetailRow icon={Users}>
        <Text variant="row">Everyone in this session</Text>
      </DetailRow>
    );
  }
  return (
    <DetailRow
      icon={Users}
      accessibilityLabel={`Attendees: ${names}`}
      onPress={() => showAttendees(sessionId, userIds)}
    >
      <View style={styles.people}>
        <AttendeeAvatars userIds={userIds} maxCount={3} size={26} />
        <Text variant="row">{names}</Text>
      </View>
    </DetailRow>
  );
}

const styles = StyleSheet.create({
  people: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
});
