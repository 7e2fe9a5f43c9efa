import type { ReactNode } from 'react';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Translates the schema's message, for a schema that reports codes. */
  formatError?: (message: string | undefined) => string | null;
}

/** A `TextField` bound to a React Hook Form field. */
export function FormField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactNode {
  const { control, name, formatError, ...fieldProps } = props;
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          onBlur={field.onBlur}
          onChangeText={(text) => {
            field.onChange(text);
            fieldProps.onChangeText?.(text);
          }}
          error={formatError ? formatError(fieldState.error?.message) : fieldState.error?.message}
        />
      )}
    />
  );
}

/** A `FormField` with the decimal keypad. */
export function NumberField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactNode {
  return <FormField inputMode="decimal" selectTextOnFocus maxLength={10} {...props} />;
}
