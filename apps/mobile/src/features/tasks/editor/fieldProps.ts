import { useController, type Control } from "react-hook-form";

import type { TaskFormValues } from "./taskForm";

export interface TaskFieldProps {
  sessionId: string;
  control: Control<TaskFormValues>;
  isDisabled: boolean;
}

/** The `value`, `onChange` and `error` props of the control that edits the field `name`. */
export function useFieldProps<Name extends keyof TaskFormValues>(
  control: Control<TaskFormValues>,
  name: Name,
) {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    onChange: (value: TaskFormValues[Name]) => field.onChange(value),
    error: fieldState.error?.message,
  };
}
