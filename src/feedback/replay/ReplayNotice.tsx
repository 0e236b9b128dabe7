import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from 'components/Button';
import { Screen } from 'components/Screen';
import { Spinner } from 'components/Spinner';
import { StateView } from 'components/StateView';
import { useAppNavigation } from 'navigation/useAppNavigation';

const ICONS = {
  offline: CloudOff,
  not_found: SearchX,
  error: VolumeX,
  pro_required: Lock,
};

interface ReplayNoticeProps {
  header: ReactNode;
  status: 'loading' | keyof typeof ICONS;
  onRetry: () => void;
}

export function ReplayNotice({ header, status, onRetry }: ReplayNoticeProps) {
  const { t } = useTranslation(['replay', 'common']);
  const navigation = useAppNavigation();

  if (status === 'loading') {
    return (
      <Screen header={header}>
        <StateView
          illustration={<Spinner size="large" />}
          title={t('loading')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        status === 'pro_required' ? (
          <Button
            label={t('pro_required.action')}
            onPress={() =>
              navigation.navigate('Paywall', { feature: 'replay' })
            }
          />
        ) : (
          <Button label={t('common:actions.retry')} onPress={onRetry} />
        )
      }
    >
      <StateView
        icon={ICONS[status]}
        title={t(`${status}.title`)}
        body={t(`${status}.body`)}
      />
    </Screen>
  );
}
