import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from 'components/Chip';
import { OptionCard } from 'components/OptionCard';
import { Row } from 'components/Row';
import { Text } from 'components/Text';
import { spacing } from 'constants/theme/layout';
import type { Plan, PlanId } from 'domain/billing';

import { formatMonthlyEquivalent, formatPlanPrice } from './planTexts';

export const PLAN_CARD_HEIGHTS: Record<PlanId, number> = {
  annual: 78,
  monthly: 58,
};

interface PlanCardProps {
  plan: Plan;
  badge: string | null;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** App Review requires the billed amount to be more prominent than the trial and the monthly equivalent. */
export function PlanCard({ plan, badge, ...optionProps }: PlanCardProps) {
  const { t } = useTranslation('paywall');
  const name = t(`plans.${plan.id}.name`);
  const isAnnual = plan.id === 'annual';
  return (
    <OptionCard
      role="radio"
      aria-label={[name, formatPlanPrice(plan), badge]
        .filter(Boolean)
        .join(', ')}
      style={[styles.card, { minHeight: PLAN_CARD_HEIGHTS[plan.id] }]}
      {...optionProps}
    >
      <View style={styles.details}>
        <Row justify="space-between" gap="xs" canWrap>
          <Text variant="heading">{name}</Text>
          <Text variant="heading" weight="bold">
            {t(`plans.${plan.id}.shortPrice`, { price: plan.displayPrice })}
          </Text>
        </Row>
        {(isAnnual || badge !== null) && (
          <Row justify="space-between" gap="xs" canWrap>
            {badge !== null && <Chip label={badge} tone="success" />}
            {isAnnual && (
              <Text variant="caption" tone="secondary">
                {formatMonthlyEquivalent(plan)}
              </Text>
            )}
          </Row>
        )}
      </View>
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  details: { flex: 1, gap: spacing.xs },
});
