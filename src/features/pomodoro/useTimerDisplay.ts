import { useCallback } from 'react';

import { SECOND_MS } from '../../constants/time';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCountdown } from '../../hooks/useCountdown';
import { useServices } from '../../hooks/useServices';
import { selectNowMs } from '../system/systemSlice';
import { getPosition, getRemainingMs, getRoundCount, isRunning } from './pomodoroMachine';
import { selectPomodoroSettings, selectSession } from './pomodoroSlice';

/** The timer as screens show it. It updates each second while it runs and is visible. */
export function useTimerDisplay() {
  const { clock } = useServices();
  const session = useAppSelector(selectSession);
  const settings = useAppSelector(selectPomodoroSettings);
  const nowMs = useAppSelector(selectNowMs);
  const endsAt = isRunning(session) ? session.endsAt : null;
  const runningSeconds = useCountdown(
    useCallback(() => (endsAt === null ? 0 : endsAt - clock.getNowMs()), [clock, endsAt]),
  );
  const position = getPosition(session, settings);

  return {
    ...position,
    roundCount: getRoundCount(position, settings),
    isIdle: session.phase === 'idle',
    endsAt,
    remainingSec:
      endsAt === null ? getRemainingMs(session, settings, nowMs) / SECOND_MS : runningSeconds,
  };
}
