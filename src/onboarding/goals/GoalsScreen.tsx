import { useTranslation } from 'react-i18next';

import { Button } from 'components/Button';
import { Screen } from 'components/Screen';
import { Text } from 'components/Text';

import { ScenarioPicker } from './ScenarioPicker';
import { SkillPicker } from './SkillPicker';
import { useGoalForm } from './useGoalForm';

/** The navigator replaces this screen once the account has a goal. */
export function GoalsScreen() {
  const { t } = useTranslation(['goals', 'common']);
  const form = useGoalForm();
  return (
    <Screen
      scrollRef={form.scrollRef}
      footer={
        <Button
          label={t('common:actions.continue')}
          isLoading={form.isSaving}
          onPress={form.submitForm}
        />
      }
    >
      <Text role="heading" variant="display">
        {t('scenariosTitle')}
      </Text>
      <ScenarioPicker control={form.control} />
      <SkillPicker control={form.control} />
    </Screen>
  );
}
