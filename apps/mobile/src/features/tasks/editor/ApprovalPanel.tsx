import { useMutation } from "@tanstack/react-query";
import Stamp from "lucide-react-native/icons/stamp";
import { View } from "react-native";

import type { Task } from "../../../api/types";
import { useClient, useIsOffline } from "../../../client/hooks/useClient";
import { usePermissions } from "../../../client/hooks/useSession";
import { useUsers } from "../../../client/hooks/useUser";
import { decideTaskApproval, type ApprovalDecision } from "../../../client/mutations/tasks";
import { getFirstName, isolateName } from "../../../lib/text";
import { playHaptic } from "../../../platform/haptics";
import { createStyles } from "../../../theme/createStyles";
import { useTheme } from "../../../theme/ThemeProvider";
import { Button } from "../../../ui/Button";
import { showError } from "../../../ui/overlays/showError";
import { Text } from "../../../ui/Text";
import { APPROVAL_APPEARANCE, type TaskStatus } from "../taskLabels";

interface ApprovalPanelProps {
  task: Task;
  isSaving: boolean;
  /** Saves the form with this status. Omitted when the user cannot edit. */
  onSaveWithStatus?: (status: TaskStatus) => void;
}

/** A task's approval state, with the actions available to the user. */
export function ApprovalPanel({ task, isSaving, onSaveWithStatus }: ApprovalPanelProps) {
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
        <Stamp size={18} color={text} aria-hidden />
        <Text aria-live="polite" weight="semibold" style={[styles.message, { color: text }]}>
          {message}
        </Text>
      </View>
      {canDecide && !isOffline && <DecisionButtons taskId={task.id} />}
      {onSaveWithStatus && (canRequest || canComplete) && (
        <Button
          label={canRequest ? "Ask for approval" : "Mark as completed"}
          variant="secondary"
          size="small"
          isDisabled={isSaving}
          onPress={() => onSaveWithStatus(canRequest ? "pending" : "completed")}
        />
      )}
    </View>
  );
}

function useApprovalMessage({ approval, approverId, approvalRequesterId }: Task): string {
  const { userId } = useClient();
  const users = useUsers([approverId ?? userId, approvalRequesterId ?? userId]);
  const [approverName, requesterName] = users.map(
    (user) => user && isolateName(getFirstName(user.displayName)),
  );
  const approverLabel = approverId === userId ? "your" : approverName ? `${approverName}’s` : "an";

  switch (approval) {
    case "none":
      return `Needs ${approverLabel} approval`;
    case "requested":
      return approverId === userId && approvalRequesterId !== userId && requesterName
        ? `${requesterName} asks for your approval`
        : `Waiting for ${approverLabel} approval`;
    case "approved":
      return "Approved";
    case "rejected":
      return "Rejected. It needs another approval.";
  }
}

function DecisionButtons({ taskId }: { taskId: string }) {
  const styles = useStyles();
  const client = useClient();
  const decision = useMutation({
    mutationFn: (approval: ApprovalDecision) => decideTaskApproval(client, taskId, approval),
    onSuccess: () => playHaptic("success"),
    onError: showError,
  });
  const pendingApproval = decision.isPending ? decision.variables : undefined;

  return (
    <View style={styles.buttons}>
      <Button
        label="Reject"
        variant="secondary"
        size="small"
        isLoading={pendingApproval === "rejected"}
        isDisabled={pendingApproval === "approved"}
        onPress={() => decision.mutate("rejected")}
        style={styles.button}
      />
      <Button
        label="Approve"
        size="small"
        isLoading={pendingApproval === "approved"}
        isDisabled={pendingApproval === "rejected"}
        onPress={() => decision.mutate("approved")}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  panel: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.card },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  message: { flex: 1 },
  buttons: { flexDirection: "row", gap: spacing.sm },
  button: { flex: 1 },
}));
