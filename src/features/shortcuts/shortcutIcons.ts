import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';

import type { ShortcutType } from './shortcut';

export const SHORTCUT_ICONS: Record<ShortcutType, LucideIcon> = {
  call: Phone,
  chat: MessageCircle,
  web: Globe,
};
