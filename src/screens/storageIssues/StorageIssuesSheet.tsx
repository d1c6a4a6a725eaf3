import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { SheetHeader } from '../../components/SheetHeader';
import { Stack } from '../../components/Stack';
import { routeReplaced } from '../../features/navigation/navigationSlice';
import {
  selectStorageIssues,
  storageIssuesAcknowledged,
  type StorageIssue,
} from '../../features/storage/storageSlice';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLayer } from '../../hooks/useLayer';

const DATA_LOSS_ISSUES: StorageIssue[] = ['databaseDamaged', 'settingsDamaged', 'settingsLost'];

export function StorageIssuesSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { close } = useLayer();
  const issues = useAppSelector(selectStorageIssues);
  const canRestore = issues.some((issue) => DATA_LOSS_ISSUES.includes(issue));

  const handleAcknowledge = () => {
    close();
    dispatch(storageIssuesAcknowledged());
  };

  const handleRestore = () => {
    dispatch(routeReplaced({ name: 'backup' }));
    dispatch(storageIssuesAcknowledged());
  };

  return (
    <BottomSheet label={t('storage.title')} header={<SheetHeader title={t('storage.title')} />}>
      <Stack gap="md">
        {issues.map((issue) => (
          <ListRow
            key={issue}
            isFlush
            title={t(`storageIssues.${issue}.title`)}
            subtitle={t(`storageIssues.${issue}.detail`)}
          />
        ))}
      </Stack>
      <Stack top="xl">
        <Button label={t('common.gotIt')} onPress={handleAcknowledge} />
        {canRestore && (
          <Button label={t('storage.restore')} variant="secondary" onPress={handleRestore} />
        )}
      </Stack>
    </BottomSheet>
  );
}
