import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Crown from 'lucide-react-native/icons/crown';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from 'components/Button';
import { IconTile } from 'components/IconTile';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { PopIn } from 'components/PopIn';
import { Screen } from 'components/Screen';
import { StateView } from 'components/StateView';
import type { ProFeature } from 'domain/entitlement';
import { useServices } from 'hooks/useServices';

import { useSubscriptionSummary } from './useSubscriptionSummary';

interface SuccessViewProps {
  feature?: ProFeature;
  onContinue: () => void;
}

export function SuccessView({ feature, onContinue }: SuccessViewProps) {
  const { t } = useTranslation(['paywall', 'common']);
  const { device } = useServices();
  const summary = useSubscriptionSummary();

  useEffect(() => {
    device.triggerHaptic('success');
  }, [device]);

  return (
    <Screen
      footer={
        <Button
          label={t(
            feature ? `success.actions.${feature}` : 'common:actions.continue',
          )}
          onPress={onContinue}
        />
      }
    >
      <StateView
        illustration={
          <PopIn>
            <IconTile icon={Crown} tone="pro" size={96} isRound />
          </PopIn>
        }
        title={t('success.title')}
        body={t('success.body')}
      >
        <ListGroup>
          <ListRow
            leading={<IconTile icon={CalendarCheck} tone="primary" />}
            title={summary.title}
            subtitle={summary.body}
          />
        </ListGroup>
      </StateView>
    </Screen>
  );
}
