import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../components/AppIcon';
import { AppText, getTextStyle } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FloatingSurface } from '../../components/FloatingSurface';
import { IconButton } from '../../components/IconButton';
import { SpringPressable } from '../../components/SpringPressable';
import { getAppName, type AppEntry } from '../../features/apps/appEntry';
import {
  selectLyricLines,
  selectNowPlaying,
  selectOfferedApp,
  type NowPlaying,
} from '../../features/media/mediaSelectors';
import { PlayerControls } from '../../features/media/PlayerControls';
import { useLyricIndex } from '../../features/media/useLyricIndex';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { mediaAppToggled } from '../../features/settings/settingsSlice';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';

const TITLE_TEXT = { variant: 'row', size: 15, maxScale: 1.2 } as const;
/** In a narrower window, the text needs the width of the app's icon. */
const MIN_WIDTH_FOR_ICON = 360;

interface SummaryProps {
  app: AppEntry;
  title: string;
  subtitle: string;
  /** A second line of the title takes the place of the subtitle, so that the height is constant. */
  canWrapTitle?: boolean;
}

function Summary({ app, title, subtitle, canWrapTitle = false }: SummaryProps) {
  const { lineHeight = 0 } = getTextStyle(useTheme(), TITLE_TEXT);
  const hasIcon = useWindowLayout().contentWidth >= MIN_WIDTH_FOR_ICON;
  return (
    <>
      {hasIcon && (
        <View style={styles.icon}>
          <AppIcon source={app} size={36} />
        </View>
      )}
      <View style={[styles.text, !hasIcon && styles.inset, { maxHeight: 2 * lineHeight }]}>
        <AppText {...TITLE_TEXT} numberOfLines={canWrapTitle ? 2 : 1} style={styles.line}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="detail"
            size={12}
            color="secondaryText"
            maxScale={1.2}
            numberOfLines={1}
            style={styles.line}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

function Player({ session, app }: NowPlaying) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const lines = useAppSelector(selectLyricLines);
  const line = lines[useLyricIndex(lines, session)]?.text;
  const title = session.title || getAppName(app);
  const track = [title, session.artist].filter(Boolean).join(' · ');

  return (
    <FloatingSurface style={styles.capsule}>
      <SpringPressable
        accessibilityHint={t('media.openLyricsHint')}
        pressedScale={0.98}
        onPress={() => openRoute({ name: 'lyrics' })}
        style={styles.summary}
      >
        {line ? (
          <Summary app={app} title={line} subtitle={track} canWrapTitle />
        ) : (
          <Summary app={app} title={title} subtitle={session.artist} />
        )}
      </SpringPressable>
      <PlayerControls session={session} />
    </FloatingSurface>
  );
}

function Offer({ app }: { app: AppEntry }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const handleAnswer = (isAllowed: boolean) =>
    dispatch(mediaAppToggled({ packageName: app.packageName, isAllowed }));

  return (
    <FloatingSurface style={styles.capsule}>
      <View style={styles.summary}>
        <Summary app={app} title={getAppName(app)} subtitle={t('media.offer.question')} />
      </View>
      <Button variant="link" label={t('media.offer.accept')} onPress={() => handleAnswer(true)} />
      <IconButton
        variant="quiet"
        icon={X}
        label={t('media.offer.decline')}
        onPress={() => handleAnswer(false)}
      />
    </FloatingSurface>
  );
}

/** The player, or the offer to show an app that has started playing. */
export function MediaCapsule() {
  const nowPlaying = useAppSelector(selectNowPlaying);
  const offeredApp = useAppSelector(selectOfferedApp);
  if (nowPlaying) return <Player {...nowPlaying} />;
  return offeredApp ? <Offer app={offeredApp} /> : null;
}

const styles = StyleSheet.create({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.sm,
    paddingVertical: 3,
    paddingLeft: 9,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.full,
  },
  summary: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  icon: { overflow: 'hidden', borderRadius: RADIUS.full },
  text: { flex: 1, overflow: 'hidden' },
  inset: { marginLeft: 10 },
  line: { flexShrink: 0 },
});
