import SmilePlus from "lucide-react-native/icons/smile-plus";
import { View } from "react-native";

import type { Message } from "../../../api/types";
import { createStyles } from "../../../theme/createStyles";
import { Icon } from "../../../ui/Icon";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { pickEmoji } from "./pickEmoji";
import { useReactions } from "./useReactions";

const QUICK_EMOJIS = ["👍", "✅", "👀", "🎉", "❤️"];

interface QuickReactionsProps {
  message: Message;
  closeAndRun: (callback?: () => unknown) => void;
}

export function QuickReactions({ message, closeAndRun }: QuickReactionsProps) {
  const styles = useStyles();
  const { hasOwnReaction, toggleReaction } = useReactions(message);

  async function pickReaction() {
    const emoji = await pickEmoji();
    if (emoji && !hasOwnReaction(emoji)) toggleReaction(emoji);
  }

  return (
    <View style={styles.row}>
      {QUICK_EMOJIS.map((emoji) => {
        const isSelected = hasOwnReaction(emoji);
        return (
          <Touchable
            key={emoji}
            role="button"
            aria-label={isSelected ? `Remove ${emoji}` : `React with ${emoji}`}
            onPress={() => {
              toggleReaction(emoji);
              closeAndRun();
            }}
            style={[styles.button, isSelected && styles.selected]}
          >
            <Text allowFontScaling={false} style={styles.emoji}>
              {emoji}
            </Text>
          </Touchable>
        );
      })}
      <Touchable
        role="button"
        aria-label="More reactions"
        onPress={() => closeAndRun(pickReaction)}
        style={styles.button}
      >
        <Icon icon={SmilePlus} size={22} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  row: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  button: {
    width: 46,
    height: 46,
    alignItems: "center",
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.selected, borderWidth: 1, borderColor: colors.accent },
  emoji: { fontSize: 22, lineHeight: 28 },
}));
