import { useTranslation } from 'react-i18next';

import { colors } from '@/theme/tokens';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => unknown;
  onCancel: () => void;
}

export function ConfirmationContent(confirmation: Omit<Confirmation, 'title'>) {
  const { t } = useTranslation();
  return (
    <>
      <AppText color={colors.textSecondary}>{confirmation.message}</AppText>
      <Button
        label={confirmation.confirmLabel}
        variant={confirmation.isDestructive ? 'danger' : 'primary'}
        onPress={confirmation.onConfirm}
      />
      <Button label={t('common.cancel')} variant="outline" onPress={confirmation.onCancel} />
    </>
  );
}

export function ConfirmSheet(confirmation: Confirmation) {
  return (
    <BottomSheet title={confirmation.title} onClose={confirmation.onCancel}>
      <ConfirmationContent {...confirmation} />
    </BottomSheet>
  );
}

export function useDiscardChangesText() {
  const { t } = useTranslation();
  return {
    title: t('common.discardChangesTitle'),
    message: t('common.discardChangesMessage'),
    confirmLabel: t('common.discard'),
    isDestructive: true,
  };
}
