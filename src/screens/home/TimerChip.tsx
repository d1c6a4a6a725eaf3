import Coffee from 'lucide-react-native/icons/coffee';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { isAtCycleStart } from '../../features/pomodoro/pomodoroMachine';
import { selectSession } from '../../features/pomodoro/pomodoroSlice';
import { useAppSelector } from '../../hooks/useAppStore';
import type { RootState } from '../../store/types';
import { Chip } from './Chip';

const ICONS = { break: Coffee, paused: Timer };

function selectChipState(state: RootState): keyof typeof ICONS | null {
  const session = selectSession(state);
  if (session.phase === 'shortBreak' || session.phase === 'longBreak') return 'break';
  return session.phase === 'paused' && !isAtCycleStart(session) ? 'paused' : null;
}

/** Leads back to a timer that is under way while the keypad is shown. */
export function TimerChip() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const chipState = useAppSelector(selectChipState);
  if (!chipState) return null;
  return (
    <Chip
      label={t(`pomodoro.chip.${chipState}`)}
      leading={<Icon icon={ICONS[chipState]} size={16} color="accent" />}
      onPress={() => openRoute({ name: 'pomodoro' })}
    />
  );
}
