import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { useUser } from "../../client/hooks/useUser";
import { decideAccessRequest } from "../../client/mutations/sharing";
import { formatRelativeTime } from "../../lib/dateFormat";
import { isolateName } from "../../lib/text";
import { playHaptic } from "../../platform/haptics";
import { spacing } from "../../theme/tokens";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { showError } from "../../ui/overlays/showError";
import { showToast } from "../../ui/overlays/showToast";
import { SelectChip } from "../../ui/SelectChip";
import { Text } from "../../ui/Text";
import { useNow } from "../../ui/useNow";
import { GRANT_LEVELS, LEVELS } from "../people/levels";
import { OutsideTag } from "../people/OutsideTag";
import { UserAvatar } from "../people/UserAvatar";
import { toLevelOptions } from "./levelOptions";
import type { PendingRequest } from "./useAccessRequests";

/** Render it with `key={request.id}`: it holds the level chosen for this request. */
export function AccessRequestCard({ request }: { request: PendingRequest }) {
  const client = useClient();
  const isOffline = useIsOffline();
  const now = useNow();
  const name = useUser(request.userId)?.displayName ?? "";
  const [level, setLevel] = useState(request.level);

  const decision = useMutation({
    mutationFn: (state: "approved" | "denied") =>
      decideAccessRequest(client, request, { state, level }),
    onSuccess({ state }) {
      playHaptic("success");
      showToast({
        message:
          state === "approved" ? `${name} now has ${LEVELS[level].label} access` : "Request denied",
      });
    },
    onError: showError,
  });
  const isDisabled = isOffline || decision.isPending;

  async function approveRequest() {
    const isConfirmed =
      !request.isOutside ||
      (await confirmAction({
        title: `Let ${isolateName(name)} in?`,
        message: `${request.email} is outside the account. They'll see this session's whole history: every message, task and file.`,
        confirmLabel: `Give ${LEVELS[level].label} access`,
      }));
    if (isConfirmed) decision.mutate("approved");
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <UserAvatar userId={request.userId} />
        <View style={styles.fill}>
          <Text weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="secondary" color="muted">
            {formatRelativeTime(request.createdAt, now)}
          </Text>
        </View>
        <SelectChip
          label="Access to give"
          options={toLevelOptions(GRANT_LEVELS)}
          value={level}
          onChange={setLevel}
          isDisabled={isDisabled}
        />
      </View>
      <View style={styles.identity}>
        <Text variant="secondary" weight="medium" selectable style={styles.email}>
          {request.email}
        </Text>
        {request.isOutside && <OutsideTag />}
      </View>
      {request.note !== "" && <Text color="secondary" align="content">{`“${request.note}”`}</Text>}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          size="small"
          label="Deny"
          accessibilityLabel={`Deny ${name}`}
          isDisabled={isDisabled}
          isLoading={decision.isPending && decision.variables === "denied"}
          style={styles.fill}
          onPress={() => decision.mutate("denied")}
        />
        <Button
          size="small"
          label="Approve"
          accessibilityLabel={`Approve ${name}`}
          isDisabled={isDisabled}
          isLoading={decision.isPending && decision.variables === "approved"}
          style={styles.fill}
          onPress={() => void approveRequest()}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  identity: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  email: { flexShrink: 1 },
  buttons: { flexDirection: "row", gap: spacing.sm },
  fill: { flex: 1 },
});
