import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from 'components/Button';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { spacing } from 'constants/theme/layout';
import type { ProFeature } from 'domain/entitlement';
import { useIsShortScreen } from 'hooks/useIsShortScreen';

import { BenefitList } from './BenefitList';
import { LegalLinks } from './LegalLinks';
import { NoticeBanner } from './NoticeBanner';
import { NoticeState } from './NoticeState';
import { PaywallHero } from './PaywallHero';
import { PlanCard } from './PlanCard';
import { PlanSkeleton } from './PlanSkeleton';
import { formatPlanBadge } from './planTexts';
import { PurchaseButton } from './PurchaseButton';
import type { BillingActions } from './useBillingActions';
import { usePlans } from './usePlans';

interface OfferViewProps {
  feature?: ProFeature;
  actions: BillingActions;
  onClose: () => void;
}

export function OfferView({ feature, actions, onClose }: OfferViewProps) {
  const { t } = useTranslation(['paywall', 'common']);
  const { status, plans, selectedPlan, selectPlan, loadPlans } = usePlans();
  // On a short screen the benefits follow the plans, so the prices need no scrolling.
  const isHeroCompact = useIsShortScreen();
  const { notice, runningAction } = actions;
  const PlansError = isHeroCompact ? NoticeBanner : NoticeState;

  const restoreButton = (
    <Button
      variant="text"
      isCompact
      label={t('actions.restore')}
      isLoading={runningAction === 'restore'}
      isDisabled={runningAction === 'purchase'}
      onPress={actions.restorePurchases}
    />
  );
  const footer = (
    <>
      {notice && selectedPlan && <NoticeBanner notice={notice} />}
      {status === 'loading' && (
        <Button label={t('plansLoading')} isLoading isDisabled />
      )}
      {status === 'store_unreachable' && (
        <Button label={t('common:actions.retry')} onPress={loadPlans} />
      )}
      {selectedPlan && <PurchaseButton plan={selectedPlan} actions={actions} />}
      <LegalLinks />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader onClose={onClose} trailing={restoreButton} />}
      footer={footer}
    >
      <PaywallHero pressedFeature={feature} isCompact={isHeroCompact} />
      {status === 'loading' && <PlanSkeleton />}
      {status === 'store_unreachable' && (
        <PlansError notice={notice ?? 'storeUnreachable'} />
      )}
      {status === 'loaded' && (
        <View
          role="radiogroup"
          aria-label={t('plansLabel')}
          style={styles.plans}
        >
          {plans.map(plan => (
            <PlanCard
              key={plan.id}
              plan={plan}
              badge={formatPlanBadge(plan, plans)}
              isSelected={plan === selectedPlan}
              isDisabled={runningAction !== null && plan !== selectedPlan}
              onPress={() => selectPlan(plan.id)}
            />
          ))}
        </View>
      )}
      {isHeroCompact && <BenefitList firstFeature={feature} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.md },
});
