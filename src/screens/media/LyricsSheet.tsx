import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Music from 'lucide-react-native/icons/music';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '../../components/AppIcon';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { SheetHeader } from '../../components/SheetHeader';
import { Stack } from '../../components/Stack';
import { getAppName } from '../../features/apps/appEntry';
import {
  selectIsLoadingLyrics,
  selectLyricLines,
  selectLyricsServerUrl,
  selectNowPlaying,
} from '../../features/media/mediaSelectors';
import { PlayerControls } from '../../features/media/PlayerControls';
import { routeReplaced } from '../../features/navigation/navigationSlice';
import { NotificationAccessCard } from '../../features/notifications/NotificationAccessCard';
import { selectHasNotificationAccess } from '../../features/permissions/permissionsSlice';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { LyricLines } from './LyricLines';

/** The same in every state, so that the player's buttons stay under the finger between tracks. */
const CONTENT_HEIGHTS = { regular: 308, compact: 220 };

function LyricsContent() {
  const { t } = useTranslation();
  const nowPlaying = useAppSelector(selectNowPlaying);
  const hasServer = useAppSelector(selectLyricsServerUrl) !== '';
  const isLoading = useAppSelector(selectIsLoadingLyrics);
  const lines = useAppSelector(selectLyricLines);

  if (!nowPlaying) return <EmptyState icon={Music} message={t('media.lyrics.nothingPlaying')} />;
  if (isLoading) return <LoadingState message={t('media.lyrics.loading')} />;
  if (lines.length > 0) return <LyricLines lines={lines} session={nowPlaying.session} />;
  return (
    <EmptyState
      icon={MicVocal}
      message={hasServer ? t('media.lyrics.notFound') : t('media.lyrics.noServer')}
    />
  );
}

export function LyricsSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasAccess = useAppSelector(selectHasNotificationAccess);
  const { isCompact } = useWindowLayout();
  const nowPlaying = useAppSelector(selectNowPlaying);

  return (
    <BottomSheet
      label={t('media.lyrics.title')}
      header={
        nowPlaying ? (
          <SheetHeader
            title={nowPlaying.session.title || getAppName(nowPlaying.app)}
            subtitle={nowPlaying.session.artist}
            leading={!isCompact && <AppIcon source={nowPlaying.app} size={44} />}
            trailing={<PlayerControls session={nowPlaying.session} />}
          />
        ) : (
          <SheetHeader title={t('media.lyrics.title')} />
        )
      }
    >
      <Stack top="md" gap="md">
        {hasAccess ? (
          <View style={{ minHeight: CONTENT_HEIGHTS[isCompact ? 'compact' : 'regular'] }}>
            <LyricsContent />
          </View>
        ) : (
          <NotificationAccessCard />
        )}
        <Button
          variant="secondary"
          icon={SlidersHorizontal}
          label={t('media.filter.title')}
          onPress={() => dispatch(routeReplaced({ name: 'mediaFilter' }))}
        />
      </Stack>
    </BottomSheet>
  );
}
