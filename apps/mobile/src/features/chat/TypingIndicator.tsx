import { StyleSheet } from "react-native";

import { useUsers } from "../../client/hooks/useUser";
import { getFirstName, isolateName } from "../../lib/text";
import { spacing } from "../../theme/tokens";
import { Text } from "../../ui/Text";
import { useTypingUserIds } from "./useTyping";

function formatTyping(names: string[]): string {
  if (names.length > 2) return "Several people are typing…";
  return `${names.map(isolateName).join(" and ")} ${names.length === 1 ? "is" : "are"} typing…`;
}

/** Keeps its height while nobody types, so that the messages above it do not move. */
export function TypingIndicator({ sessionId, isActive }: { sessionId: string; isActive: boolean }) {
  const users = useUsers(useTypingUserIds(sessionId, isActive));
  const names = users.flatMap((user) => (user ? [getFirstName(user.displayName)] : []));
  const isEmpty = names.length === 0;
  return (
    <Text
      aria-hidden={isEmpty}
      variant="caption"
      color="muted"
      numberOfLines={1}
      style={styles.line}
    >
      {isEmpty ? "\u00a0" : formatTyping(names)}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: spacing.gutter } });
