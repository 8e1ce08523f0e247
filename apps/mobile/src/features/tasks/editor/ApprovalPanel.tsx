import Stamp from "lucide-react-native/icons/stamp";
import { View } from "react-native";

import type { Task } from "../../../api/types";
import { useClient, useIsOffline } from "../../../client/hooks/useClient";
import { usePermissions } from "../../../client/hooks/useSession";
import { useUsers } from "../../../client/hooks/useUser";
import { formatDateTime } from "../../../lib/dateFormat";
import { getFirstName, isolateName } from "../../../lib/text";
import { createStyles } from "../../../theme/createStyles";
import { useTheme } from "../../../theme/ThemeProvider";
import { Button } from "../../../ui/Button";
import { TapGuard } from "../../../ui/TapGuard";
import { Text } from "../../../ui/Text";
import { APPROVAL_APPEARANCE, type TaskStatus } from "../taskLabels";
import { DecisionButtons } from "./DecisionButtons";

const ICON_SIZE = 18;

interface ApprovalPanelProps {
  task: Task;
  ownContentVersions: readonly number[];
  /** Omitted when the user cannot edit. */
  onChangeStatus?: (status: TaskStatus) => void;
}

/** A task's approval state, with the actions available to the user. */
export function ApprovalPanel(props: ApprovalPanelProps) {
  const { task, ownContentVersions, onChangeStatus } = props;
  const styles = useStyles();
  const { userId } = useClient();
  const { canComment } = usePermissions(task.sessionId);
  const isOffline = useIsOffline();
  const message = useApprovalMessage(task);
  const { text, background } = useTheme().tones[APPROVAL_APPEARANCE[task.approval].tone];
  const canDecide = task.approval === "requested" && task.approverId === userId && canComment;
  const canRequest = task.approval === "none" || task.approval === "rejected";
  const canComplete = task.approval === "approved" && task.status !== "completed";

  return (
    <View style={[styles.panel, { backgroundColor: background }]}>
      <View style={styles.heading}>
        <Stamp size={ICON_SIZE} color={text} aria-hidden />
        <Text aria-live="polite" weight="semibold" style={[styles.message, { color: text }]}>
          {message}
        </Text>
      </View>
      {task.approvalDecidedAt !== null && (
        <Text variant="secondary" style={[styles.detail, { color: text }]}>
          {formatDateTime(task.approvalDecidedAt)}
        </Text>
      )}
      {task.approvalReason !== "" && (
        <Text selectable align="content" style={styles.detail}>{`“${task.approvalReason}”`}</Text>
      )}
      <TapGuard layoutKey={`${task.approval} ${task.status} ${task.contentVersion}`}>
        {canDecide && !isOffline && (
          <DecisionButtons task={task} ownContentVersions={ownContentVersions} />
        )}
        {onChangeStatus && (canRequest || canComplete) && (
          <Button
            label={canRequest ? getRequestLabel(task, userId) : "Mark as completed"}
            variant="secondary"
            size="small"
            onPress={() => onChangeStatus(canRequest ? "pending" : "completed")}
          />
        )}
      </TapGuard>
    </View>
  );
}

/** The approver's own request opens the decision, which the server accepts only in `pending`. */
function getRequestLabel({ approval, approverId }: Task, userId: string): string {
  if (approverId !== userId) return "Ask for approval";
  return approval === "rejected" ? "Review again" : "Review now";
}

function useApprovalMessage(task: Task): string {
  const { approval, approverId, approvalRequesterId, approvalDeciderId } = task;
  const { userId } = useClient();
  const users = useUsers(
    [approverId, approvalRequesterId, approvalDeciderId].map((id) => id ?? userId),
  );
  const [approverName, requesterName, deciderName] = users.map(
    (user) => user && isolateName(getFirstName(user.displayName)),
  );
  const approverLabel = approverId === userId ? "your" : approverName ? `${approverName}’s` : "an";
  const deciderLabel = approvalDeciderId === userId ? "you" : deciderName;
  const byDecider = approvalDeciderId !== null && deciderLabel ? ` by ${deciderLabel}` : "";

  switch (approval) {
    case "none":
      return `Needs ${approverLabel} approval`;
    case "requested":
      return approverId === userId && approvalRequesterId !== userId && requesterName
        ? `${requesterName} asks for your approval`
        : `Waiting for ${approverLabel} approval`;
    case "approved":
      return `Approved${byDecider}`;
    case "rejected":
      return `Rejected${byDecider}`;
  }
}

const useStyles = createStyles(({ radius, spacing }) => ({
  panel: {
    gap: spacing.sm,
    marginBottom: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  message: { flex: 1 },
  // Aligns with the heading's text, directly under it.
  detail: { marginTop: -spacing.xs, paddingLeft: ICON_SIZE + spacing.sm },
}));
