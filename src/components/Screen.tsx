import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayer } from '../hooks/useLayer';
import { SPACING } from '../theme/scales';
import { IconButton } from './IconButton';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface ScreenProps extends ScreenFrameProps {
  closeIcon?: LucideIcon;
  headerCenter?: ReactNode;
  headerAction?: ReactNode;
}

/** A full screen with a close button. */
export function Screen({
  closeIcon = ArrowLeft,
  headerCenter,
  headerAction,
  children,
  ...frameProps
}: ScreenProps) {
  const { t } = useTranslation();
  const { requestClose } = useLayer();
  const closeLabel = closeIcon === ArrowLeft ? t('common.back') : t('common.close');

  return (
    <ScreenFrame {...frameProps}>
      <View style={styles.header}>
        <IconButton icon={closeIcon} label={closeLabel} onPress={requestClose} />
        {headerCenter}
        {headerAction}
      </View>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
});
