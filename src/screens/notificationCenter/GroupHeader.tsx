import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { SectionHeader } from '../../components/SectionHeader';
import { PackageIcon } from '../../features/apps/PackageIcon';
import {
  selectMutedPackages,
  selectPostingAppName,
} from '../../features/notifications/notificationsSelectors';
import { muteToggled } from '../../features/settings/settingsSlice';
import { toastShown } from '../../features/toast/toastSlice';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { PostedNotification } from '../../services/NotificationListener';

interface GroupHeaderProps {
  /** Any notification of the group. */
  notification: PostedNotification;
  count: number;
}

export function GroupHeader({ notification, count }: GroupHeaderProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { packageName } = notification;
  const name = useAppSelector((state) => selectPostingAppName(state, notification));
  const isMuted = useAppSelector((state) => selectMutedPackages(state).includes(packageName));
  const details = [count > 1 && count, isMuted && t('notifications.muted')].filter(Boolean);

  const handleToggle = () => {
    dispatch(muteToggled({ packageName, isMuted: !isMuted }));
    if (!isMuted) dispatch(toastShown({ message: t('notifications.mutedHint') }));
  };

  return (
    <SectionHeader
      title={name}
      suffix={details.map((detail) => `· ${detail}`).join(' ')}
      leading={<PackageIcon packageRef={notification} size={20} />}
      trailing={
        <IconButton
          variant="quiet"
          icon={isMuted ? BellOff : Bell}
          label={t(isMuted ? 'notifications.unmute' : 'notifications.mute', { name })}
          onPress={handleToggle}
        />
      }
    />
  );
}
