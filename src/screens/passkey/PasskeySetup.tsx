import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PasskeyIntent } from '../../features/navigation/routes';
import { setPasskey } from '../../features/vault/passkeyThunks';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { PasskeyEntry } from './PasskeyEntry';

type SetupError = 'mismatch' | 'saveFailed';

interface PasskeySetupProps {
  intentType: PasskeyIntent['type'];
  onSaved: () => void;
}

/** Asks for a new passkey twice. */
export function PasskeySetup({ intentType, onSaved }: PasskeySetupProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [error, setError] = useState<SetupError | null>(null);

  const restartSetup = (reason: SetupError) => {
    haptics.playEffect('error');
    setError(reason);
    setFirstEntry(null);
  };

  const handleSubmit = async (passkey: string) => {
    setError(null);
    if (firstEntry === null) setFirstEntry(passkey);
    else if (passkey !== firstEntry) restartSetup('mismatch');
    else if (await dispatch(setPasskey(passkey))) onSaved();
    else restartSetup('saveFailed');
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
