import X from "lucide-react-native/icons/x";
import { useEffect, useRef } from "react";
import { View, type TextInput, type TextInputKeyPressEvent } from "react-native";

import { LIMITS } from "../../api/generated/limits";
import { getLengthError } from "../../lib/text";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { Checkbox } from "../../ui/Checkbox";
import { IconButton } from "../../ui/IconButton";
import { TextField } from "../../ui/TextField";
import { useLineHeight } from "../../ui/useLineHeight";
import type { Row } from "./checklistForm";

interface ItemRowProps {
  row: Row;
  label: string;
  placeholder: string;
  /** The active row takes the focus and shows its delete button. */
  isActive: boolean;
  onFocus: () => void;
  onBlur: () => void;
  onChangeText: (text: string) => void;
  onChangeDone: (done: boolean) => void;
  onSubmit: () => void;
  onDelete: () => void;
}

export function ItemRow({
  row: { text, done },
  label,
  placeholder,
  isActive,
  onFocus,
  onBlur,
  onChangeText,
  onChangeDone,
  onSubmit,
  onDelete,
}: ItemRowProps) {
  const styles = useStyles();
  const firstLineStyle = { height: useLineHeight("body") + 2 * spacing.md };
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (isActive) inputRef.current?.focus();
  }, [isActive]);

  function handleKeyPress(event: TextInputKeyPressEvent) {
    if (event.nativeEvent.key !== "Backspace" || text !== "") return;
    event.preventDefault();
    onDelete();
  }

  return (
    <View style={styles.row}>
      <Checkbox
        label={text || `${label}, empty`}
        isChecked={done}
        onChange={onChangeDone}
        style={firstLineStyle}
      />
      <TextField
        ref={inputRef}
        variant="plain"
        label={label}
        placeholder={placeholder}
        value={text}
        multiline
        submitBehavior="submit"
        returnKeyType="next"
        maxLength={LIMITS.checklistItemText}
        error={getLengthError(text, LIMITS.checklistItemText)}
        onFocus={onFocus}
        onBlur={onBlur}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onKeyPress={handleKeyPress}
        style={styles.field}
        inputStyle={done && styles.doneText}
      />
      {isActive && (
        <IconButton
          icon={X}
          label={`Delete ${text || label}`}
          size={18}
          color="muted"
          onPress={onDelete}
          style={firstLineStyle}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "flex-start" },
  field: { flex: 1 },
  doneText: { color: colors.muted, textDecorationLine: "line-through" },
}));
