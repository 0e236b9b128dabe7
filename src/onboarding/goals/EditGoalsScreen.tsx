import { useTranslation } from 'react-i18next';

import { Button } from 'components/Button';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { Text } from 'components/Text';
import { useToast } from 'hooks/useToast';
import type { ScreenProps } from 'navigation/routes';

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
      scrollRef={form.scrollRef}
      header={
        <ScreenHeader title={t('edit.title')} onBack={navigation.goBack} />
      }
      footer={
        <Button
          label={t('edit.save')}
          isLoading={form.isSaving}
          onPress={form.submitForm}
        />
      }
    >
      <Text role="heading" variant="heading">
        {t('scenariosTitle')}
      </Text>
      <ScenarioPicker control={form.control} />
      <SkillPicker control={form.control} />
    </Screen>
  );
}
