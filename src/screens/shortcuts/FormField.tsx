import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';

import { TextField } from '../../components/TextField';
import type { ShortcutType } from '../../features/shortcuts/shortcut';
import type { ShortcutFormValues } from '../../features/shortcuts/shortcutForm';

type TextFieldName = 'label' | ShortcutType;

interface FormFieldProps extends ComponentProps<typeof TextField> {
  name: TextFieldName;
}

/** A text field of the enclosing shortcut form. */
export function FormField({ name, ...fieldProps }: FormFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<ShortcutFormValues, TextFieldName>({ name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      errorMessage={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
