import CreditCard from 'lucide-react-native/icons/credit-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { Screen } from 'components/Screen';
import { Text } from 'components/Text';
import { useServices } from 'hooks/useServices';
import { useAppNavigation } from 'navigation/useAppNavigation';
import { useSubscriptionSummary } from 'src/paywall/useSubscriptionSummary';

import { DeleteAccountRow } from './DeleteAccountRow';
import { PracticeSettings } from './PracticeSettings';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { device } = useServices();
  const navigation = useAppNavigation();
  const subscriptionSummary = useSubscriptionSummary();

  return (
    <Screen>
      <Text role="heading" variant="display">
        {t('title')}
      </Text>
      <ProfileCard />
      <PracticeSettings />
      <ListGroup title={t('account')}>
        <ListRow
          icon={CreditCard}
          title={t('subscription')}
          value={subscriptionSummary.label}
          onPress={() => navigation.navigate('Subscription')}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <SignOutRow />
      </ListGroup>
      <ListGroup>
        <DeleteAccountRow />
      </ListGroup>
      <Text variant="caption" tone="secondary" align="center">
        {t('version', { version: device.getAppVersion() })}
      </Text>
    </Screen>
  );
}
