import { useTranslation } from 'react-i18next';

import { Button } from 'components/Button';
import { Text } from 'components/Text';

import type { GoalForm } from './useGoalForm';

interface GoalFormFooterProps {
  form: GoalForm;
  submitLabel: string;
}

/** The submit button, with the reason when it is disabled. */
export function GoalFormFooter({ form, submitLabel }: GoalFormFooterProps) {
  const { t } = useTranslation('goals');
  return (
    <>
      {!form.isValid && (
        <Text variant="caption" tone="secondary" align="center">
          {t(form.hasScenario ? 'missingSkill' : 'missingScenario')}
        </Text>
      )}
      <Button
        label={submitLabel}
        isDisabled={!form.isValid}
        isLoading={form.isSaving}
        onPress={form.saveGoal}
      />
    </>
  );
}
