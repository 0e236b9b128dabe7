import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { Button } from 'components/Button';
import { Icon } from 'components/Icon';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { Spinner } from 'components/Spinner';
import { useOpenUrl } from 'hooks/useOpenUrl';
import { useServices } from 'hooks/useServices';
import type { ScreenProps } from 'navigation/routes';

import { BenefitList } from './BenefitList';
import { NoticeBanner } from './NoticeBanner';
import { SubscriptionCard } from './SubscriptionCard';
import { useBillingActions } from './useBillingActions';
import { useStoreName } from './useStoreName';
import { useSubscriptionSummary } from './useSubscriptionSummary';

export function SubscriptionScreen({
  navigation,
}: ScreenProps<'Subscription'>) {
  const { t } = useTranslation('paywall');
  const { billing } = useServices();
  const { phase } = useSubscriptionSummary();
  const { notice, runningAction, restorePurchases } = useBillingActions();
  const store = useStoreName();
  const openUrl = useOpenUrl();
  const openManagePage = () => openUrl(billing.manageUrl);
  const isFree = phase === 'free' || phase === 'expired';
  const isRestoring = runningAction === 'restore';

  const footer = isFree ? (
    <Button
      label={t('subscription.seePlans')}
      onPress={() => navigation.navigate('Paywall', {})}
    />
  ) : (
    phase === 'cancelled' && (
      <Button label={t('subscription.keepPro')} onPress={openManagePage} />
    )
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('subscription.title')}
          onBack={navigation.goBack}
        />
      }
      footer={footer}
    >
      <SubscriptionCard />
      {notice && <NoticeBanner notice={notice} />}
      <ListGroup>
        {phase !== 'free' && (
          <ListRow
            role="link"
            icon={CreditCard}
            title={t('subscription.manage', { store })}
            trailing={<Icon icon={ExternalLink} size={18} tone="secondary" />}
            onPress={openManagePage}
          />
        )}
        <ListRow
          icon={RotateCcw}
          title={t('subscription.restore')}
          aria-busy={isRestoring}
          trailing={isRestoring ? <Spinner /> : null}
          onPress={isRestoring ? undefined : restorePurchases}
        />
      </ListGroup>
      <BenefitList title={t('benefitsTitle')} />
    </Screen>
  );
}
