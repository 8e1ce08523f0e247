import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles } from "../theme/createStyles";
import { useTheme } from "../theme/ThemeProvider";
import { COMPACT_FONT_SCALE } from "../theme/tokens";
import { FocusedStatusBar } from "./FocusedStatusBar";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Drawn after the title and subtitle, or instead of them: a search field, a status menu. */
  children?: ReactNode;
  /** IconButtons or a plain Button. */
  actions?: ReactNode;
  /** Replaces going back in the navigator. */
  onBack?: () => void;
  hasDivider?: boolean;
}

export function ScreenHeader({
  title,
  subtitle,
  children,
  actions,
  onBack,
  hasDivider = true,
}: ScreenHeaderProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[{ paddingTop: top }, hasDivider && styles.divider]}>
      <FocusedStatusBar contentColor={scheme === "dark" ? "light" : "dark"} />
      <View style={[styles.bar, !actions && styles.withoutActions]}>
        <IconButton
          icon={ChevronLeft}
          label="Back"
          size={26}
          onPress={onBack ?? (() => navigation.goBack())}
        />
        <View style={styles.titles}>
          {title !== undefined && (
            <Text
              role="heading"
              variant="header"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {title}
            </Text>
          )}
          {subtitle !== undefined && (
            <Text
              variant="secondary"
              color="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {actions}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  bar: { minHeight: 52, flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  withoutActions: { paddingRight: spacing.gutter },
  titles: { flex: 1, paddingVertical: spacing.xs },
}));
