import { memo, useState } from "react";
import { StyleSheet } from "react-native";

import type { Task } from "../../../api/types";
import { useIsOffline } from "../../../client/hooks/useClient";
import { spacing } from "../../../theme/tokens";
import { Button } from "../../../ui/Button";
import { SectionHeader } from "../../../ui/SectionHeader";
import type { ScrollViewport } from "../../../ui/useScrollViewport";
import { Discussion } from "../../chat/Discussion";
import { PageStatus } from "../../chat/history/PageStatus";
import { ActivityLine } from "../../items/activity/ActivityLine";
import { useActivity } from "../../items/activity/useActivity";
import { describeEntryFromMessage, describeTaskEntry, listTimelineEntries } from "./taskActivity";

/** Earlier changes are folded, so that they do not push the comments off the screen. */
const RECENT_ENTRY_COUNT = 5;

interface TimelineProps {
  task: Task;
  viewport: ScrollViewport;
}

/** A task's activity and comments in one list. Memoized, because the editor renders on every keystroke. */
export const Timeline = memo(function Timeline({ task, viewport }: TimelineProps) {
  const isOffline = useIsOffline();
  const { entries: allEntries, query } = useActivity("task", task);
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = listTimelineEntries(allEntries, task.approverId);
  const isFolded = !isExpanded && entries.length > RECENT_ENTRY_COUNT + 1;
  const describeEntry = task.sourceMessageId ? describeEntryFromMessage : describeTaskEntry;
  const lines = (isFolded ? entries.slice(-RECENT_ENTRY_COUNT) : entries).map((entry) => ({
    id: entry.id,
    createdAt: entry.createdAt,
    element: <ActivityLine entry={entry} noun="task" describeEntry={describeEntry} />,
  }));

  function showEarlierEntries() {
    setIsExpanded(true);
    if (!isFolded) void query.fetchNextPage();
  }

  return (
    <Discussion task={task} lines={lines} viewport={viewport}>
      <SectionHeader title="Activity" />
      {query.isError && !isOffline && (
        <PageStatus query={query} failureMessage="Some changes may be missing." />
      )}
      {(isFolded || query.hasNextPage) && (
        <Button
          variant="plain"
          size="small"
          label="Show earlier changes"
          isLoading={query.isFetchingNextPage}
          onPress={showEarlierEntries}
          style={styles.earlier}
        />
      )}
    </Discussion>
  );
});

const styles = StyleSheet.create({ earlier: { alignSelf: "flex-start", marginLeft: spacing.xs } });
