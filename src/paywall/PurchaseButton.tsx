import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from 'components/Button';
import { Text } from 'components/Text';
import type { Plan } from 'domain/billing';

import { formatPlanTerms } from './planTexts';
import type { BillingActions } from './useBillingActions';
import { useStoreName } from './useStoreName';

interface PurchaseButtonProps {
  plan: Plan;
  actions: BillingActions;
}

/** Both stores require the trial length, the later price and how to cancel beside the button. */
export function PurchaseButton({ plan, actions }: PurchaseButtonProps) {
  const { t } = useTranslation('paywall');
  const store = useStoreName();
  const isPurchasing = actions.runningAction === 'purchase';
  const label = t(plan.trial ? 'actions.startTrial' : 'actions.subscribe');
  return (
    <>
      <View>
        <Text variant="caption" weight="semibold" align="center">
          {formatPlanTerms(plan)}
        </Text>
        <Text variant="caption" tone="secondary" align="center">
          {t('terms.renewal', { store })}
        </Text>
      </View>
      <Button
        label={isPurchasing ? t('actions.purchasing') : label}
        isLoading={isPurchasing}
        isDisabled={actions.runningAction === 'restore'}
        onPress={() => actions.purchasePlan(plan.id)}
      />
    </>
  );
}
