import type { OpenedApp } from '../../phone/foreground';
import { CoverScreen } from './CoverScreen';

const ACTION_DESCRIPTIONS: Record<OpenedApp['action'], string> = {
  launch: 'On a phone, the app itself is here.',
  view: 'Showing',
  call: 'Calling',
  dial: 'Ready to dial',
  notification: 'From the notification:',
};

interface OpenedAppScreenProps {
  app: OpenedApp;
  onHome: () => void;
}

export function OpenedAppScreen({ app, onHome }: OpenedAppScreenProps) {
  return (
    <CoverScreen
      icon={app.iconUri && <img className="opened-app-icon" src={app.iconUri} alt="" />}
      title={`${app.label} is open`}
      detail={`${ACTION_DESCRIPTIONS[app.action]} ${app.target ?? ''}`}
      actionLabel="Go Home"
      onAction={onHome}
    />
  );
}
