import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme/scales';
import { formatDigits } from '../../utils/formatDigits';

interface NoMatchProps {
  digits: string;
  hint: string;
  action?: ReactNode;
}

export function NoMatch({ digits, hint, action }: NoMatchProps) {
  const { t } = useTranslation();
  const message = t('home.noMatch', { digits: formatDigits(digits) });
  useAnnouncement(message);
  return (
    <View style={styles.container}>
      <Icon icon={SearchX} size={28} color="secondaryText" />
      <AppText variant="large" weight="Medium" align="center" maxScale={1.4} numberOfLines={2}>
        {message}
      </AppText>
      <AppText color="secondaryText" align="center" maxScale={1.4}>
        {hint}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
