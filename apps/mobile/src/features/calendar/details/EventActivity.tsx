import { StyleSheet } from "react-native";

import type { CalendarEvent } from "../../../api/types";
import { useIsOffline } from "../../../client/hooks/useClient";
import { spacing } from "../../../theme/tokens";
import { Button } from "../../../ui/Button";
import { SectionHeader } from "../../../ui/SectionHeader";
import { ActivityLine } from "../../items/activity/ActivityLine";
import { useActivity } from "../../items/activity/useActivity";
import { createEventDescriber } from "./describeEventActivity";

/** Who changed what, oldest first. Absent until there is something to show. */
export function EventActivity({ event }: { event: CalendarEvent }) {
  const isOffline = useIsOffline();
  const { entries, query } = useActivity("event", event);
  const canRetry = query.isError && !isOffline;
  if (entries.length === 0 && !canRetry) return null;

  return (
    <>
      <SectionHeader title="Activity" />
      {query.hasNextPage && !isOffline && (
        <Button
          variant="plain"
          size="small"
          label="Show earlier"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
          style={styles.button}
        />
      )}
      {entries.map((entry) => (
        <ActivityLine
          key={entry.id}
          entry={entry}
          noun="event"
          describeEntry={createEventDescriber(event.allDay)}
        />
      ))}
      {canRetry && (
        <Button
          variant="plain"
          size="small"
          label="Couldn't load the activity. Retry"
          onPress={() => void query.refetch()}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: "flex-start", marginLeft: spacing.xs } });
