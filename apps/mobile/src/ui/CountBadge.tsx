import { View } from "react-native";

import { createStyles } from "../theme/createStyles";
import { COMPACT_FONT_SCALE } from "../theme/tokens";
import { Text } from "./Text";

const MAX_COUNT = 99;

export function formatBadgeCount(count: number): string {
  return count > MAX_COUNT ? `${MAX_COUNT}+` : String(count);
}

interface CountBadgeProps {
  count: number;
  /** Follows the count for screen readers: "4 unread". */
  description?: string;
  /** Shown before the count. */
  prefix?: string;
}

export function CountBadge({ count, description = "unread", prefix = "" }: CountBadgeProps) {
  const styles = useStyles();
  if (count <= 0) return null;

  const text = formatBadgeCount(count);
  return (
    <View accessible role="img" aria-label={`${text} ${description}`} style={styles.badge}>
      <Text
        variant="caption"
        weight="bold"
        color="onPrimary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {prefix + text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
