import { useTranslation } from 'react-i18next';

import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { NumberBadge } from 'components/NumberBadge';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { Text } from 'components/Text';
import { useServices } from 'hooks/useServices';
import type { ScreenProps } from 'navigation/routes';

import { WidgetPreview } from './WidgetPreview';

const INSTRUCTIONS = {
  ios: [
    { titleKey: 'widget.homeScreen', stepsKey: 'widget.iosHomeSteps' },
    { titleKey: 'widget.lockScreen', stepsKey: 'widget.iosLockSteps' },
  ],
  android: [
    { titleKey: 'widget.homeScreen', stepsKey: 'widget.androidHomeSteps' },
  ],
} as const;

export function WidgetHelpScreen({ navigation }: ScreenProps<'WidgetHelp'>) {
  const { t } = useTranslation('settings');
  const { device } = useServices();

  return (
    <Screen
      header={
        <ScreenHeader title={t('widget.title')} onBack={navigation.goBack} />
      }
    >
      <WidgetPreview />
      <Text role="heading" variant="title" align="center">
        {t('widget.heading')}
      </Text>
      <Text tone="secondary" align="center">
        {t('widget.body')}
      </Text>
      {INSTRUCTIONS[device.platform].map(({ titleKey, stepsKey }) => (
        <ListGroup key={stepsKey} title={t(titleKey)}>
          {t(stepsKey, { returnObjects: true }).map((step, index) => (
            <ListRow
              key={step}
              leading={<NumberBadge value={index + 1} />}
              title={step}
            />
          ))}
        </ListGroup>
      ))}
    </Screen>
  );
}
