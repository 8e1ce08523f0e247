import type { User } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { PropertyChip, PropertyChipGroup } from "../../../ui/PropertyChip";
import { findNamesakeIds, formatNamesakeSuffix } from "../../people/identity";
import { formatPersonName } from "../../people/personOptions";
import { UserAvatar } from "../../people/UserAvatar";

const MAX_SUGGESTION_COUNT = 6;

interface AssigneeSuggestionsProps {
  people: User[];
  onPick: (person: User) => void;
  onIgnore: () => void;
}

/** Takes the place of the chips while an "@name" matches several people. */
export function AssigneeSuggestions({ people, onPick, onIgnore }: AssigneeSuggestionsProps) {
  const { userId } = useClient();
  const namesakeIds = findNamesakeIds(people);
  return (
    <PropertyChipGroup>
      {people.slice(0, MAX_SUGGESTION_COUNT).map((person) => (
        <PropertyChip
          key={person.id}
          label="Assign to"
          value={formatPersonName(person, userId) + formatNamesakeSuffix(person, namesakeIds)}
          tone="accent"
          leading={<UserAvatar userId={person.id} size={22} />}
          onPress={() => onPick(person)}
        />
      ))}
      <PropertyChip label="Keep in title" onPress={onIgnore} />
    </PropertyChipGroup>
  );
}
