import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconText } from 'components/IconText';
import { Logo } from 'components/Logo';
import { Panel } from 'components/Panel';
import { ProBadge } from 'components/ProBadge';
import { Row } from 'components/Row';
import { Text } from 'components/Text';
import { spacing } from 'constants/theme/layout';
import type { ProFeature } from 'domain/entitlement';

import { listBenefits } from './benefits';

interface PaywallHeroProps {
  pressedFeature?: ProFeature;
  /** Omits the benefits. */
  isCompact: boolean;
}

export function PaywallHero({ pressedFeature, isCompact }: PaywallHeroProps) {
  const { t } = useTranslation(['paywall', 'common']);
  return (
    <Panel style={isCompact && styles.compactPanel}>
      <Row accessible aria-label={t('productName')}>
        <Logo size={28} isOnPrimary />
        <Text variant="heading" tone="onPrimary">
          {t('common:appName')}
        </Text>
        <ProBadge />
      </Row>
      <Text
        role="heading"
        variant={isCompact ? 'title' : 'display'}
        tone="onPrimary"
      >
        {t(`headlines.${pressedFeature ?? 'feedbackDetail'}`)}
      </Text>
      {!isCompact && (
        <View style={styles.benefits}>
          {listBenefits(pressedFeature).map(({ feature }) => (
            <IconText
              key={feature}
              icon={Check}
              tone="onPrimary"
              weight={feature === pressedFeature ? 'semibold' : undefined}
            >
              {t(`benefits.${feature}`)}
            </IconText>
          ))}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  compactPanel: { gap: spacing.sm, padding: spacing.lg },
  benefits: { gap: spacing.sm },
});
