import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { SPACING } from '../theme/scales';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  error: { icon: CircleAlert, color: 'danger' },
  warning: { icon: CircleAlert, color: 'warning' },
  success: { icon: CircleCheck, color: 'accent' },
  info: { icon: Info, color: 'secondaryText' },
} as const;

type MessageTone = keyof typeof TONES;

interface InlineMessageProps {
  text: string;
  tone: MessageTone;
}

export function InlineMessage({ text, tone }: InlineMessageProps) {
  const { icon, color } = TONES[tone];
  useAnnouncement(tone === 'info' ? null : text);
  return (
    <View style={styles.message}>
      <View style={styles.icon}>
        <Icon icon={icon} size={16} color={color} />
      </View>
      <AppText size={14} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  icon: { paddingTop: 2 },
  text: { flexShrink: 1 },
});
