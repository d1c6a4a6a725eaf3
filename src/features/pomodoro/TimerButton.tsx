import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { TimerControl } from './pomodoroMachine';
import { controlTimer } from './pomodoroThunks';

const CONTROL_ICONS = { start: Play, pause: Pause, skip: SkipForward, reset: RotateCcw };

interface TimerButtonProps {
  control: TimerControl;
  size: number;
  isDisabled?: boolean;
}

export function TimerButton({ control, size, isDisabled }: TimerButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <IconButton
      variant={control === 'start' || control === 'pause' ? 'accent' : 'control'}
      icon={CONTROL_ICONS[control]}
      label={t(`pomodoro.controls.${control}`)}
      size={size}
      isDisabled={isDisabled}
      onPress={() => dispatch(controlTimer(control))}
    />
  );
}
