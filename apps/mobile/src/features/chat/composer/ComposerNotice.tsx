import Pencil from "lucide-react-native/icons/pencil";
import Reply from "lucide-react-native/icons/reply";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";

import type { Message } from "../../../api/types";
import { useUser } from "../../../client/hooks/useUser";
import { createStyles } from "../../../theme/createStyles";
import { Icon } from "../../../ui/Icon";
import { IconButton } from "../../../ui/IconButton";
import { Text } from "../../../ui/Text";
import { useMentionNames } from "../../people/useMentionNames";
import { summarizeMessage } from "../messagePreview";

interface ComposerNoticeProps {
  mode: "reply" | "edit";
  /** Undefined while it is not cached. */
  message: Message | undefined;
  onCancel: () => void;
}

/** Names the message that the input replies to or edits. */
export function ComposerNotice({ mode, message, onCancel }: ComposerNoticeProps) {
  const styles = useStyles();
  const authorName = useUser(message?.authorId)?.displayName ?? "a message";
  const getName = useMentionNames(message?.body ?? "");
  const summary = message ? summarizeMessage(message, getName) : "";
  return (
    <View style={styles.notice}>
      <Icon icon={mode === "edit" ? Pencil : Reply} size={18} color="accent" />
      <View aria-live="polite" style={styles.texts}>
        <Text variant="secondary" weight="semibold" color="accent" numberOfLines={1}>
          {mode === "edit" ? "Editing message" : `Replying to ${authorName}`}
        </Text>
        <Text variant="secondary" color="muted" numberOfLines={1}>
          {summary}
        </Text>
      </View>
      <IconButton icon={X} label={`Cancel ${mode}`} color="muted" size={18} onPress={onCancel} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  texts: { flex: 1 },
}));
