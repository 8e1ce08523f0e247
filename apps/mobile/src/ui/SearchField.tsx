import CircleX from "lucide-react-native/icons/circle-x";
import Search from "lucide-react-native/icons/search";
import type { Ref } from "react";
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from "react-native";

import { createStyles } from "../theme/createStyles";
import { useTheme } from "../theme/ThemeProvider";
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE } from "../theme/tokens";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface SearchFieldProps extends Omit<TextInputProps, "style"> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function SearchField({ placeholder = "Search", style, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <View style={[styles.field, style]}>
      <Icon icon={Search} size={18} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon={CircleX}
          label="Clear search"
          size={18}
          color="muted"
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing, typography }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: typography.row.fontSize,
    color: colors.text,
  },
}));
