import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyles } from "../theme/createStyles";
import { FieldError } from "./FieldError";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useIsLargeText } from "./useIsLargeText";

interface FieldRowProps {
  icon?: LucideIcon;
  label: string;
  /** The value as text. Screen readers announce it even when `children` draw the value. */
  value?: string | null;
  placeholder?: string;
  /** Drawn before `value`, such as an avatar. */
  valuePrefix?: ReactNode;
  /** Drawn instead of `value`, such as a Tag or a ColorPicker. */
  children?: ReactNode;
  error?: string;
  hasChevron?: boolean;
  /** Omit for a read-only row, or when `children` are controls. */
  onPress?: () => void;
  /** Shows a clear button while the row has a value. */
  onClear?: () => void;
}

export function FieldRow({
  icon,
  label,
  value,
  placeholder = "None",
  valuePrefix,
  children,
  error,
  hasChevron,
  onPress,
  onClear,
}: FieldRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isClearable = Boolean(value) && onClear !== undefined;
  const mainStyle = [
    styles.main,
    isLargeText && styles.wrapping,
    isClearable && styles.beforeClear,
  ];
  const content = (
    <>
      <View style={[styles.label, isLargeText && styles.wideLabel]}>
        {icon && <Icon icon={icon} color={error ? "danger" : "muted"} />}
        <Text color="secondary" style={styles.shrinkable}>
          {label}
        </Text>
      </View>
      <View style={[styles.value, isLargeText ? styles.wideValue : styles.fill]}>
        {valuePrefix}
        {children ?? (
          <Text
            color={value ? "text" : "muted"}
            align="right"
            // A wrapped value would be separated from its prefix by the row's width.
            numberOfLines={valuePrefix ? 1 : 2}
            style={styles.shrinkable}
          >
            {value || placeholder}
          </Text>
        )}
        {hasChevron && <Icon icon={ChevronRight} size={18} color="muted" />}
      </View>
    </>
  );

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        {onPress ? (
          <Touchable
            role="button"
            aria-label={`${label}: ${value || placeholder}`}
            feedback="highlight"
            onPress={() => onPress()}
            style={mainStyle}
          >
            {content}
          </Touchable>
        ) : (
          <View style={mainStyle}>{content}</View>
        )}
        {isClearable && (
          <IconButton icon={X} label={`Clear ${label}`} size={18} color="muted" onPress={onClear} />
        )}
      </View>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  field: { borderBottomWidth: 1, borderBottomColor: colors.fill },
  row: { flexDirection: "row", alignItems: "center" },
  main: {
    flex: 1,
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  beforeClear: { paddingRight: 0 },
  label: {
    maxWidth: "60%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
    paddingVertical: 2,
  },
  fill: { flex: 1 },
  // With large text, a value that does not fit beside its label takes the next line.
  wrapping: { flexWrap: "wrap", alignContent: "center", justifyContent: "flex-start", rowGap: 0 },
  wideLabel: { maxWidth: "100%" },
  wideValue: { flexGrow: 1, maxWidth: "100%", paddingVertical: spacing.sm },
  shrinkable: { flexShrink: 1 },
  error: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
}));
