import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";

import { getLengthError } from "../lib/text";
import { TextField, type TextFieldProps } from "./TextField";

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  "value" | "error" | "onChangeText" | "ref"
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Makes the field required: the error shown when it is blank. */
  requiredMessage?: string;
  /** A further rule. Returns the error, or undefined for valid text. */
  validate?: (text: string) => string | undefined;
}

/** A TextField bound to react-hook-form that enforces `requiredMessage` and `maxLength`. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  requiredMessage,
  validate,
  ...fieldProps
}: FormTextFieldProps<Values>) {
  function validateText(text: string): string | undefined {
    if (requiredMessage && text.trim() === "") return requiredMessage;
    return getLengthError(text, fieldProps.maxLength ?? Infinity) ?? validate?.(text);
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: validateText } });

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={(event) => {
        onBlur();
        fieldProps.onBlur?.(event);
      }}
      error={fieldState.error?.message}
    />
  );
}
