import { useTranslation } from 'react-i18next';

import { Button } from 'components/Button';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';

import { NoticeState } from './NoticeState';
import type { BillingActions } from './useBillingActions';

interface WaitingViewProps {
  notice: 'pending' | 'unconfirmed';
  actions: BillingActions;
  onClose: () => void;
}

/** Replaces the offer while the store holds an order, so the user is not asked to pay again. */
export function WaitingView({ notice, actions, onClose }: WaitingViewProps) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader onClose={onClose} />}
      footer={
        notice === 'pending' ? (
          <Button label={t('actions.done')} onPress={onClose} />
        ) : (
          <Button
            label={t('actions.retry')}
            isLoading={actions.runningAction === 'confirm'}
            onPress={actions.confirmPurchase}
          />
        )
      }
    >
      <NoticeState notice={notice} />
    </Screen>
  );
}
