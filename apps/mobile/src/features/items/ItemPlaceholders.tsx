import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Trash from "lucide-react-native/icons/trash";
import { StyleSheet } from "react-native";

import { radius } from "../../theme/tokens";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { LoadState } from "../../ui/LoadState";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { Skeleton } from "../../ui/Skeleton";
import { Text } from "../../ui/Text";
import { DeletedItemState } from "./DeletedItemState";
import { ITEM_PRESENTATIONS, type CardKind } from "./itemPresentations";

interface PlaceholderProps {
  kind: CardKind;
  /** From `useItem`. */
  state: { isDeleted: boolean; query: UseQueryResult };
}

/** Replaces the screen of an item that is loading, failed to load or was deleted. */
export function ItemScreenPlaceholder({
  sessionId,
  kind,
  state,
}: PlaceholderProps & { sessionId: string }) {
  const { label } = ITEM_PRESENTATIONS[kind];
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={label} />
      {state.isDeleted ? (
        <DeletedItemState
          sessionId={sessionId}
          noun={label.toLowerCase()}
          action={{ label: "Go back", onPress: () => navigation.goBack() }}
        />
      ) : (
        <LoadState query={state.query} />
      )}
    </Screen>
  );
}

/** Replaces the chat card of an item that is loading, failed to load or was deleted. */
export function ItemCardPlaceholder({
  kind,
  state: { isDeleted, query },
  onLongPress,
}: PlaceholderProps & { onLongPress: () => void }) {
  if (!isDeleted && !query.error) return <Skeleton height={64} radius={radius.card} />;
  const noun = ITEM_PRESENTATIONS[kind].label.toLowerCase();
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
