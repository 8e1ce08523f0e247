import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { darkTheme } from "../../theme/themes";
import { COMPACT_FONT_SCALE, spacing } from "../../theme/tokens";
import { FocusedStatusBar } from "../../ui/FocusedStatusBar";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";

const BACKGROUND_COLOR = darkTheme.colors.header;
/** At 80% opacity, white text keeps its contrast over a white photo. */
const BAR_COLOR = `${BACKGROUND_COLOR}cc`;

interface ImmersiveScreenProps {
  title?: string;
  subtitle?: string;
  /** IconButtons with `color="onHeader"`. */
  actions?: ReactNode;
  footer?: ReactNode;
  hasBars?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A screen that is dark in both themes. Its bars overlay the content. */
export function ImmersiveScreen({
  title,
  subtitle,
  actions,
  footer,
  hasBars = true,
  onClose,
  children,
}: ImmersiveScreenProps) {
  const insets = useSafeAreaInsets();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  return (
    <View style={styles.screen}>
      <FocusedStatusBar contentColor="light" />
      {children}
      {hasBars && (
        <View style={[styles.bar, styles.header, { paddingTop: insets.top + spacing.xs }]}>
          <IconButton icon={X} label="Close" size={24} color="onHeader" onPress={onClose} />
          <View style={styles.titles}>
            {title !== undefined && (
              <Text {...textProps} role="heading" weight="semibold" color="onHeader">
                {title}
              </Text>
            )}
            {subtitle !== undefined && (
              <Text {...textProps} variant="secondary" color="onHeaderMuted">
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </View>
      )}
      {hasBars && footer && (
        <View style={[styles.bar, styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}>
          {footer}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden", backgroundColor: BACKGROUND_COLOR },
  bar: {
    position: "absolute",
    left: 0,
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: BAR_COLOR,
  },
  header: { top: 0, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  titles: { flex: 1, paddingHorizontal: spacing.xs },
  footer: {
    bottom: 0,
    justifyContent: "space-between",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
});
