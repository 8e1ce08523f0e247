import { useState } from "react";

import { useClient } from "../../client/hooks/useClient";
import { useStoredValue } from "../../client/hooks/useStoredValue";
import type { InitialGrant } from "../../client/mutations/sharing";
import type { StoredFormat } from "../../lib/storage";
import { useAccounts, useMembers, useTeams } from "../accounts/useAccounts";
import type { GrantLevel } from "../people/levels";
import type { GrantTarget } from "./useGrants";

interface SharingChoice {
  targetIds: string[];
  level: GrantLevel;
}

const PRIVATE_CHOICE: SharingChoice = { targetIds: [], level: "edit" };

/** By account id. */
const CHOICES_FORMAT: StoredFormat<Record<string, SharingChoice>> = {
  key: "lastSharingChoices",
  version: 1,
  defaultValue: {},
};

/** The account, its teams and its other members. `targets` is undefined until all have loaded. */
function useAccountTargets(accountId: string) {
  const { userId } = useClient();
  const [accounts, teams, members] = [useAccounts(), useTeams(accountId), useMembers(accountId)];
  const account = accounts.data?.find(({ id }) => id === accountId);
  const failedQuery = [accounts, teams, members].find((query) => query.isLoadingError);
  // A company's first member can share with the account before anyone has accepted.
  const isPrivateAccount = account?.memberCount === 1 && account.isPersonal;
  if (!account || !teams.data || !members.data) return { failedQuery, isPrivateAccount };

  const { name, memberCount } = account;
  const targets: GrantTarget[] = [
    { targetType: "account", targetId: accountId, name, memberCount, email: null },
    ...teams.data.map(({ id, name, memberIds }): GrantTarget => {
      return { targetType: "team", targetId: id, name, memberCount: memberIds.length, email: null };
    }),
    ...members.data
      .filter(({ id }) => id !== userId)
      .map(({ id, displayName, email }): GrantTarget => {
        return { targetType: "user", targetId: id, name: displayName, memberCount: 1, email };
      }),
  ];
  return { targets, failedQuery, isPrivateAccount };
}

/** Who a new session in `accountId` is shared with. It starts as the last choice on this phone. */
export function useInitialSharing(accountId: string) {
  const { targets, failedQuery, isPrivateAccount } = useAccountTargets(accountId);
  const [lastChoices, saveChoices] = useStoredValue(CHOICES_FORMAT);
  const [editedChoice, setChoice] = useState<SharingChoice>();
  const choice = editedChoice ?? lastChoices?.[accountId] ?? PRIVATE_CHOICE;
  const offeredTargets = isPrivateAccount ? [] : targets;
  // A remembered team or member may no longer exist.
  const selectedTargets =
    offeredTargets?.filter(({ targetId }) => choice.targetIds.includes(targetId)) ?? [];

  function rememberChoice() {
    if (editedChoice) saveChoices({ ...lastChoices, [accountId]: editedChoice });
  }

  return {
    targets: offeredTargets,
    failedQuery,
    selectedTargets,
    level: choice.level,
    /** Whether `grants` does not hold the remembered choice yet. */
    isRestoring: !offeredTargets && !failedQuery && choice.targetIds.length > 0,
    grants: selectedTargets.map(({ targetType, targetId }): InitialGrant => ({
      targetType,
      targetId,
      level: choice.level,
    })),
    changeChoice: (changes: Partial<SharingChoice>) => setChoice({ ...choice, ...changes }),
    rememberChoice,
  };
}

export type InitialSharing = ReturnType<typeof useInitialSharing>;
