import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyles } from "../theme/createStyles";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";
import { useIsLargeText } from "./useIsLargeText";
import { useIsNarrow } from "./useIsNarrow";

interface ListRowProps extends Pick<
  TouchableProps,
  "role" | "aria-checked" | "accessibilityLabel"
> {
  /** A string, or nested Text elements. */
  title: ReactNode;
  subtitle?: ReactNode;
  /** Maximum lines of the title and of the subtitle; 0 is unlimited. Large text doubles it. */
  lineCount?: number;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  /**
   * A tag, a label or, in a row without `onPress`, a button. It follows the texts, or is under them
   * with large text, and on a narrow phone that also shows `trailingControl`.
   */
  accessory?: ReactNode;
  /** Controls beside the pressable area, so that screen readers reach them separately. */
  trailingControl?: ReactNode;
  /** Content under the subtitle. */
  children?: ReactNode;
  hasChevron?: boolean;
  hasDivider?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  lineCount = 2,
  icon,
  leading,
  trailing,
  accessory,
  trailingControl,
  children,
  hasChevron,
  hasDivider,
  isDestructive,
  isDisabled,
  onPress,
  onLongPress,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const isStacked = isLargeText || (isNarrow && Boolean(trailingControl));
  const maxLineCount = isLargeText ? lineCount * 2 : lineCount;
  const mainStyle = [
    styles.main,
    Boolean(trailingControl) && styles.beforeControl,
    isDisabled && !subtitle && styles.disabled,
  ];
  // A subtitle can say why the row is disabled, so it keeps its contrast and only the title fades.
  const titleStyle = isDisabled && Boolean(subtitle) && styles.disabled;
  const content = (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? "danger" : "secondary"} />}
      {leading}
      <View style={styles.texts}>
        <Text
          variant="row"
          weight={subtitle ? "medium" : "regular"}
          color={isDestructive ? "danger" : "text"}
          numberOfLines={maxLineCount}
          style={titleStyle}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="muted" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        )}
        {children}
        {accessory && isStacked && <View style={styles.stackedAccessory}>{accessory}</View>}
      </View>
      {accessory && !isStacked && <View>{accessory}</View>}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="muted" />}
    </>
  );

  return (
    <View style={[styles.row, hasDivider && styles.divider]}>
      {onPress || onLongPress ? (
        <Touchable
          {...accessibilityProps}
          feedback="highlight"
          disabled={isDisabled}
          onPress={onPress && (() => onPress())}
          onLongPress={onLongPress}
          style={mainStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {trailingControl && <View style={styles.trailingControl}>{trailingControl}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: "row", alignItems: "center" },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.fill },
  main: {
    flex: 1,
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  beforeControl: { paddingRight: spacing.sm },
  trailingControl: { flexDirection: "row", alignItems: "center", paddingRight: spacing.md },
  texts: { flex: 1, gap: 1 },
  stackedAccessory: { alignItems: "flex-start", paddingTop: spacing.xs },
  disabled: { opacity: 0.5 },
}));
