import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ContactRound from 'lucide-react-native/icons/contact-round';
import House from 'lucide-react-native/icons/house';
import Phone from 'lucide-react-native/icons/phone';
import Pointer from 'lucide-react-native/icons/pointer';

import type { PermissionName } from '../../services/Permissions';

export const PERMISSION_ICONS: Record<PermissionName, LucideIcon> = {
  defaultHome: House,
  notificationAccess: Bell,
  accessibility: Pointer,
  contacts: ContactRound,
  calls: Phone,
  postNotifications: BellRing,
  exactAlarms: AlarmClock,
};
