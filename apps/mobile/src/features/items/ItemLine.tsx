import { useNavigation } from "@react-navigation/native";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, spacing } from "../../theme/tokens";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { ITEM_PRESENTATIONS, type CardKind } from "./itemPresentations";
import type { MessageCardProps } from "./messageCard";

export interface ItemLineProps extends MessageCardProps {
  kind: CardKind;
  title: string;
  /** Replaces the kind's icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  isMuted?: boolean;
}

/** An item as one line of a folded group of cards. */
export function ItemLine(props: ItemLineProps) {
  const { sessionId, itemId, kind, title, leading, trailing, isMuted, onLongPress } = props;
  const navigation = useNavigation();
  const { label, getRoute, icon } = ITEM_PRESENTATIONS[kind];
  return (
    <View style={styles.line}>
      <View style={styles.leading}>
        {leading ?? <Icon icon={itemId ? icon : Trash} size={18} color="muted" />}
      </View>
      <Touchable
        role="button"
        onPress={() => itemId && navigation.navigate(getRoute(sessionId, itemId))}
        onLongPress={onLongPress}
        style={styles.content}
      >
        <Text color={itemId && !isMuted ? "text" : "muted"} numberOfLines={2} style={styles.title}>
          {itemId ? title : `This ${label.toLowerCase()} was deleted`}
        </Text>
        {trailing}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  leading: { width: MIN_TOUCH_SIZE, alignItems: "center" },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
});
