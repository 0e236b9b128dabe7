import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from 'components/Card';
import { Chip } from 'components/Chip';
import { Logo } from 'components/Logo';
import { Panel } from 'components/Panel';
import { Row } from 'components/Row';
import { Text } from 'components/Text';
import { radii, spacing } from 'constants/theme/layout';
import { useIsPro } from 'hooks/useIsPro';

import { useSubscriptionSummary } from './useSubscriptionSummary';

const BADGE_TONES = {
  trial: 'pro',
  active: 'pro',
  cancelled: 'primaryShade',
  expired: 'warning',
} as const;

export function SubscriptionCard() {
  const { t } = useTranslation('paywall');
  const { phase, title, body } = useSubscriptionSummary();
  const isPro = useIsPro();
  const Surface = isPro ? Panel : Card;
  const titleTone = isPro ? 'onPrimary' : 'basic';

  return (
    <Surface style={styles.surface}>
      <Row justify="space-between" canWrap>
        <Row>
          <Logo size={28} isOnPrimary={isPro} />
          <Text variant="heading" tone={titleTone}>
            {t(phase === 'free' ? 'subscription.freePlan' : 'productName')}
          </Text>
        </Row>
        {phase !== 'free' && (
          <Chip
            label={t(`subscription.${phase}.badge`)}
            tone={BADGE_TONES[phase]}
          />
        )}
      </Row>
      <View style={styles.texts}>
        <Text role="heading" variant="title" tone={titleTone}>
          {title}
        </Text>
        <Text tone={isPro ? 'onPrimary' : 'secondary'}>{body}</Text>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: { gap: spacing.md, padding: spacing.xl, borderRadius: radii.panel },
  texts: { gap: spacing.xs },
});
