import ContactRound from 'lucide-react-native/icons/contact-round';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { InlineMessage } from '../../components/InlineMessage';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stack } from '../../components/Stack';
import { selectIsGranted } from '../../features/permissions/permissionsSlice';
import { requestPermission } from '../../features/permissions/permissionsThunks';
import { CHAT_TEMPLATES, type ChatTemplate } from '../../features/shortcuts/chatTemplates';
import type { ShortcutFormValues } from '../../features/shortcuts/shortcutForm';
import { pickContact } from '../../features/shortcuts/shortcutsThunks';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';
import { FormField } from './FormField';

const CHAT_INPUTS = {
  whatsapp: { labelKey: 'internationalNumber', inputMode: 'tel' },
  telegram: { labelKey: 'userName', inputMode: 'email' },
  signal: { labelKey: 'internationalNumber', inputMode: 'tel' },
  sms: { labelKey: 'phoneNumber', inputMode: 'tel' },
  link: { labelKey: 'link', inputMode: 'url' },
} as const satisfies Record<ChatTemplate, object>;

/** The window width that fits every chat template in one row, at font scale 1. */
const TEMPLATE_ROW_WIDTH = 360;

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

function PickContactButton({ name }: { name: 'call' | 'chat' }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formState, getValues, setValue } = useFormContext<ShortcutFormValues>();
  const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  const handlePress = async () => {
    const contact = await dispatch(pickContact());
    if (!contact) return;
    setValue(name, contact.phoneNumber, options);
    if (getValues('label').trim() === '') setValue('label', contact.name, options);
  };

  return (
    <Button
      variant="secondary"
      icon={ContactRound}
      label={t('shortcuts.pickContact')}
      onPress={() => void handlePress()}
    />
  );
}

export function CallFields() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canCall = useAppSelector((state) => selectIsGranted(state, 'calls'));

  return (
    <Stack gap="md">
      <FormField name="call" label={t('shortcuts.fields.phoneNumber')} inputMode="tel" />
      <PickContactButton name="call" />
      {!canCall && (
        <Stack gap="xs">
          <InlineMessage tone="info" text={t('shortcuts.dialerFallback')} />
          <Button
            variant="link"
            label={t('permissions.calls.action')}
            onPress={() => void dispatch(requestPermission('calls'))}
          />
        </Stack>
      )}
    </Stack>
  );
}

export function ChatFields() {
  const { t } = useTranslation();
  const { clearErrors } = useFormContext<ShortcutFormValues>();
  const { field } = useController<ShortcutFormValues, 'chatTemplate'>({ name: 'chatTemplate' });
  const { labelKey, inputMode } = CHAT_INPUTS[field.value];
  const { contentWidth } = useScaledWindowSize();

  const handleTemplateChange = (template: ChatTemplate) => {
    field.onChange(template);
    clearErrors('chat');
  };

  return (
    <Stack gap="lg">
      <SegmentedControl
        label={t('shortcuts.fields.chatApp')}
        segments={CHAT_TEMPLATES.map((value) => ({
          value,
          label: t(`shortcuts.templates.${value}`),
        }))}
        value={field.value}
        maxColumnCount={contentWidth < TEMPLATE_ROW_WIDTH ? 3 : undefined}
        onChange={handleTemplateChange}
      />
      <FormField
        name="chat"
        label={t(`shortcuts.fields.${labelKey}`)}
        inputMode={inputMode}
        {...VERBATIM_INPUT}
      />
      {field.value !== 'link' && <PickContactButton name="chat" />}
    </Stack>
  );
}

export function WebFields() {
  const { t } = useTranslation();
  return (
    <FormField
      name="web"
      label={t('shortcuts.fields.webAddress')}
      placeholder="https://"
      inputMode="url"
      {...VERBATIM_INPUT}
    />
  );
}
