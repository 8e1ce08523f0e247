import { useMutation } from "@tanstack/react-query";
import Check from "lucide-react-native/icons/check";
import UserRoundMinus from "lucide-react-native/icons/user-round-minus";
import { StyleSheet, View } from "react-native";

import type { Person } from "../../api/types";
import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { usePermissions } from "../../client/hooks/useSession";
import { useUser } from "../../client/hooks/useUser";
import { deleteGrant, updateGrant } from "../../client/mutations/sharing";
import { spacing } from "../../theme/tokens";
import { Divider } from "../../ui/Divider";
import { FilterChip } from "../../ui/FilterChip";
import { Icon } from "../../ui/Icon";
import { ListRow } from "../../ui/ListRow";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { presentOverlay } from "../../ui/overlays/overlayStore";
import { SheetBody } from "../../ui/overlays/SheetBody";
import { showError } from "../../ui/overlays/showError";
import { GRANT_LEVELS, LEVELS, listHigherLevels, type GrantLevel } from "../people/levels";
import { OutsideTag } from "../people/OutsideTag";
import { showProfile } from "../people/showProfile";
import { describeTarget, TargetAvatar } from "./grantTargets";
import { toLevelOptions } from "./levelOptions";
import type { Grant, GrantTarget } from "./useGrants";

type GrantChange = GrantLevel | "remove";

function pickGrantChange(title: string, level: GrantLevel, canRaise: boolean) {
  return presentOverlay<GrantChange>({ label: title }, (close) => (
    <SheetBody title={title}>
      {toLevelOptions(GRANT_LEVELS).map(({ value, label, description, icon }) => (
        <ListRow
          key={value}
          role="radio"
          aria-checked={value === level}
          title={label}
          subtitle={description}
          icon={icon}
          trailing={value === level && <Icon icon={Check} color="accent" />}
          isDisabled={!canRaise && listHigherLevels(level).includes(value)}
          onPress={() => close(value)}
        />
      ))}
      <Divider />
      <ListRow
        title="Remove access"
        icon={UserRoundMinus}
        isDestructive
        onPress={() => close("remove")}
      />
    </SheetBody>
  ));
}

function confirmRemoval(name: string): Promise<boolean> {
  return confirmAction({
    title: `Remove access for ${name}?`,
    message:
      "Anyone left without access loses this session at once, and their tasks here become unassigned.",
    confirmLabel: "Remove",
    isDestructive: true,
  });
}

interface GrantRowProps {
  grant: Grant;
  /** Undefined for a user outside the account. */
  target: GrantTarget | undefined;
  /** Undefined for a team or the account. */
  person: Person | undefined;
}

function describeGrant({ grant, target, person }: GrantRowProps): string {
  if (person && listHigherLevels(grant.level).some((level) => level === person.level)) {
    const inheritance = `Has ${LEVELS[person.level].label} through a team or the account`;
    return [person.email, inheritance].filter(Boolean).join("\n");
  }
  return person?.email ?? (target && describeTarget(target)) ?? LEVELS[grant.level].description;
}

export function GrantRow({ grant, target, person }: GrantRowProps) {
  const client = useClient();
  const isOffline = useIsOffline();
  const { canManage } = usePermissions(grant.sessionId);
  const user = useUser(grant.targetType === "user" ? grant.targetId : null);
  const name = target?.name ?? user?.displayName ?? "";

  const change = useMutation({
    mutationFn: (level: GrantChange) =>
      level === "remove" ? deleteGrant(client, grant) : updateGrant(client, grant, level),
    onError: showError,
  });

  async function changeGrant() {
    const picked = await pickGrantChange(name, grant.level, canManage);
    if (picked === undefined || picked === grant.level) return;
    if (picked !== "remove" || (await confirmRemoval(name))) change.mutate(picked);
  }

  const level = change.isPending && change.variables !== "remove" ? change.variables : grant.level;
  return (
    <ListRow
      title={name}
      subtitle={describeGrant({ grant, target, person })}
      lineCount={3}
      leading={<TargetAvatar target={grant} />}
      onPress={user && (() => showProfile(user.id))}
      trailingControl={
        <View style={styles.chip}>
          <FilterChip
            label={`Access for ${name}`}
            value={LEVELS[level].label}
            isDisabled={isOffline || change.isPending}
            onPress={() => void changeGrant()}
          />
        </View>
      }
    >
      {person?.isOutside && <OutsideTag />}
    </ListRow>
  );
}

const styles = StyleSheet.create({ chip: { paddingRight: spacing.xs } });
