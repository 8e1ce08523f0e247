import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { getLengthError } from "../../lib/text";
import { spacing } from "../../theme/tokens";
import { Button } from "../Button";
import { Text } from "../Text";
import { TextField, type TextFieldProps } from "../TextField";
import { presentOverlay } from "./overlayStore";
import { SheetBody } from "./SheetBody";
import { showToast } from "./showToast";

export interface PromptOptions {
  title: string;
  message?: string;
  label: string;
  initialValue?: string;
  maxLength?: number;
  confirmLabel?: string;
  /** Accepts blank text. */
  isOptional?: boolean;
  inputProps?: Pick<
    TextFieldProps,
    "placeholder" | "hint" | "autoCapitalize" | "autoCorrect" | "keyboardType" | "multiline"
  >;
  /**
   * Receives the trimmed text. The sheet stays open if it throws, with the error's message, or if
   * it calls `keepEditing`, with that text.
   */
  onSubmit?: (text: string, keepEditing: (text: string) => void) => unknown;
}

function TextPrompt({
  title,
  message,
  label,
  initialValue = "",
  maxLength,
  confirmLabel = "Save",
  isOptional = false,
  inputProps,
  onSubmit,
  close,
}: PromptOptions & { close: (text?: string) => void }) {
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isMountedRef = useRef(false);
  const trimmedText = text.trim();
  const isMissing = !isOptional && trimmedText === "";

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function submitText() {
    if (isMissing || isSubmitting) return;
    const lengthError = getLengthError(trimmedText, maxLength ?? Infinity);
    setError(lengthError);
    if (lengthError) return;

    setIsSubmitting(true);
    try {
      let nextText: string | undefined;
      await onSubmit?.(trimmedText, (editedText) => (nextText = editedText));
      if (nextText === undefined) return close(trimmedText);
      setText(nextText);
      setIsSubmitting(false);
    } catch (failure) {
      const failureMessage =
        failure instanceof Error ? failure.message : "That didn't work. Try again.";
      setError(failureMessage);
      setIsSubmitting(false);
      // The user may have dismissed the sheet while the request was in flight.
      if (!isMountedRef.current) showToast({ message: failureMessage, tone: "danger" });
    }
  }

  return (
    <SheetBody title={title} isPadded>
      {message !== undefined && <Text color="secondary">{message}</Text>}
      <TextField
        {...inputProps}
        autoFocus
        label={label}
        value={text}
        maxLength={maxLength}
        error={error}
        readOnly={isSubmitting}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={inputProps?.multiline ? undefined : () => void submitText()}
      />
      <View style={styles.buttons}>
        <Button label="Cancel" variant="secondary" onPress={close} style={styles.button} />
        <Button
          label={confirmLabel}
          isLoading={isSubmitting}
          isDisabled={isMissing}
          onPress={() => void submitText()}
          style={styles.button}
        />
      </View>
    </SheetBody>
  );
}

/** Resolves with the submitted text, or undefined if dismissed. */
export function promptText(options: PromptOptions): Promise<string | undefined> {
  return presentOverlay<string>({ label: options.title }, (close) => (
    <TextPrompt {...options} close={close} />
  ));
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: spacing.sm },
  button: { flex: 1 },
});
