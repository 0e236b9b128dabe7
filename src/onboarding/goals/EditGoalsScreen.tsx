import { useTranslation } from 'react-i18next';

import { Button } from 'components/Button';
import { ConfirmSheet } from 'components/ConfirmSheet';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { Text } from 'components/Text';
import type { ScreenProps } from 'navigation/routes';

import { ScenarioPicker } from './ScenarioPicker';
import { SkillPicker } from './SkillPicker';
import { useEditGoals } from './useEditGoals';

export function EditGoalsScreen({ navigation }: ScreenProps<'EditGoals'>) {
  const { t } = useTranslation('goals');
  const { form, isConfirmingDiscard, confirmDiscard, cancelDiscard } =
    useEditGoals();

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
      <ConfirmSheet
        isDestructive
        isVisible={isConfirmingDiscard}
        title={t('discard.title')}
        body={t('discard.body')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={confirmDiscard}
        onCancel={cancelDiscard}
      />
    </Screen>
  );
}
