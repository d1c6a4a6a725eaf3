import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { checkBiometry, setBiometricsAllowed } from '../../features/vault/biometricThunks';
import {
  selectBiometricsAllowed,
  selectIsBiometryAvailable,
} from '../../features/vault/vaultSlice';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';

export function VaultSecurity() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openRoute = useOpenRoute();
  const isAllowed = useAppSelector(selectBiometricsAllowed);
  const isAvailable = useAppSelector(selectIsBiometryAvailable);

  useEffect(() => void dispatch(checkBiometry()), [dispatch]);

  return (
    <>
      <SectionHeader title={t('vault.security')} />
      <Card>
        <ListRow
          icon={KeyRound}
          title={t('vault.changePasskey')}
          hasChevron
          onPress={() => openRoute({ name: 'passkey', intent: { type: 'changePasskey' } })}
        />
        <SwitchRow
          icon={FingerprintPattern}
          title={t('vault.biometrics.title')}
          subtitle={isAvailable ? t('vault.biometrics.hint') : t('vault.biometrics.unavailable')}
          disabled={!isAvailable && !isAllowed}
          isOn={isAllowed}
          onChange={(isOn) => void dispatch(setBiometricsAllowed(isOn))}
        />
      </Card>
    </>
  );
}
