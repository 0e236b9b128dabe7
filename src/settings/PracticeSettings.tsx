import Bell from 'lucide-react-native/icons/bell';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { useAccountState } from 'hooks/useAccount';
import { useAppNavigation } from 'navigation/useAppNavigation';

export function PracticeSettings() {
  const { t } = useTranslation(['settings', 'common', 'reminders']);
  const navigation = useAppNavigation();
  const scenarios = useAccountState(state => state.goal?.scenarios) ?? [];
  const reminderTime = useAccountState(state => state.user.reminderTime);
  const [name, ...otherNames] = scenarios.map(scenario =>
    t(`common:scenarios.${scenario}`),
  );

  return (
    <ListGroup title={t('practice')}>
      <ListRow
        icon={Target}
        title={t('goals')}
        value={
          otherNames.length > 0
            ? t('moreGoals', { name, count: otherNames.length })
            : name
        }
        onPress={() => navigation.navigate('EditGoals')}
      />
      <ListRow
        icon={Bell}
        title={t('reminders:title')}
        value={reminderTime ?? t('reminders:off')}
        onPress={() => navigation.navigate('ReminderSettings')}
      />
      <ListRow
        icon={LayoutGrid}
        title={t('widget.title')}
        onPress={() => navigation.navigate('WidgetHelp')}
      />
    </ListGroup>
  );
}
