import EarOff from 'lucide-react-native/icons/ear-off';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from 'components/IconTile';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { useAccountActions, useAccountState } from 'hooks/useAccount';
import { useMutation } from 'hooks/useMutation';
import { useOpenUrl } from 'hooks/useOpenUrl';
import { useServices } from 'hooks/useServices';
import type { ScreenProps } from 'navigation/routes';
import { ConsentSheet } from 'src/record/ConsentSheet';
import { selectHasConsent } from 'store/selectors';

import { SwitchRow } from './SwitchRow';

const FACTS = [
  { key: 'listeners', icon: EarOff },
  { key: 'storage', icon: Lock },
  { key: 'deletion', icon: Trash },
] as const;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation('settings');
  const { legalUrls } = useServices();
  const actions = useAccountActions();
  const { runMutation } = useMutation();
  const openUrl = useOpenUrl();
  const hasConsent = useAccountState(selectHasConsent);
  const [isConsentVisible, setIsConsentVisible] = useState(false);

  function handleConsentChange(isOn: boolean) {
    if (isOn) {
      setIsConsentVisible(true);
    } else {
      void runMutation(() => actions.updateProfile({ aiConsentAt: null }));
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('privacy.title')} onBack={navigation.goBack} />
      }
    >
      <ListGroup>
        <SwitchRow
          icon={Sparkles}
          title={t('privacy.consent')}
          subtitle={t(hasConsent ? 'privacy.consentOn' : 'privacy.consentOff')}
          isOn={hasConsent}
          onChange={handleConsentChange}
        />
      </ListGroup>
      <ListGroup title={t('privacy.factsTitle')}>
        {FACTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} tone="primary" />}
            title={t(`privacy.facts.${key}.title`)}
            subtitle={t(`privacy.facts.${key}.body`)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          role="link"
          icon={FileText}
          title={t('privacy.policy')}
          onPress={() => openUrl(legalUrls.privacy)}
        />
        <ListRow
          role="link"
          icon={FileText}
          title={t('privacy.terms')}
          onPress={() => openUrl(legalUrls.terms)}
        />
      </ListGroup>
      <ConsentSheet
        isVisible={isConsentVisible}
        onAgree={() => setIsConsentVisible(false)}
        onDecline={() => setIsConsentVisible(false)}
      />
    </Screen>
  );
}
