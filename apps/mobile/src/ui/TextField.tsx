import Pencil from "lucide-react-native/icons/pencil";
import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from "react-native";

import { countCodePoints, formatNumber } from "../lib/text";
import { createStyles } from "../theme/createStyles";
import { useTheme } from "../theme/ThemeProvider";
import { FieldError } from "./FieldError";
import { IconButton } from "./IconButton";
import { Text, type TextProps } from "./Text";

/** The counter appears once the text reaches this fraction of `maxLength`. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends Omit<TextInputProps, "style" | "value" | "maxLength"> {
  /** Drawn above an outlined field; the accessible name of every variant. */
  label: string;
  value: string;
  /** "title" and "plain" have no border and no visible label. */
  variant?: "outlined" | "title" | "plain";
  /** In code points. Longer text is counted, never truncated; form validation rejects it. */
  maxLength?: number;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  inputStyle?: TextInputProps["style"];
  /** Its result, unless null, replaces the input until the user starts to edit. */
  renderPreview?: (value: string, textProps: TextProps) => ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  value,
  variant = "outlined",
  maxLength,
  hint,
  error,
  style,
  inputStyle,
  renderPreview,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isOutlined = variant === "outlined";
  const length = countCodePoints(value.trim());
  const hasCounter = maxLength !== undefined && length >= maxLength * COUNTER_THRESHOLD;
  const startEditing = inputProps.readOnly ? undefined : () => setIsFocused(true);
  const preview =
    !isFocused &&
    !error &&
    renderPreview?.(value, {
      selectable: inputProps.readOnly,
      suppressHighlighting: true,
      onPress: startEditing,
      style: [styles.previewText, styles[variant], inputStyle],
    });

  return (
    <View style={[styles.field, style]}>
      {isOutlined && (
        <Text aria-hidden variant="secondary" weight="semibold" color="secondary">
          {label}
        </Text>
      )}
      {preview ? (
        <View style={styles.preview}>
          {preview}
          {startEditing && (
            <IconButton
              icon={Pencil}
              label={`Edit ${label.toLowerCase()}`}
              size={18}
              color="muted"
              onPress={startEditing}
              style={styles.editButton}
            />
          )}
        </View>
      ) : (
        <TextInput
          // The input replaces the preview when editing starts.
          autoFocus={isFocused}
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholder={isOutlined ? undefined : label}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          // A title wraps, but Return ends editing instead of adding a line.
          {...(variant === "title" && {
            multiline: true,
            submitBehavior: "blurAndSubmit",
            returnKeyType: "done",
          })}
          {...inputProps}
          value={value}
          onChangeText={(text) =>
            onChangeText?.(variant === "title" ? text.replace(/[\r\n]+/g, " ") : text)
          }
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            styles[variant],
            isOutlined && inputProps.multiline && styles.multiline,
            isFocused && styles.focused,
            Boolean(error) && styles.invalid,
            inputStyle,
          ]}
        />
      )}
      {Boolean(error || hint || hasCounter) && (
        <View style={[styles.footer, !isOutlined && styles.borderlessFooter]}>
          <View style={styles.message}>
            <FieldError message={error} />
            {!error && hint !== undefined && (
              <Text variant="secondary" color="muted">
                {hint}
              </Text>
            )}
          </View>
          {hasCounter && (
            <Text variant="secondary" color={length > maxLength ? "danger" : "muted"}>
              {`${formatNumber(length)}/${formatNumber(maxLength)}`}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing, typography }) => ({
  field: { gap: 6 },
  input: { color: colors.text },
  outlined: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    fontSize: typography.row.fontSize,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.input,
  },
  title: { ...typography.title, minHeight: 44, paddingHorizontal: 0, paddingVertical: spacing.sm },
  plain: {
    ...typography.body,
    minHeight: 44,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  preview: { flexDirection: "row", alignItems: "flex-start" },
  previewText: { flex: 1 },
  // Aligns the icon, not its touch target, with the edge of the field.
  editButton: { marginRight: -spacing.md },
  multiline: { minHeight: 96, textAlignVertical: "top" },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  footer: { flexDirection: "row", gap: spacing.md },
  // Offsets the input's padding, so that the message is adjacent to its field.
  borderlessFooter: { marginTop: -spacing.md, marginBottom: spacing.md },
  message: { flex: 1 },
}));
