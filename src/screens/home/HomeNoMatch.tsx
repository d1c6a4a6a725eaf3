import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { selectScanStatus } from '../../features/apps/appsSelectors';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { NoMatch } from '../../features/search/NoMatch';
import { VAULT_CODE } from '../../features/search/searchSelectors';
import { selectIsHiddenSetLost } from '../../features/vault/vaultSlice';
import { useAppSelector } from '../../hooks/useAppStore';

export function HomeNoMatch({ digits }: { digits: string }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const isHiddenSetLost = useAppSelector(selectIsHiddenSetLost);
  const isScanning = useAppSelector(selectScanStatus) === 'pending';

  if (digits === VAULT_CODE) return <NoMatch digits={digits} hint={t('home.vaultHint')} />;
  if (isHiddenSetLost) return <NoMatch digits={digits} hint={t('vault.lostSet.searchHint')} />;
  if (isScanning) return <NoMatch digits={digits} hint={t('home.scanning')} />;

  // The Menu key is OK while there is input, so a forgotten name needs another way to the list.
  const allAppsLink = (
    <Button
      variant="link"
      label={t('home.showAllApps')}
      onPress={() => openRoute({ name: 'allApps' })}
    />
  );
  return <NoMatch digits={digits} hint={t('home.noMatchHint')} action={allAppsLink} />;
}
