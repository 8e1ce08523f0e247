import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import Clock from "lucide-react-native/icons/clock";
import Pencil from "lucide-react-native/icons/pencil";
import TextAlignStart from "lucide-react-native/icons/text-align-start";
import { ScrollView, StyleSheet, View } from "react-native";

import type { CalendarEvent } from "../../../api/types";
import { useIsEditable, useSessionValue } from "../../../client/hooks/useSession";
import { getOccurrenceTarget } from "../../../client/occurrences";
import { describeRecurrence } from "../../../lib/recurrence/describeRecurrence";
import { spacing } from "../../../theme/tokens";
import { IconButton } from "../../../ui/IconButton";
import { OfflineBanner } from "../../../ui/OfflineBanner";
import { Screen } from "../../../ui/Screen";
import { ScreenHeader } from "../../../ui/ScreenHeader";
import { Text } from "../../../ui/Text";
import { useBottomInset } from "../../../ui/useBottomInset";
import { TextWithLinks } from "../../links/TextWithLinks";
import { DateTile } from "../DateTile";
import { createEventEntry } from "../entries";
import { formatFullSchedule, formatSeriesZoneStart } from "../entryText";
import { formatReminder } from "../reminders";
import { AttendeesRow } from "./AttendeesRow";
import { DetailRow } from "./DetailRow";
import { EventActivity } from "./EventActivity";
import { EventMenuButton } from "./EventMenuButton";
import { LocationRow } from "./LocationRow";

/** An event, or one occurrence of a series, as something to read. */
export function EventDetails({ event }: { event: CalendarEvent }) {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const isEditable = useIsEditable(event.sessionId);
  const sessionName = useSessionValue(event.sessionId, (session) => session?.name);
  const entry = createEventEntry(event);
  const seriesZoneStart = formatSeriesZoneStart(event);

  return (
    <Screen>
      <ScreenHeader
        subtitle={sessionName}
        hasDivider={false}
        actions={
          <>
            {isEditable && (
              <IconButton
                icon={Pencil}
                label="Edit event"
                onPress={() => navigation.navigate("EventEditor", getOccurrenceTarget(event))}
              />
            )}
            <EventMenuButton event={event} />
          </>
        }
      />
      <OfflineBanner />
      <ScrollView contentContainerStyle={{ paddingBottom: bottomInset + spacing.xxl }}>
        <View style={styles.heading}>
          <DateTile date={entry.start} isLarge />
          <Text selectable role="heading" variant="title" align="content" style={styles.title}>
            {event.title}
          </Text>
        </View>
        <DetailRow icon={Clock}>
          <Text variant="row">{formatFullSchedule(entry)}</Text>
          {seriesZoneStart !== undefined && (
            <Text variant="secondary" color="muted">
              {seriesZoneStart}
            </Text>
          )}
          {event.recurrence && (
            <Text variant="secondary" color="muted">
              {describeRecurrence(event.recurrence)}
            </Text>
          )}
          {event.seriesId !== null && (
            <Text variant="secondary" color="muted">
              Changed for this date only
            </Text>
          )}
        </DetailRow>
        {event.location !== "" && <LocationRow location={event.location} />}
        {event.reminderMinutes !== null && (
          <DetailRow icon={Bell}>
            <Text variant="row">{formatReminder(event.reminderMinutes, event.allDay)}</Text>
          </DetailRow>
        )}
        <AttendeesRow sessionId={event.sessionId} userIds={event.attendeeIds} />
        {event.notes !== "" && (
          <DetailRow icon={TextAlignStart}>
            <TextWithLinks selectable variant="row" text={event.notes} />
          </DetailRow>
        )}
        <EventActivity event={event} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  title: { flex: 1, alignSelf: "center" },
});
