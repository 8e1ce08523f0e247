import { View } from "react-native";

import { createStyles } from "../../../theme/createStyles";
import type { ColorRole } from "../../../theme/themes";
import { Text } from "../../../ui/Text";

export function AgendaHeader({ title, color = "muted" }: { title: string; color?: ColorRole }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="secondary" weight="semibold" color={color}>
        {title}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  header: { paddingVertical: 7, paddingHorizontal: spacing.gutter, backgroundColor: colors.raised },
}));
