import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { unlockWithBiometrics } from '../../features/vault/biometricThunks';
import { ATTEMPTS_BEFORE_LOCKOUT, getLockoutRemainingMs } from '../../features/vault/lockout';
import { checkPasskey, type PasskeyCheck } from '../../features/vault/passkeyThunks';
import { selectBiometricsAllowed, selectFailureRecord } from '../../features/vault/vaultSlice';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useCountdown } from '../../hooks/useCountdown';
import { useServices } from '../../hooks/useServices';
import { formatCountdown } from '../../utils/dateTime';
import { PasskeyEntry } from './PasskeyEntry';

function LockoutMessage({ remainingSec }: { remainingSec: number }) {
  return (
    <Trans
      i18nKey="vault.unlock.retryIn"
      values={{ time: formatCountdown(remainingSec) }}
      components={{ time: <AppText weight="Medium" maxScale={1.3} /> }}
    />
  );
}

export function PasskeyUnlock({ onUnlocked }: { onUnlocked: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openRoute = useOpenRoute();
  const { clock, haptics, launcherWindow } = useServices();
  const failures = useAppSelector(selectFailureRecord);
  const biometricsAllowed = useAppSelector(selectBiometricsAllowed);
  const [lastCheck, setLastCheck] = useState<PasskeyCheck | null>(null);
  const lockoutSec = useCountdown(
    useCallback(() => getLockoutRemainingMs(failures, clock.getMonotonicTime()), [clock, failures]),
  );
  const isLockedOut = lockoutSec > 0;

  const handleSubmit = async (passkey: string) => {
    const check = await dispatch(checkPasskey(passkey));
    setLastCheck(check);
    if (check !== 'correct') haptics.playEffect('error');
    // If the screen went off during the check, the vault must not be open when it comes back on.
    else if (launcherWindow.isForeground()) onUnlocked();
  };

  const promptForBiometrics = async () => {
    if (await dispatch(unlockWithBiometrics())) onUnlocked();
  };

  const handleMount = useEffectEvent(() => {
    if (biometricsAllowed) void promptForBiometrics();
  });
  useEffect(() => handleMount(), []);

  const remainingAttemptCount = ATTEMPTS_BEFORE_LOCKOUT - failures.failedAttempts;
  const getErrorMessage = () => {
    if (lastCheck === 'failed') return t('vault.unlock.failed');
    if (lastCheck === 'incorrect' && remainingAttemptCount > 0)
      return t('vault.unlock.incorrect', { count: remainingAttemptCount });
    return null;
  };
  const errorMessage = getErrorMessage();

  return (
    <PasskeyEntry
      title={isLockedOut ? t('vault.unlock.lockedOutTitle') : t('vault.unlock.title')}
      message={
        isLockedOut ? (
          <LockoutMessage remainingSec={lockoutSec} />
        ) : (
          (errorMessage ?? t('vault.unlock.hint'))
        )
      }
      isError={!isLockedOut && errorMessage !== null}
      isLockedOut={isLockedOut}
      onSubmit={handleSubmit}
      actions={
        <>
          {biometricsAllowed && !isLockedOut && (
            <Button
              variant="link"
              icon={FingerprintPattern}
              label={t('vault.biometrics.use')}
              onPress={() => void promptForBiometrics()}
            />
          )}
          <Button
            variant="link"
            label={t('vault.reset.forgot')}
            onPress={() => openRoute({ name: 'resetVault' })}
          />
        </>
      }
    />
  );
}
