import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { getTextErrorMessage } from '../i18n/textErrors';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { SheetHeader } from './SheetHeader';
import { Stack } from './Stack';
import { TextField } from './TextField';

interface TextPromptSheetProps {
  title: string;
  fieldLabel: string;
  initialText: string;
  maxLength: number;
  placeholder?: string;
  submitLabel?: string;
  renderTrailing?: (text: string) => ReactNode;
  /** True when `children` holds an edit that is not saved yet. */
  hasOtherChanges?: boolean;
  /** Receives valid, trimmed text. It closes the sheet if saving succeeds. */
  onSubmit: (text: string) => Promise<void>;
  /** Further controls, between the field and the submit button. */
  children?: ReactNode;
}

/** A sheet that edits one line of text. */
export function TextPromptSheet({
  title,
  fieldLabel,
  initialText,
  maxLength,
  placeholder,
  submitLabel,
  renderTrailing,
  hasOtherChanges = false,
  onSubmit,
  children,
}: TextPromptSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [status, setStatus] = useState<'editing' | 'saving' | 'submitted'>('editing');
  const errorMessage = getTextErrorMessage(text, maxLength);
  useDiscardGuard(text !== initialText || hasOtherChanges);

  const handleSubmit = async () => {
    if (status === 'saving') return;
    if (!errorMessage) {
      setStatus('saving');
      await onSubmit(text.trim());
    }
    setStatus('submitted');
  };

  return (
    <BottomSheet label={title} header={<SheetHeader title={title} />}>
      <Stack gap="lg" top="sm">
        <TextField
          label={fieldLabel}
          value={text}
          placeholder={placeholder}
          errorMessage={status === 'editing' ? undefined : errorMessage}
          trailing={renderTrailing?.(text)}
          autoFocus
          returnKeyType="done"
          onChangeText={setText}
          onSubmitEditing={() => void handleSubmit()}
        />
        {children}
        <Button
          label={submitLabel ?? t('common.save')}
          isBusy={status === 'saving'}
          onPress={() => void handleSubmit()}
        />
      </Stack>
    </BottomSheet>
  );
}
