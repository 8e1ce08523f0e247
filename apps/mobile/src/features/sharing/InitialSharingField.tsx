import ChevronDown from "lucide-react-native/icons/chevron-down";
import Lock from "lucide-react-native/icons/lock";
import UsersRound from "lucide-react-native/icons/users-round";
import { View } from "react-native";

import { LIMITS } from "../../api/generated/limits";
import { isolateName } from "../../lib/text";
import { createStyles } from "../../theme/createStyles";
import { Button } from "../../ui/Button";
import { FieldError } from "../../ui/FieldError";
import { Icon } from "../../ui/Icon";
import { pickOptions } from "../../ui/overlays/pickOption";
import { SelectChip } from "../../ui/SelectChip";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { GRANT_LEVELS } from "../people/levels";
import { toTargetOptions } from "./grantTargets";
import { toLevelOptions } from "./levelOptions";
import type { GrantTarget } from "./useGrants";
import type { InitialSharing } from "./useInitialSharing";

const LABEL = "Share with";
const LEVEL_OPTIONS = toLevelOptions(GRANT_LEVELS).map((option) => ({
  ...option,
  label: `Can ${option.value}`,
}));

function formatTargets(targets: GrantTarget[]): string {
  const names = targets.map(({ targetType, name }) =>
    targetType === "account" ? `Everyone in ${isolateName(name)}` : isolateName(name),
  );
  return names.join(", ") || "Only me";
}

/** Renders nothing for the only member of a personal account. */
export function InitialSharingField({ sharing }: { sharing: InitialSharing }) {
  const styles = useStyles();
  const { targets, failedQuery, selectedTargets, level, isRestoring, changeChoice } = sharing;
  if (targets?.length === 0) return null;
  const isShared = selectedTargets.length > 0;
  const value = isRestoring ? "Loading…" : formatTargets(selectedTargets);

  async function pickTargets() {
    const targetIds = await pickOptions({
      title: LABEL,
      options: toTargetOptions(targets ?? []),
      selected: selectedTargets.map(({ targetId }) => targetId),
    });
    if (targetIds) changeChoice({ targetIds });
  }

  return (
    <View style={styles.field}>
      <Text variant="secondary" weight="semibold" color="secondary">
        {LABEL}
      </Text>
      <View style={styles.row}>
        <Touchable
          role="button"
          aria-label={`${LABEL}: ${value}`}
          disabled={!targets}
          onPress={() => void pickTargets()}
          style={styles.select}
        >
          <Icon
            icon={isShared ? UsersRound : Lock}
            size={18}
            color={isShared ? "accent" : "muted"}
          />
          <Text numberOfLines={3} style={styles.value}>
            {value}
          </Text>
          <Icon icon={ChevronDown} size={18} color="muted" />
        </Touchable>
        {isShared && (
          <SelectChip
            label="What can they do?"
            options={LEVEL_OPTIONS}
            value={level}
            onChange={(pickedLevel) => changeChoice({ level: pickedLevel })}
          />
        )}
      </View>
      {selectedTargets.length > LIMITS.initialGrants && (
        <FieldError message={`Choose at most ${LIMITS.initialGrants}, or a team.`} />
      )}
      {failedQuery && (
        <Button
          variant="plain"
          size="small"
          label="Couldn't load people. Retry"
          onPress={() => void failedQuery.refetch()}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  field: { gap: 6 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  select: {
    flex: 1,
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.input,
  },
  value: { flex: 1 },
}));
