import { GESTURE_BAR_HEIGHT, STATUS_BAR_HEIGHT } from '../../phone/display';
import { Glyph } from '../Glyph';

interface SystemBarsProps {
  iconColor: 'light' | 'dark';
  hasTimerIcon: boolean;
  onHome: () => void;
}

export function SystemBars({ iconColor, hasTimerIcon, onHome }: SystemBarsProps) {
  return (
    <div className={`system-bars icons-${iconColor}`} aria-hidden>
      <div className="status-bar" style={{ height: STATUS_BAR_HEIGHT }}>
        {hasTimerIcon && <Glyph name="Timer" size={15} />}
        <Glyph name="Wifi" size={16} />
        <Glyph name="BatteryFull" size={17} />
      </div>
      <div className="gesture-bar" style={{ height: GESTURE_BAR_HEIGHT }} onClick={onHome} />
    </div>
  );
}
