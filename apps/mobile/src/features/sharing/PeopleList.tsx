import type { ReactElement, ReactNode } from "react";

import type { Person } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { ListRow } from "../../ui/ListRow";
import { RecyclerList } from "../../ui/RecyclerList";
import { Text } from "../../ui/Text";
import { LEVELS } from "../people/levels";
import { OutsideTag } from "../people/OutsideTag";
import { formatPersonName } from "../people/personOptions";
import { showProfile } from "../people/showProfile";
import { UserAvatar } from "../people/UserAvatar";

export function PersonRow({ person, control }: { person: Person; control?: ReactNode }) {
  const { userId } = useClient();
  const { label, description } = LEVELS[person.level];
  return (
    <ListRow
      title={formatPersonName(person, userId)}
      subtitle={person.email ?? description}
      leading={<UserAvatar userId={person.id} />}
      onPress={() => showProfile(person.id)}
      accessory={
        <Text variant="secondary" color="muted">
          {label}
        </Text>
      }
      trailingControl={control}
    >
      {person.isOutside && <OutsideTag />}
    </ListRow>
  );
}

export function PeopleList({ people, header }: { people: Person[]; header: ReactElement }) {
  return (
    <RecyclerList
      data={people}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PersonRow person={item} />}
      ListHeaderComponent={header}
    />
  );
}
