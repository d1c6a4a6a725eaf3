import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLayer } from '../hooks/useLayer';
import { SPACING } from '../theme/scales';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { SheetHeader } from './SheetHeader';
import { Stack } from './Stack';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  /** Details below the message. */
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after the sheet has closed. */
  onConfirm: () => void;
}

export function ConfirmationSheet({
  title,
  message,
  children,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  const { close } = useLayer();

  const handleConfirm = () => {
    close();
    onConfirm();
  };

  return (
    <BottomSheet label={title} header={<SheetHeader title={title} />}>
      <AppText color="secondaryText" style={styles.message}>
        {message}
      </AppText>
      {children}
      <Stack top="xl">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={handleConfirm}
        />
        <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={close} />
      </Stack>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.xs },
});
