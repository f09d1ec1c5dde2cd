import type { ParseKeys } from 'i18next';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Interpolation values for the error message, such as `{ max: 80 }`. */
  errorValues?: Record<string, string | number>;
}

/** A TextField bound to react-hook-form. The schema's error messages are i18n keys. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  errorValues,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const errorKey = fieldState.error?.message;

  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={errorKey && t(errorKey as ParseKeys, { replace: errorValues, defaultValue: errorKey })}
    />
  );
}
