import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles } from "../theme/createStyles";
import { COMPACT_FONT_SCALE } from "../theme/tokens";
import { FocusedStatusBar } from "./FocusedStatusBar";
import { Text } from "./Text";

interface TabHeaderProps {
  /** A string, or an element such as the account switcher. */
  title: ReactNode;
  /** IconButtons with `color="onHeader"`. */
  actions?: ReactNode;
  /** A second row, such as the search pill. */
  children?: ReactNode;
}

/** The dark header of the four tab screens. */
export function TabHeader({ title, actions, children }: TabHeaderProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <FocusedStatusBar contentColor="light" />
      <View style={styles.bar}>
        <View style={styles.title}>
          {typeof title === "string" ? (
            <Text
              role="heading"
              variant="title"
              color="onHeader"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {actions}
      </View>
      {children && <View style={styles.secondRow}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  header: { backgroundColor: colors.header },
  bar: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  secondRow: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
}));
