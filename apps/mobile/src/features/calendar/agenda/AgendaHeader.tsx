import { View } from "react-native";

import { createStyles } from "../../../theme/createStyles";
import type { ColorRole } from "../../../theme/themes";
import { Text } from "../../../ui/Text";

interface AgendaHeaderProps {
  title: string;
  color?: ColorRole;
  /** Whether this is the copy at the top of the list, which screen readers skip. */
  isPinned: boolean;
}

export function AgendaHeader({ title, color = "muted", isPinned }: AgendaHeaderProps) {
  const styles = useStyles();
  return (
    <View aria-hidden={isPinned} style={styles.header}>
      <Text role="heading" variant="secondary" weight="semibold" color={color}>
        {title}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  header: { paddingVertical: 7, paddingHorizontal: spacing.gutter, backgroundColor: colors.raised },
}));
