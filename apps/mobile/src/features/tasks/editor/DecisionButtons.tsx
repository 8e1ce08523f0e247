import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ApiError } from "../../../api/errors";
import { LIMITS } from "../../../api/generated/limits";
import type { Task } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { decideTaskApproval, refreshTask, type Decision } from "../../../client/mutations/tasks";
import { playHaptic } from "../../../platform/haptics";
import { spacing } from "../../../theme/tokens";
import { Button } from "../../../ui/Button";
import { FieldError } from "../../../ui/FieldError";
import { promptText } from "../../../ui/overlays/promptText";
import { showError } from "../../../ui/overlays/showError";

const CONTENT_CHANGED_MESSAGE =
  "This task changed after you opened it. Read it again, then decide.";

interface DecisionButtonsProps {
  task: Task;
  /** The values of `contentVersion` that the user's own edits produced. They count as seen. */
  ownContentVersions: readonly number[];
}

/** Approve and Reject. A decision is for the task's content as it was when they appeared. */
export function DecisionButtons({ task, ownContentVersions }: DecisionButtonsProps) {
  const client = useClient();
  const [seenVersion, setSeenVersion] = useState(task.contentVersion);
  const [isOutdated, setIsOutdated] = useState(false);
  const lastReasonRef = useRef("");
  if (ownContentVersions.includes(seenVersion + 1)) setSeenVersion(seenVersion + 1);

  async function sendDecision(decision: Omit<Decision, "contentVersion">) {
    try {
      await decideTaskApproval(client, task.id, { ...decision, contentVersion: seenVersion });
      playHaptic("success");
    } catch (error) {
      if (!(error instanceof ApiError && error.code === "content_changed")) throw error;
      setSeenVersion((await refreshTask(client, task.id)).contentVersion);
      setIsOutdated(true);
      playHaptic("error");
    }
  }

  const approval = useMutation({
    mutationFn: () => sendDecision({ approval: "approved" }),
    onError: showError,
  });

  function promptRejection() {
    void promptText({
      title: "Reject this task?",
      label: "Reason",
      initialValue: lastReasonRef.current,
      maxLength: LIMITS.approvalReason,
      confirmLabel: "Reject",
      isOptional: true,
      inputProps: { placeholder: "What has to change? (optional)", multiline: true },
      onSubmit(reason) {
        lastReasonRef.current = reason;
        return sendDecision({ approval: "rejected", reason });
      },
    });
  }

  return (
    <>
      <FieldError message={isOutdated ? CONTENT_CHANGED_MESSAGE : undefined} />
      <View style={styles.buttons}>
        <Button
          label="Reject…"
          accessibilityLabel="Reject"
          variant="secondary"
          size="small"
          isDisabled={approval.isPending}
          onPress={promptRejection}
          style={styles.button}
        />
        <Button
          label="Approve"
          size="small"
          isLoading={approval.isPending}
          onPress={() => approval.mutate()}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: spacing.sm },
  button: { flex: 1 },
});
