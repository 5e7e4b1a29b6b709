import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from './text-field';

export interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Replaces the schema's technical message. An error set with `type: 'server'` keeps its own. */
  errorText?: string;
}

/** A `TextField` bound to a string value of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  errorText,
  error,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState: { error: fieldError },
  } = useController({ control, name });
  const fieldMessage =
    fieldError?.type === 'server' ? fieldError.message : (errorText ?? fieldError?.message);

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value ?? ''}
      error={fieldError ? fieldMessage : error}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
    />
  );
}
