import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Button } from './Button';
import { ConfirmationContent, useDiscardChangesText, type Confirmation } from './ConfirmSheet';

interface FormSheetProps extends Omit<BottomSheetProps, 'footer'> {
  isDirty: boolean;
  onSave: () => unknown;
  /** Follows the fields, so that they fit a short screen. */
  instructions?: ReactNode;
  /** Replaces the form while set: iOS cannot reliably stack two modals. */
  confirmation?: Confirmation | null;
}

/** A sheet with a Save button that asks before it discards typed text. */
export function FormSheet({
  title,
  isDirty,
  onSave,
  onClose,
  confirmation,
  instructions,
  children,
}: FormSheetProps) {
  const { t } = useTranslation();
  const discardText = useDiscardChangesText();
  const [isDiscarding, setIsDiscarding] = useState(false);

  const activeConfirmation = isDiscarding
    ? { ...discardText, onConfirm: onClose, onCancel: () => setIsDiscarding(false) }
    : confirmation;
  if (activeConfirmation) {
    return (
      <BottomSheet title={activeConfirmation.title} onClose={activeConfirmation.onCancel}>
        <ConfirmationContent {...activeConfirmation} />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      title={title}
      onClose={isDirty ? () => setIsDiscarding(true) : onClose}
      footer={<Button label={t('common.save')} onPress={onSave} />}
    >
      {children}
      {instructions}
    </BottomSheet>
  );
}
