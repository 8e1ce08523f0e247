import type { Person } from "../../api/types";
import { usePermissions } from "../../client/hooks/useSession";
import { LoadState } from "../../ui/LoadState";
import { SectionHeader } from "../../ui/SectionHeader";
import { TapGuard } from "../../ui/TapGuard";
import { InvitedList } from "../accounts/InvitedList";
import { useAccounts } from "../accounts/useAccounts";
import { AccessRequestCard } from "./AccessRequestCard";
import { AddGrantsButton } from "./AddGrantsButton";
import { GrantRow } from "./GrantRow";
import { TransferButton } from "./handover/TransferButton";
import { InviteByEmailButton, InvitePrompt } from "./InvitePrompt";
import { PeopleList, PersonRow } from "./PeopleList";
import { usePendingRequests } from "./useAccessRequests";
import { useGrants, type Sharing } from "./useGrants";

function AddPeople({ sessionId, sharing }: { sessionId: string; sharing: Sharing }) {
  const account = sharing.targets.find(({ targetType }) => targetType === "account");
  const hasOtherMembers = sharing.targets.some(({ targetType }) => targetType === "user");
  const isCompany = useAccounts().data?.some(
    ({ id, isPersonal }) => id === account?.targetId && !isPersonal,
  );
  if (account && !hasOtherMembers && !isCompany)
    return <InvitePrompt accountId={account.targetId} sessionId={sessionId} />;
  return (
    <>
      <AddGrantsButton sessionId={sessionId} sharing={sharing} />
      <InviteByEmailButton sessionId={sessionId} />
    </>
  );
}

function PendingRequests({ sessionId }: { sessionId: string }) {
  const requests = usePendingRequests().data?.filter((request) => request.sessionId === sessionId);
  if (!requests?.length) return null;
  return (
    <TapGuard layoutKey={requests.map(({ id }) => id).join()}>
      <SectionHeader title="Requests" count={requests.length} />
      {requests.map((request) => (
        <AccessRequestCard key={request.id} request={request} />
      ))}
    </TapGuard>
  );
}

/** The owner's view: requests, grants, and the users with access through a team or account. */
export function GrantManager({ sessionId, people }: { sessionId: string; people: Person[] }) {
  const { canManage } = usePermissions(sessionId);
  const query = useGrants(sessionId);
  if (!query.data) return <LoadState query={query} />;

  const { grants, targets } = query.data;
  const grantedIds = new Set(grants.map(({ targetId }) => targetId));
  const targetsById = new Map(targets.map((target) => [target.targetId, target]));
  const peopleById = new Map(people.map((person) => [person.id, person]));
  const owner = people.find(({ level }) => level === "owner");
  const indirectPeople = people.filter((person) => person !== owner && !grantedIds.has(person.id));

  return (
    <PeopleList
      people={indirectPeople}
      header={
        <>
          {canManage && owner?.isOutside && <InviteByEmailButton sessionId={sessionId} />}
          {canManage && !owner?.isOutside && (
            <AddPeople sessionId={sessionId} sharing={query.data} />
          )}
          <PendingRequests sessionId={sessionId} />
          <InvitedList target={{ sessionId }} canResend={canManage} />
          <SectionHeader title="Who has access" />
          {owner && (
            <PersonRow
              person={owner}
              control={people.length > 1 && <TransferButton sessionId={sessionId} />}
            />
          )}
          {grants.map((grant) => (
            <GrantRow
              key={grant.id}
              grant={grant}
              target={targetsById.get(grant.targetId)}
              person={peopleById.get(grant.targetId)}
            />
          ))}
          {indirectPeople.length > 0 && (
            <SectionHeader title="Through a team or the account" count={indirectPeople.length} />
          )}
        </>
      }
    />
  );
}
