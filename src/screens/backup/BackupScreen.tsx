import Download from 'lucide-react-native/icons/download';
import FileX from 'lucide-react-native/icons/file-x';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { InlineMessage } from '../../components/InlineMessage';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenContent';
import { Stack } from '../../components/Stack';
import { selectBackupStage, stageEntered } from '../../features/backup/backupSlice';
import { requestBackupOperation } from '../../features/backup/backupThunks';
import type { BackupProblem } from '../../features/backup/parseBackup';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { RestoreResult, RestoreReview } from './RestoreStages';

function BackupMenu() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openRoute = useOpenRoute();
  return (
    <Screen>
      <ScreenScrollView title={t('backup.title')} subtitle={t('backup.subtitle')}>
        <Card>
          <ListRow
            icon={Upload}
            title={t('backup.export')}
            subtitle={t('backup.exportHint')}
            hasChevron
            onPress={() => openRoute({ name: 'exportWarning' })}
          />
          <ListRow
            icon={Download}
            title={t('backup.restore')}
            subtitle={t('backup.restoreHint')}
            hasChevron
            onPress={() => void dispatch(requestBackupOperation('pickBackup'))}
          />
        </Card>
        <Stack top="sm">
          <InlineMessage tone="info" text={t('backup.contents')} />
        </Stack>
      </ScreenScrollView>
    </Screen>
  );
}

function InvalidFile({ problem }: { problem: BackupProblem }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reason = t(`backup.problems.${problem.reason}`, {
    path: 'path' in problem ? problem.path : '',
  });
  return (
    <Screen
      footer={
        <>
          <Button
            label={t('backup.chooseAnother')}
            onPress={() => void dispatch(requestBackupOperation('pickBackup'))}
          />
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={() => dispatch(stageEntered({ name: 'idle' }))}
          />
        </>
      }
    >
      <ScreenScrollView>
        <EmptyState
          icon={FileX}
          tone="danger"
          title={t('backup.invalid')}
          message={`${reason}\n${t('backup.nothingChanged')}`}
        />
      </ScreenScrollView>
    </Screen>
  );
}

export function BackupScreen() {
  const { t } = useTranslation();
  const stage = useAppSelector(selectBackupStage);

  switch (stage.name) {
    case 'idle':
      return <BackupMenu />;
    case 'invalid':
      return <InvalidFile problem={stage.problem} />;
    case 'review':
      return <RestoreReview exportedAt={stage.backup.exportedAt} summary={stage.summary} />;
    case 'restored':
      return <RestoreResult summary={stage.summary} />;
    default:
      return (
        <Screen>
          <LoadingState message={t(`backup.progress.${stage.name}`)} />
        </Screen>
      );
  }
}
