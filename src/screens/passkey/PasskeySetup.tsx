import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PasskeyIntent } from '../../features/navigation/routes';
import { setPasskey } from '../../features/vault/passkeyThunks';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { PasskeyEntry } from './PasskeyEntry';

interface PasskeySetupProps {
  intentType: PasskeyIntent['type'];
  onSaved: () => void;
}

/** Asks for a new passkey twice. */
export function PasskeySetup({ intentType, onSaved }: PasskeySetupProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics, launcherWindow } = useServices();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [error, setError] = useState<'mismatch' | 'saveFailed' | null>(null);

  const startAgain = (reason: typeof error) => {
    if (reason) haptics.playEffect('error');
    setError(reason);
    setFirstEntry(null);
  };

  const handleSubmit = async (passkey: string) => {
    setError(null);
    if (firstEntry === null) setFirstEntry(passkey);
    else if (passkey !== firstEntry) startAgain('mismatch');
    else if (!(await dispatch(setPasskey(passkey)))) startAgain('saveFailed');
    else if (launcherWindow.isForeground()) onSaved();
    else startAgain(null);
  };

  const hint = t(intentType === 'applyBackup' ? 'vault.setup.restoreHint' : 'vault.setup.hint');
  const firstTitle = t(
    intentType === 'changePasskey' ? 'vault.setup.changeTitle' : 'vault.setup.title',
  );
  const firstMessage = error ? t(`vault.setup.${error}`) : hint;

  return (
    <PasskeyEntry
      title={firstEntry === null ? firstTitle : t('vault.setup.repeatTitle')}
      message={firstEntry === null ? firstMessage : t('vault.setup.repeatHint')}
      isError={error !== null}
      onSubmit={handleSubmit}
    />
  );
}
