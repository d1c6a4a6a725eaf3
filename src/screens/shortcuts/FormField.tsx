import { use, useEffect, useRef, type ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import { View, type TextInput } from 'react-native';

import { TextField } from '../../components/TextField';
import type { ShortcutType } from '../../features/shortcuts/shortcut';
import type { ShortcutFormValues } from '../../features/shortcuts/shortcutForm';
import { selectKeyboardHeight } from '../../features/system/systemSlice';
import { useAppSelector } from '../../hooks/useAppStore';
import { ScrollToFieldContext } from './FormScrollView';

type TextFieldName = 'label' | ShortcutType;

interface FormFieldProps extends ComponentProps<typeof TextField> {
  name: TextFieldName;
}

/** A text field of the enclosing shortcut form. */
export function FormField({ name, ...fieldProps }: FormFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
    formState: { submitCount },
  } = useController<ShortcutFormValues, TextFieldName>({ name });
  const errorMessage = fieldState.error?.message;
  const scrollToField = use(ScrollToFieldContext);
  const keyboardHeight = useAppSelector(selectKeyboardHeight);
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  // A submit focuses the first invalid input. The system reveals that input, but not its message.
  useEffect(() => {
    if (errorMessage && inputRef.current?.isFocused() && containerRef.current) {
      scrollToField?.(containerRef.current);
    }
  }, [errorMessage, keyboardHeight, scrollToField, submitCount]);

  return (
    <View ref={containerRef} collapsable={false}>
      <TextField
        {...fieldProps}
        ref={(input) => {
          inputRef.current = input;
          ref(input);
        }}
        value={value}
        errorMessage={errorMessage}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </View>
  );
}
