import { useNavigation } from "@react-navigation/native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { StyleSheet, View } from "react-native";

import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { usePermissions, useSessionValue } from "../../client/hooks/useSession";
import { pluralize } from "../../lib/text";
import { useTheme } from "../../theme/ThemeProvider";
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from "../../theme/tokens";
import { Dot } from "../../ui/Dot";
import { Icon } from "../../ui/Icon";
import { pickOption } from "../../ui/overlays/pickOption";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { tryUpdateSession } from "../sessions/sessionActions";
import { getStatusAppearance } from "../sessions/sessionFields";
import { useStatusOptions } from "../sessions/useStatusOptions";

function SubtitleText({ children }: { children: string }) {
  return (
    <Text
      variant="secondary"
      color="muted"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {children}
    </Text>
  );
}

/** The status menu and the people count, under the session's name. */
export function SessionSubtitle({ sessionId }: { sessionId: string }) {
  const client = useClient();
  const navigation = useNavigation();
  const { tones } = useTheme();
  const statusOptions = useStatusOptions();
  const isOffline = useIsOffline();
  const canChangeStatus = usePermissions(sessionId).canManage && !isOffline;
  const status = useSessionValue(sessionId, (session) => session?.status ?? "active");
  const peopleCount = useSessionValue(sessionId, (session) => session?.peopleCount ?? 1);
  const isArchived = useSessionValue(sessionId, (session) => session?.archived ?? false);
  const { label, tone } = getStatusAppearance(status, isArchived);

  async function pickStatus() {
    const selectedStatus = await pickOption({
      title: "Session status",
      options: statusOptions,
      selected: status,
    });
    if (selectedStatus && selectedStatus !== status)
      await tryUpdateSession(client, sessionId, { status: selectedStatus });
  }

  const statusText = (
    <>
      <Dot color={tones[tone].solid} size={7} />
      <SubtitleText>{label}</SubtitleText>
    </>
  );

  return (
    <View style={styles.row}>
      {canChangeStatus ? (
        <Touchable
          role="button"
          aria-label={`Session status: ${label}`}
          onPress={() => void pickStatus()}
          style={styles.control}
        >
          {statusText}
          <Icon icon={ChevronDown} size={13} color="muted" />
        </Touchable>
      ) : (
        <View style={styles.control}>{statusText}</View>
      )}
      <Text
        variant="secondary"
        color="muted"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        aria-hidden
      >
        ·
      </Text>
      <Touchable
        role="button"
        onPress={() => navigation.navigate("Sharing", { sessionId })}
        style={[styles.control, styles.people]}
      >
        <SubtitleText>{pluralize(peopleCount, "person", "people")}</SubtitleText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The 44 pt touch targets extend over the title, so that the line itself stays compact.
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs, marginVertical: -13 },
  control: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  people: { flexShrink: 1 },
});
