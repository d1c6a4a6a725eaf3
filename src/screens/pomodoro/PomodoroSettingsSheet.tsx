import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { InlineMessage } from '../../components/InlineMessage';
import { SheetHeader } from '../../components/SheetHeader';
import { Stack } from '../../components/Stack';
import {
  MAX_PHASE_MINUTES,
  MAX_ROUNDS,
  pomodoroSettingsSchema,
  type PomodoroSettings,
} from '../../features/pomodoro/pomodoroSchemas';
import { selectPomodoroSettings } from '../../features/pomodoro/pomodoroSlice';
import { changeTimerSettings } from '../../features/pomodoro/pomodoroThunks';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLayer } from '../../hooks/useLayer';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { NumberStepper } from './NumberStepper';

const FIELDS = [
  { name: 'focusMin', maximum: MAX_PHASE_MINUTES, hintKey: 'minutes' },
  { name: 'shortBreakMin', maximum: MAX_PHASE_MINUTES, hintKey: 'minutes' },
  { name: 'longBreakMin', maximum: MAX_PHASE_MINUTES, hintKey: 'minutes' },
  { name: 'rounds', maximum: MAX_ROUNDS, hintKey: 'roundsHint' },
] as const;

export function PomodoroSettingsSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { close } = useLayer();
  const { isCompact } = useWindowLayout();
  const settings = useAppSelector(selectPomodoroSettings);
  const [editedTexts, setEditedTexts] = useState<Partial<Record<keyof PomodoroSettings, string>>>(
    {},
  );
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const getText = (name: keyof PomodoroSettings) => editedTexts[name] ?? String(settings[name]);
  const { data, error } = pomodoroSettingsSchema.safeParse(
    Object.fromEntries(FIELDS.map(({ name }) => [name, Number(getText(name))])),
  );
  const isInvalid = (name: string) =>
    wasSubmitted && error?.issues.some(({ path }) => path[0] === name);
  useDiscardGuard(FIELDS.some(({ name }) => getText(name) !== String(settings[name])));

  const handleSave = () => {
    if (!data) return setWasSubmitted(true);
    dispatch(changeTimerSettings(data));
    close();
  };
  const hint = t('pomodoro.settings.hint');
  const saveButton = (
    <Button
      variant={isCompact ? 'link' : 'primary'}
      label={t('common.save')}
      onPress={handleSave}
    />
  );

  return (
    <BottomSheet
      label={t('pomodoro.settings.title')}
      header={
        <SheetHeader
          title={t('pomodoro.settings.title')}
          subtitle={!isCompact && hint}
          // In a short window, a button below the fields would be scrolled out of view.
          trailing={isCompact && saveButton}
        />
      }
    >
      <Stack gap="md" top="sm">
        {FIELDS.map(({ name, maximum, hintKey }) => (
          <NumberStepper
            key={name}
            label={t(`pomodoro.settings.${name}`)}
            hint={t(`pomodoro.settings.${hintKey}`)}
            text={getText(name)}
            maximum={maximum}
            errorMessage={
              isInvalid(name) ? t('pomodoro.settings.outOfRange', { maximum }) : undefined
            }
            onChange={(text) => setEditedTexts({ ...editedTexts, [name]: text })}
          />
        ))}
      </Stack>
      {isCompact ? <InlineMessage tone="info" text={hint} /> : <Stack top="xl">{saveButton}</Stack>}
    </BottomSheet>
  );
}
