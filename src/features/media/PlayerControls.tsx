import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { MediaCommand, MediaSession } from '../../services/MediaSessions';
import { sendMediaCommand } from './mediaThunks';
import { isPlaying } from './playback';

const COMMAND_ICONS = { play: Play, pause: Pause, next: SkipForward };

export function PlayerControls({ session }: { session: MediaSession }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  const renderButton = (command: MediaCommand, isDisabled = false) => (
    <IconButton
      variant="plain"
      icon={COMMAND_ICONS[command]}
      label={t(`media.commands.${command}`)}
      isDisabled={isDisabled}
      onPress={() => void dispatch(sendMediaCommand(session.packageName, command))}
    />
  );

  return (
    <View style={styles.controls}>
      {renderButton(isPlaying(session) ? 'pause' : 'play')}
      {renderButton('next', !session.canSkipToNext)}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row' },
});
