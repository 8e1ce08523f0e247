import CircleCheck from "lucide-react-native/icons/circle-check";
import Eye from "lucide-react-native/icons/eye";
import Stamp from "lucide-react-native/icons/stamp";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { Task } from "../../api/types";
import { useIsOffline } from "../../client/hooks/useClient";
import { usePermissions, useSessionValue } from "../../client/hooks/useSession";
import { useUser } from "../../client/hooks/useUser";
import { formatRelativeTime, formatTime } from "../../lib/dateFormat";
import { getFirstName, isolateName, truncateText } from "../../lib/text";
import { MIN_TOUCH_SIZE, spacing } from "../../theme/tokens";
import { Checkbox } from "../../ui/Checkbox";
import { Icon } from "../../ui/Icon";
import { ListRow } from "../../ui/ListRow";
import { TapGuard } from "../../ui/TapGuard";
import { formatDueDate } from "../tasks/formatDueDate";
import { ApprovalTag, PriorityTag, StatusTag } from "../tasks/TaskTags";
import { useTaskCompletion } from "../tasks/useTaskCompletion";
import type { GroupName } from "./taskGroups";
import { useOpenItem } from "./useOpenItem";

/** Below this width, in unscaled points, a trailing tag would truncate the title. */
const MIN_WIDTH_FOR_TRAILING_TAG = 340;
/** A longer name would truncate the due date in the subtitle. */
const MAX_SESSION_NAME_LENGTH = 28;

function useSubtitle(task: Task, detail: string | null | undefined): string {
  const sessionName = useSessionValue(task.sessionId, (session) => session?.name ?? "");
  const shortName = isolateName(truncateText(sessionName, MAX_SESSION_NAME_LENGTH));
  return [shortName, detail].filter(Boolean).join(" · ");
}

/** A task that waits for the user's decision. */
export function ApprovalRow({ task }: { task: Task }) {
  const { openTask } = useOpenItem();
  const requester = useUser(task.approvalRequesterId);
  const subtitle = useSubtitle(task, requester && `from ${getFirstName(requester.displayName)}`);
  return (
    <ListRow
      title={task.title}
      subtitle={subtitle}
      leading={
        <View style={styles.approvalIcon}>
          <Icon icon={Stamp} size={22} color="warning" />
        </View>
      }
      hasChevron
      hasDivider
      onPress={() => openTask(task)}
    />
  );
}

function formatTiming(task: Task, groupName: GroupName, now: Date): string | null {
  if (task.completedAt !== null) return formatRelativeTime(task.completedAt, now);
  if (groupName !== "today") return formatDueDate(task, now);
  return task.dueAt === null || task.dueAllDay ? null : formatTime(task.dueAt);
}

/** The task's highest-priority tag, if it has any. */
function renderTag({ status, approval, priority }: Task) {
  if (status === "completed") return null;
  if (status === "blocked") return <StatusTag status={status} />;
  if (approval !== "none") return <ApprovalTag approval={approval} />;
  return priority === "critical" || priority === "high" ? (
    <PriorityTag priority={priority} />
  ) : null;
}

interface AssignedTaskRowProps {
  task: Task;
  /** In the whole list. */
  index: number;
  groupName: GroupName;
  now: Date;
}

export function AssignedTaskRow({ task, index, groupName, now }: AssignedTaskRowProps) {
  const { openTask } = useOpenItem();
  const { canEdit } = usePermissions(task.sessionId);
  const isOffline = useIsOffline();
  const { isCompleted, setCompleted } = useTaskCompletion(task);
  const subtitle = useSubtitle(task, formatTiming(task, groupName, now));
  const { width, fontScale } = useWindowDimensions();
  const tag = renderTag(task);
  const isTagTrailing =
    width / fontScale >= MIN_WIDTH_FOR_TRAILING_TAG && task.approval !== "requested";

  return (
    <ListRow
      title={task.title}
      subtitle={subtitle}
      leadingControl={
        canEdit ? (
          <TapGuard layoutKey={`${task.id} ${index} ${isCompleted}`}>
            <Checkbox
              label={`Complete ${task.title}`}
              isChecked={isCompleted}
              onChange={setCompleted}
              isDisabled={isOffline}
              style={styles.control}
            />
          </TapGuard>
        ) : (
          <View accessible role="img" aria-label="View only" style={styles.control}>
            <Icon icon={isCompleted ? CircleCheck : Eye} color="muted" />
          </View>
        )
      }
      trailing={isTagTrailing && tag}
      hasDivider
      onPress={() => openTask(task)}
    >
      {!isTagTrailing && tag && <View style={styles.tagRow}>{tag}</View>}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  control: { width: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  // Aligns the title with those that follow a checkbox.
  approvalIcon: { marginRight: 3 },
  tagRow: { flexDirection: "row", paddingTop: spacing.xs },
});
