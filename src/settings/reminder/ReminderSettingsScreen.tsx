import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import ClockIcon from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from 'components/Banner';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { Panel } from 'components/Panel';
import { Row } from 'components/Row';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { Text } from 'components/Text';
import { useServices } from 'hooks/useServices';
import type { ScreenProps } from 'navigation/routes';

import { SwitchRow } from '../SwitchRow';
import { useReminderSettings } from './useReminderSettings';

export function ReminderSettingsScreen({
  navigation,
}: ScreenProps<'ReminderSettings'>) {
  const { t } = useTranslation('reminders');
  const { reminders } = useServices();
  const {
    reminderTime,
    isBlocked,
    saveReminderTime,
    setEnabled,
    openSettings,
  } = useReminderSettings();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <Screen
      header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}
    >
      <Panel>
        <Text role="heading" variant="title" tone="onPrimary">
          {t('heading')}
        </Text>
        <Text tone="onPrimary">{t('body')}</Text>
      </Panel>
      {isBlocked && (
        <Banner
          icon={BellOff}
          tone="warning"
          title={t('denied.title')}
          body={t('denied.body')}
          action={{ label: t('denied.action'), onPress: openSettings }}
        />
      )}
      <ListGroup>
        <SwitchRow
          icon={Bell}
          title={t('toggle')}
          isOn={reminderTime !== null}
          onChange={setEnabled}
        />
        {reminderTime && (
          <ListRow
            icon={ClockIcon}
            title={t('time')}
            value={reminderTime}
            aria-expanded={isPickerVisible}
            onPress={() => setIsPickerVisible(!isPickerVisible)}
          />
        )}
        {reminderTime && isPickerVisible && (
          <Row justify="center">
            <reminders.TimePicker
              value={reminderTime}
              onChange={saveReminderTime}
              onClose={() => setIsPickerVisible(false)}
            />
          </Row>
        )}
      </ListGroup>
    </Screen>
  );
}
