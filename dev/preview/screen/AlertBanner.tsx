import { useState } from 'react';

import type { FiredAlert } from '../../phone/timerAlerts.fake';
import { Glyph } from '../Glyph';

interface AlertBannerProps {
  alerts: readonly FiredAlert[];
}

/** The heads-up notification of the latest timer alert. It leaves when its animation ends. */
export function AlertBanner({ alerts }: AlertBannerProps) {
  const [dismissedCount, setDismissedCount] = useState(alerts.length);
  const alert = alerts.at(-1);
  if (!alert || alerts.length === dismissedCount) return null;

  return (
    <div
      key={alerts.length}
      className="alert-banner"
      role="status"
      onAnimationEnd={() => setDismissedCount(alerts.length)}
    >
      <Glyph name="BellRing" size={22} />
      <span>
        {alert.title}
        <small>{alert.body}</small>
      </span>
    </div>
  );
}
