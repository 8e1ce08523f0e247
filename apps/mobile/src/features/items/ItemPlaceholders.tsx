import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Trash from "lucide-react-native/icons/trash";
import { StyleSheet } from "react-native";

import { radius } from "../../theme/tokens";
import { Card } from "../../ui/Card";
import { EmptyState } from "../../ui/EmptyState";
import { Icon } from "../../ui/Icon";
import { LoadState } from "../../ui/LoadState";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { Skeleton } from "../../ui/Skeleton";
import { Text } from "../../ui/Text";

interface PlaceholderProps {
  /** The kind of item, as a title: "Event". */
  name: string;
  /** From `useItem`. */
  state: { isDeleted: boolean; query: UseQueryResult };
}

/** Stands in for the screen of an item that is loading, failed to load or was deleted. */
export function ItemScreenPlaceholder({ name, state }: PlaceholderProps) {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={name} />
      {state.isDeleted ? (
        <EmptyState
          icon={Trash}
          tone="neutral"
          title={`This ${name.toLowerCase()} was deleted`}
          message="It's no longer in this session."
          action={{ label: "Go back", onPress: () => navigation.goBack() }}
        />
      ) : (
        <LoadState query={state.query} />
      )}
    </Screen>
  );
}

/** The same for the item's card in the chat. */
export function ItemCardPlaceholder({
  name,
  state: { isDeleted, query },
  onLongPress,
}: PlaceholderProps & { onLongPress: () => void }) {
  if (!isDeleted && !query.error) return <Skeleton height={64} radius={radius.card} />;
  const noun = name.toLowerCase();
  return (
    <Card
      onPress={isDeleted ? undefined : () => void query.refetch()}
      onLongPress={onLongPress}
      style={styles.card}
    >
      <Icon icon={isDeleted ? Trash : RefreshCw} size={16} color="muted" />
      <Text color="muted" style={styles.message}>
        {isDeleted ? `This ${noun} was deleted` : `Couldn't load this ${noun}. Tap to retry.`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  message: { flex: 1 },
});
