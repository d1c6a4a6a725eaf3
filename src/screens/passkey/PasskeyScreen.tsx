import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { PasskeyIntent } from '../../features/navigation/routes';
import { loadPasskeyState } from '../../features/vault/vaultConfigThunks';
import type { PasskeyState } from '../../features/vault/vaultSlice';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLayer } from '../../hooks/useLayer';
import { useServices } from '../../hooks/useServices';
import { subscribeToResult } from '../../utils/subscribeToResult';
import { completeIntent } from './completeIntent';
import { PasskeySetup } from './PasskeySetup';
import { PasskeyUnlock } from './PasskeyUnlock';
import { UnreadableVault } from './UnreadableVault';

/** Asks for the passkey, or for a new one, and then carries out `intent`. */
export function PasskeyScreen({ intent }: { intent: PasskeyIntent }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { launcherWindow } = useServices();
  const { isVisible } = useLayer();
  // Read afresh and then held, so that saving a new passkey does not turn this into the unlock screen.
  const [status, setStatus] = useState<PasskeyState['status']>('loading');
  const handleAuthorized = () => void dispatch(completeIntent(intent));

  const handleSaved = () => {
    // Hiding needs no user present. Any other intent waits for the new passkey to be entered.
    if (intent.type === 'hideApp' || launcherWindow.isForeground()) handleAuthorized();
    else setStatus('loading');
  };

  // Secure storage is unreadable while the phone is locked, so only a read in the foreground counts.
  useEffect(() => {
    if (status !== 'loading' || !isVisible) return undefined;
    return subscribeToResult(dispatch(loadPasskeyState()), (state) => setStatus(state.status));
  }, [dispatch, isVisible, status]);

  const isChanging = intent.type === 'changePasskey';
  return (
    <Screen closeIcon={X}>
      {status === 'loading' && <LoadingState message={t('vault.loading')} />}
      {status === 'unreadable' && <UnreadableVault onRetry={() => setStatus('loading')} />}
      {status === 'set' && !isChanging && <PasskeyUnlock onUnlocked={handleAuthorized} />}
      {(status === 'unset' || (status === 'set' && isChanging)) && (
        <PasskeySetup intentType={intent.type} onSaved={handleSaved} />
      )}
    </Screen>
  );
}
