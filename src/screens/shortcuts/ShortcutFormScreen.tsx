import { zodResolver } from '@hookform/resolvers/zod';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stack } from '../../components/Stack';
import { CodeBadge } from '../../features/library/CodeBadge';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { SHORTCUT_TYPES } from '../../features/shortcuts/shortcut';
import { getFormValues, shortcutFormSchema } from '../../features/shortcuts/shortcutForm';
import { SHORTCUT_ICONS } from '../../features/shortcuts/shortcutIcons';
import { selectShortcut } from '../../features/shortcuts/shortcutsSelectors';
import { saveShortcut } from '../../features/shortcuts/shortcutsThunks';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLayer } from '../../hooks/useLayer';
import { FormField } from './FormField';
import { FormScrollView } from './FormScrollView';
import { CallFields, ChatFields, WebFields } from './TargetFields';

/** `shortcutId` is null for a new shortcut. */
export function ShortcutFormScreen({ shortcutId }: { shortcutId: string | null }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openRoute = useOpenRoute();
  const { close } = useLayer();
  const shortcut = useAppSelector((state) => selectShortcut(state, shortcutId));

  const form = useForm({
    resolver: zodResolver(shortcutFormSchema),
    defaultValues: getFormValues(shortcut),
  });
  const { field: typeField } = useController({ control: form.control, name: 'type' });
  const label = useWatch({ control: form.control, name: 'label' });
  const { dirtyFields, isSubmitting } = form.formState;
  useDiscardGuard(
    Boolean(dirtyFields.label || dirtyFields.call || dirtyFields.chat || dirtyFields.web),
  );

  const handleSave = form.handleSubmit(async (fields) => {
    const result = await dispatch(saveShortcut(shortcutId, fields));
    if (result === 'saved') close();
    if (result === 'noHandler') {
      form.setError('chat', { message: t('shortcuts.errors.noHandler') }, { shouldFocus: true });
    }
  });

  return (
    <Screen
      headerAction={
        shortcutId !== null && (
          <IconButton
            icon={Trash2}
            label={t('shortcuts.delete')}
            onPress={() => openRoute({ name: 'deleteItem', itemId: shortcutId })}
          />
        )
      }
      footer={
        <Button
          label={t('shortcuts.save')}
          isBusy={isSubmitting}
          onPress={() => void handleSave()}
        />
      }
    >
      <FormScrollView title={shortcutId ? t('shortcuts.edit') : t('shortcuts.new')}>
        <FormProvider {...form}>
          <Stack gap="xl" top="xs">
            <SegmentedControl
              label={t('shortcuts.fields.type')}
              segments={SHORTCUT_TYPES.map((value) => ({
                value,
                label: t(`shortcuts.types.${value}`),
                icon: SHORTCUT_ICONS[value],
              }))}
              value={typeField.value}
              onChange={typeField.onChange}
            />
            <FormField
              name="label"
              label={t('shortcuts.fields.label')}
              trailing={<CodeBadge label={label} />}
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus(typeField.value)}
            />
            {typeField.value === 'call' && <CallFields />}
            {typeField.value === 'chat' && <ChatFields />}
            {typeField.value === 'web' && <WebFields />}
          </Stack>
        </FormProvider>
      </FormScrollView>
    </Screen>
  );
}
