import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/ScreenContent';
import { Stack } from '../../components/Stack';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';

export function UnreadableVault({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  return (
    <ScreenScrollView>
      <EmptyState
        icon={ShieldAlert}
        tone="danger"
        title={t('vault.unreadable.title')}
        message={t('vault.unreadable.message')}
      />
      <Stack>
        <Button label={t('common.retry')} onPress={onRetry} />
        <Button
          variant="secondary"
          label={t('vault.reset.confirm')}
          onPress={() => openRoute({ name: 'resetVault' })}
        />
      </Stack>
    </ScreenScrollView>
  );
}
