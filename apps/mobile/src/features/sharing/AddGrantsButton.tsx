import { useMutation } from "@tanstack/react-query";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";

import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { createGrants } from "../../client/mutations/sharing";
import { createStyles } from "../../theme/createStyles";
import { Icon } from "../../ui/Icon";
import { pickOption, pickOptions } from "../../ui/overlays/pickOption";
import { showError } from "../../ui/overlays/showError";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { GRANT_LEVELS, type GrantLevel } from "../people/levels";
import { toTargetOptions } from "./grantTargets";
import { toLevelOptions } from "./levelOptions";
import type { GrantTarget, Sharing } from "./useGrants";

const LABEL = "Add people or teams";

async function pickTargets(candidates: GrantTarget[]): Promise<GrantTarget[]> {
  const targetIds = await pickOptions({
    title: LABEL,
    options: toTargetOptions(candidates),
    selected: [],
    confirmLabel: "Next",
    emptyMessage: "Everyone in the account is already added. Invite anyone else by email.",
  });
  return candidates.filter(({ targetId }) => targetIds?.includes(targetId));
}

export function AddGrantsButton({ sessionId, sharing }: { sessionId: string; sharing: Sharing }) {
  const styles = useStyles();
  const client = useClient();
  const isOffline = useIsOffline();

  const creation = useMutation({
    mutationFn: (grants: { targets: GrantTarget[]; level: GrantLevel }) =>
      createGrants(client, sessionId, grants),
    onError: showError,
  });

  async function addGrants() {
    const grantedIds = new Set(sharing.grants.map(({ targetId }) => targetId));
    const targets = await pickTargets(
      sharing.targets.filter(({ targetId }) => !grantedIds.has(targetId)),
    );
    if (targets.length === 0) return;
    const level = await pickOption({
      title: "What can they do?",
      options: toLevelOptions(GRANT_LEVELS),
    });
    if (level) creation.mutate({ targets, level });
  }

  const isDisabled = isOffline || creation.isPending;
  return (
    <Touchable
      role="button"
      disabled={isDisabled}
      onPress={() => void addGrants()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon icon={UserRoundPlus} size={18} color="muted" />
      <Text color="muted" style={styles.label}>
        {creation.isPending ? "Sharing…" : LABEL}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: spacing.lg,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.fill,
  },
  label: { flex: 1 },
  disabled: { opacity: 0.5 },
}));
