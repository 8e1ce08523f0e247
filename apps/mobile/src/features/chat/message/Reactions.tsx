import { View } from "react-native";

import type { Message } from "../../../api/types";
import { useIsOffline } from "../../../client/hooks/useClient";
import { usePermissions } from "../../../client/hooks/useSession";
import { pluralize } from "../../../lib/text";
import { createStyles } from "../../../theme/createStyles";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { showReactors } from "./showReactors";
import { useReactions } from "./useReactions";

const HIT_SLOP = { top: 9, bottom: 9 };

export function Reactions({ message }: { message: Message }) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const { canComment } = usePermissions(message.sessionId);
  const { reactions, hasOwnReaction, toggleReaction } = useReactions(message);
  if (reactions.length === 0) return null;

  return (
    <View style={styles.row}>
      {reactions.map(({ emoji, userIds }) => {
        const isOwn = hasOwnReaction(emoji);
        const count = pluralize(userIds.length, "reaction");
        return (
          <Touchable
            key={emoji}
            role="button"
            aria-label={`${emoji} ${count}${isOwn ? ", including yours" : ""}`}
            hitSlop={HIT_SLOP}
            onPress={() =>
              canComment && !isOffline ? toggleReaction(emoji) : showReactors(message)
            }
            onLongPress={() => showReactors(message)}
            style={[styles.pill, isOwn && styles.ownPill]}
          >
            <Text variant="secondary">{emoji}</Text>
            <Text
              variant="secondary"
              weight={isOwn ? "semibold" : "regular"}
              color={isOwn ? "accent" : "secondary"}
            >
              {userIds.length}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6, paddingVertical: spacing.xs },
  pill: {
    minHeight: 26,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  ownPill: { borderColor: colors.accent, backgroundColor: colors.selected },
}));
