import { useTranslation } from 'react-i18next';

import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { Text } from 'components/Text';
import { useToast } from 'hooks/useToast';
import type { ScreenProps } from 'navigation/routes';

import { GoalFormFooter } from './GoalFormFooter';
import { ScenarioPicker } from './ScenarioPicker';
import { SkillPicker } from './SkillPicker';
import { useGoalForm } from './useGoalForm';

export function EditGoalsScreen({ navigation }: ScreenProps<'EditGoals'>) {
  const { t } = useTranslation('goals');
  const showToast = useToast();
  const form = useGoalForm(() => {
    showToast({ message: t('edit.saved'), tone: 'success' });
    navigation.goBack();
  });

  return (
    <Screen
      header={
        <ScreenHeader title={t('edit.title')} onBack={navigation.goBack} />
      }
      footer={<GoalFormFooter form={form} submitLabel={t('edit.save')} />}
    >
      <Text role="heading" variant="title">
        {t('scenariosTitle')}
      </Text>
      <ScenarioPicker control={form.control} />
      <SkillPicker control={form.control} />
    </Screen>
  );
}
