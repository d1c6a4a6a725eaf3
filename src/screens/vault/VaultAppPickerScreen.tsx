import { useTranslation } from 'react-i18next';

import { AppPicker } from '../../features/apps/AppPicker';
import { hidePackage, unhidePackage } from '../../features/vault/hiddenKeysThunks';
import { selectAllAvailableApps } from '../../features/vault/vaultSelectors';
import { selectIsPackageHidden } from '../../features/vault/vaultSlice';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';

export function VaultAppPickerScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const apps = useAppSelector(selectAllAvailableApps);
  const isPackageHidden = useAppSelector(selectIsPackageHidden);

  return (
    <AppPicker
      title={t('vault.hideApps')}
      apps={apps}
      isChecked={isPackageHidden}
      onChange={(app, isChecked) =>
        void dispatch(isChecked ? hidePackage(app) : unhidePackage(app))
      }
    />
  );
}
