import { useStore } from "zustand";

import { useClient, useMe } from "../../client/hooks/useClient";
import { ListSkeleton } from "../../ui/ListSkeleton";
import { LoadState } from "../../ui/LoadState";
import { OptionList } from "../../ui/overlays/OptionList";
import { presentOverlay } from "../../ui/overlays/overlayStore";
import { SheetBody } from "../../ui/overlays/SheetBody";
import { useMembers } from "../accounts/useAccounts";
import { toPersonOptions } from "../people/personOptions";

const TITLE = "Person";

interface PersonListProps {
  selected: string | undefined;
  onPress: (userId: string) => void;
}

function PersonList({ selected, onPress }: PersonListProps) {
  const { users, userId } = useClient();
  const usersById = useStore(users.store);
  const members = useMembers(useMe().accountId);
  if (!members.data) {
    return (
      <SheetBody title={TITLE}>
        <LoadState query={members} skeleton={<ListSkeleton rowCount={3} avatarSize={28} />} />
      </SheetBody>
    );
  }
  const membersById = Object.fromEntries(members.data.map((member) => [member.id, member]));
  return (
    <OptionList
      title={TITLE}
      role="radio"
      options={toPersonOptions(Object.values({ ...usersById, ...membersById }), userId)}
      isSearchable
      selectedValues={selected === undefined ? [] : [selected]}
      onPress={onPress}
    />
  );
}

/** Offers the current account's members and everyone in the user directory, as they load. */
export function pickSearchPerson(selected: string | undefined): Promise<string | undefined> {
  return presentOverlay<string>({ label: TITLE, isFullHeight: true }, (close) => (
    <PersonList selected={selected} onPress={close} />
  ));
}
