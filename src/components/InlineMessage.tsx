import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { SPACING } from '../theme/scales';
import { useTheme } from '../theme/ThemeContext';
import { AppText, getTextStyle } from './AppText';
import { Icon } from './Icon';

const TEXT_SIZE = 14;
const ICON_SIZE = 16;
const MAX_ICON_SCALE = 1.4;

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
  const theme = useTheme();
  const { icon, color } = TONES[tone];
  const { lineHeight } = getTextStyle(theme, { size: TEXT_SIZE });
  const iconSize = ICON_SIZE * Math.min(theme.fontScale, MAX_ICON_SCALE);
  useAnnouncement(tone === 'info' ? null : text);
  return (
    <View style={styles.message}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon icon={icon} size={iconSize} color={color} />
      </View>
      <AppText size={TEXT_SIZE} color={color} style={styles.text}>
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
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
