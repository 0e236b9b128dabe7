import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from 'components/Card';
import { radii, spacing } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import { PLAN_IDS } from 'domain/billing';
import { useThemedStyles } from 'hooks/useTheme';

import { PLAN_CARD_HEIGHTS } from './PlanCard';

/** Has the size of the plan cards, so the layout does not shift when they load. */
export function PlanSkeleton() {
  const { t } = useTranslation('paywall');
  const styles = useThemedStyles(createStyles);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('plansLoading')}
      style={styles.list}
    >
      {PLAN_IDS.map(planId => (
        <Card
          key={planId}
          style={[styles.card, { height: PLAN_CARD_HEIGHTS[planId] }]}
        >
          <View style={[styles.shape, styles.radio]} />
          <View style={[styles.shape, styles.name]} />
          <View style={[styles.shape, styles.price]} />
        </Card>
      ))}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    list: { gap: spacing.md },
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    shape: { borderRadius: radii.pill, backgroundColor: colors.inset },
    radio: { width: 24, height: 24 },
    name: { width: 96, height: 16 },
    price: { width: 72, height: 16, marginLeft: 'auto' },
  });
