import Megaphone from "lucide-react-native/icons/megaphone";
import { useMemo } from "react";
import { FlatList, View } from "react-native";

import type { Person } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { EVERYONE_MENTION } from "../../../lib/mentionTokens";
import { createStyles } from "../../../theme/createStyles";
import { MIN_TOUCH_SIZE } from "../../../theme/tokens";
import { IconTile } from "../../../ui/IconTile";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { describeIdentity, findNamesakeIds, formatNamesakeSuffix } from "../../people/identity";
import { formatPersonName } from "../../people/personOptions";
import { UserAvatar } from "../../people/UserAvatar";

interface MentionSuggestionsProps {
  people: Person[];
  /** Everyone with access, among whom a suggested person may have a namesake. */
  sessionPeople: Person[];
  hasEveryone: boolean;
  onPick: (target: Person | "everyone") => void;
}

export function MentionSuggestions(props: MentionSuggestionsProps) {
  const { people, sessionPeople, hasEveryone, onPick } = props;
  const styles = useStyles();
  const { userId } = useClient();
  const namesakeIds = useMemo(() => findNamesakeIds(sessionPeople), [sessionPeople]);
  if (people.length === 0 && !hasEveryone) return null;
  const sortedPeople = [...people].sort(
    (a, b) => Number(a.id === userId) - Number(b.id === userId),
  );
  return (
    <FlatList
      data={sortedPeople}
      keyboardShouldPersistTaps="always"
      style={styles.list}
      ListFooterComponent={
        hasEveryone ? (
          <Touchable
            role="button"
            aria-label="Mention everyone"
            feedback="highlight"
            onPress={() => onPick("everyone")}
            style={styles.row}
          >
            <IconTile icon={Megaphone} tone="warning" size={28} />
            <Text weight="semibold" numberOfLines={1} style={styles.name}>
              {EVERYONE_MENTION}
            </Text>
            <Text variant="secondary" color="muted">
              Notify all
            </Text>
          </Touchable>
        ) : null
      }
      renderItem={({ item: person }) => (
        <Touchable
          role="button"
          aria-label={`Mention ${person.displayName}${formatNamesakeSuffix(person, namesakeIds)}`}
          feedback="highlight"
          onPress={() => onPick(person)}
          style={styles.row}
        >
          <UserAvatar userId={person.id} size={28} />
          <View style={styles.name}>
            <Text weight="semibold" numberOfLines={1}>
              {formatPersonName(person, userId)}
            </Text>
            {describeIdentity(person, namesakeIds) !== undefined && (
              <Text variant="caption" color="muted" numberOfLines={1}>
                {describeIdentity(person, namesakeIds)}
              </Text>
            )}
          </View>
        </Touchable>
      )}
    />
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  // Half a row shows that the list scrolls.
  list: {
    flexGrow: 0,
    maxHeight: MIN_TOUCH_SIZE * 3.5,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  name: { flex: 1 },
}));
