import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InlineMessage } from '../../components/InlineMessage';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenContent';
import { Stack } from '../../components/Stack';
import { stageEntered } from '../../features/backup/backupSlice';
import type { RestoreSummary } from '../../features/backup/planRestore';
import { confirmRestore } from '../../features/backup/restoreThunks';
import { selectTimeFormat } from '../../features/system/systemSlice';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLayer } from '../../hooks/useLayer';
import { formatFullDate } from '../../utils/dateTime';

const COUNT_NAMES = [
  'shortcutCount',
  'folderCount',
  'pinCount',
  'appCount',
  'hiddenCount',
  'skippedCount',
] as const;

function SummaryCard({ summary }: { summary: RestoreSummary }) {
  const { t } = useTranslation();
  return (
    <Card>
      {COUNT_NAMES.map((name) => {
        const color = name === 'skippedCount' && summary[name] > 0 ? 'warning' : 'text';
        return (
          <ListRow
            key={name}
            testID={`restore-${name}`}
            title={t(`backup.summary.${name}`)}
            color={color}
            trailing={
              <AppText variant="row" weight="SemiBold" color={color}>
                {summary[name]}
              </AppText>
            }
          />
        );
      })}
    </Card>
  );
}

export function RestoreReview({
  exportedAt,
  summary,
}: {
  exportedAt: string;
  summary: RestoreSummary;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const date = formatFullDate(Date.parse(exportedAt), useAppSelector(selectTimeFormat));

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('backup.review.confirm')}
            onPress={() => void dispatch(confirmRestore())}
          />
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={() => dispatch(stageEntered({ name: 'idle' }))}
          />
        </>
      }
    >
      <ScreenScrollView
        title={t('backup.review.title')}
        subtitle={t('backup.review.exportedOn', { date })}
      >
        <Stack gap="lg">
          <InlineMessage tone="warning" text={t('backup.review.warning')} />
          <SummaryCard summary={summary} />
        </Stack>
      </ScreenScrollView>
    </Screen>
  );
}

export function RestoreResult({ summary }: { summary: RestoreSummary }) {
  const { t } = useTranslation();
  const { close } = useLayer();
  return (
    <Screen hasGlow footer={<Button label={t('common.done')} onPress={close} />}>
      <ScreenScrollView title={t('backup.result.title')} subtitle={t('backup.result.subtitle')}>
        <SummaryCard summary={summary} />
      </ScreenScrollView>
    </Screen>
  );
}
