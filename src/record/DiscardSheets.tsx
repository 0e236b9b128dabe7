import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from 'components/ConfirmSheet';

import type { DiscardConfirmation } from './useDiscardConfirmation';

const REASONS = ['leave', 'retake'] as const;

/** Each reason has its own sheet, so the text does not change while a sheet fades out. */
export function DiscardSheets({
  confirmation,
}: {
  confirmation: DiscardConfirmation;
}) {
  const { t } = useTranslation('record');
  return REASONS.map(reason => (
    <ConfirmSheet
      key={reason}
      isVisible={confirmation.reason === reason}
      title={t(`discard.${reason}Title`)}
      body={t(`discard.${reason}Body`)}
      confirmLabel={t(`discard.${reason}`)}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={confirmation.confirmDiscard}
      onCancel={confirmation.cancelDiscard}
    />
  ));
}
