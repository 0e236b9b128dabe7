import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The confirmed action is running, so the sheet cannot be dismissed. */
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown below `body`. */
  children?: ReactNode;
}

export function ConfirmSheet({
  isVisible,
  title,
  body,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  function handleClose() {
    if (!isLoading) {
      onCancel();
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={handleClose}
      footer={
        <>
          <Button
            variant={isDestructive ? 'danger' : 'solid'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            variant="outline"
            label={cancelLabel ?? t('actions.cancel')}
            isDisabled={isLoading}
            onPress={onCancel}
          />
        </>
      }
    >
      <Text tone="secondary">{body}</Text>
      {children}
    </BottomSheet>
  );
}
